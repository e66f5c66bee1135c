import { parse } from 'csv-parse/sync';
import fc from 'fast-check';

import { buildSampleEntries, SAMPLE_SIZES } from '@/dev/sampleData';
import { parseBackupFile } from '@/lib/backupParser';
import { toTombstone } from '@/lib/entries';
import { buildIntake, buildPill, buildShot, buildSideEffect, DAILY_REGIMEN } from '@/test/builders';
import { createPickedFile } from '@/test/fileTransfer.fake';
import { readLog } from '@/test/readLog';
import { createSeededStore } from '@/test/seedStorage';

import { createBackupFile, restoreEntries, restoreRecords } from '../backup';
import { createCsvFile } from '../csvExport';
import { createRepositories } from '../repositories';

const SHOT = buildShot('2027-01-04T08:00:00Z');
const LATER_INSTANT = '2027-01-09T00:00:00.000Z';

const setUp = async (seed) => createRepositories(await createSeededStore(seed));
const readWholeLog = (repositories) => readLog(repositories, { shouldIncludeTombstones: true });

async function saveBackup(repositories) {
	const { file } = await createBackupFile(repositories);
	return parseBackupFile(createPickedFile(file.content));
}

async function expectRoundTrip(entries) {
	const repositories = await setUp({ entries });
	const expectedLog = await readWholeLog(repositories);
	const backup = await saveBackup(repositories);

	await repositories.database.deleteUserData(LATER_INSTANT);
	await restoreEntries(repositories, backup);

	expect(expectedLog).toHaveLength(entries.length);
	expect(await readWholeLog(repositories)).toEqual(expectedLog);
}

describe('backup, Delete all and restore', () => {
	test('give back any history', async () => {
		const timestampArbitrary = fc
			.tuple(
				fc.date({ min: new Date('2026-10-01'), max: new Date('2027-01-08'), noInvalidDate: true }),
				fc.constantFrom('Z', '+11:00', '-08:00', '+05:45'),
			)
			.map(([date, offset]) => `${date.toISOString().slice(0, 19)}${offset}`);
		const entryArbitrary = fc
			.record({
				timestamp: timestampArbitrary,
				notes: fc.string({ unit: 'binary', maxLength: 100 }).map((text) => text.trim()),
				value: fc.double({ min: 20, max: 300, noNaN: true }),
				kindIndex: fc.nat(3),
				isDeleted: fc.boolean(),
			})
			.map(({ timestamp, notes, value, kindIndex, isDeleted }) => {
				const entry = [
					buildShot(timestamp, { notes }),
					buildPill(timestamp),
					buildSideEffect(timestamp),
					buildIntake('weight', timestamp, value),
				][kindIndex];
				return isDeleted ? toTombstone(entry, LATER_INSTANT) : entry;
			});

		await fc.assert(
			fc.asyncProperty(fc.array(entryArbitrary, { maxLength: 30, size: 'max' }), expectRoundTrip),
			{
				seed: 2027,
				numRuns: 100,
			},
		);
	});

	test('give back the 5-year sample', async () => {
		const entries = buildSampleEntries(SAMPLE_SIZES.fiveYears);

		expect(entries).toHaveLength(33_000);
		await expectRoundTrip(entries);
	});
});

describe('restoreEntries', () => {
	test('keeps an entry that is only on the phone', async () => {
		const repositories = await setUp({ entries: [SHOT] });

		await restoreEntries(repositories, { entries: [buildPill(SHOT.takenAt)] });

		expect(await readLog(repositories)).toHaveLength(2);
	});

	test('changes nothing the second time', async () => {
		const repositories = await setUp();
		await restoreEntries(repositories, { entries: [SHOT] });

		expect(await restoreEntries(repositories, { entries: [SHOT] })).toBe(0);
	});

	test('applies a newer tombstone', async () => {
		const repositories = await setUp({ entries: [SHOT] });

		await restoreEntries(repositories, {
			entries: [{ ...toTombstone(SHOT, LATER_INSTANT), updatedAt: LATER_INSTANT }],
		});

		expect(await readLog(repositories)).toEqual([]);
	});

	const movedShot = { ...SHOT, takenAt: '2026-12-28T08:00:00Z', updatedAt: LATER_INSTANT };

	test.each([
		['the backup', [SHOT], [movedShot]],
		['the phone', [movedShot], [SHOT]],
		['one of two rows in the backup', [], [SHOT, movedShot]],
	])(
		'keeps one entry when %s has its newer version in another month',
		async (_holder, entries, backupEntries) => {
			const repositories = await setUp({ entries });

			await restoreEntries(repositories, { entries: backupEntries });

			expect(await readLog(repositories)).toEqual([movedShot]);
		},
	);
});

test('restoreRecords restores the regimen and preferences but not the health link', async () => {
	const backup = await saveBackup(
		await setUp({ regimen: DAILY_REGIMEN, settings: { weightUnit: 'lb', healthLinked: true } }),
	);
	const repositories = await setUp({ regimen: null });

	await restoreRecords(repositories, backup);

	expect(await repositories.regimenRepository.read()).toEqual(DAILY_REGIMEN);
	expect(await repositories.settingsRepository.read()).toMatchObject({
		weightUnit: 'lb',
		healthLinked: false,
	});
});

test('a backup file has no entitlement', async () => {
	const { file } = await createBackupFile(await setUp());

	expect(Object.keys(JSON.parse(file.content))).toEqual([
		'format',
		'version',
		'createdAt',
		'regimen',
		'settings',
		'entries',
	]);
});

test('a CSV file is ordered by instant across months that overlap in time', async () => {
	const timestamps = [
		'2026-11-02T08:00:00Z',
		'2027-02-01T00:30:00+11:00',
		'2027-01-31T20:00:00-08:00',
	];
	const repositories = await setUp({
		entries: timestamps.map((takenAt) => buildPill(takenAt)).reverse(),
	});

	const { file } = await createCsvFile(repositories);

	expect(parse(file.content, { bom: true, columns: true }).map((row) => row.datetime_iso)).toEqual(
		timestamps,
	);
});
