import { getEntryLocator } from '@/lib/entries';
import { buildIntake, buildShot } from '@/test/builders';
import { createKeyValueStoreFake } from '@/test/keyValueStore.fake';
import { readLog } from '@/test/readLog';

import { EntryNotFoundError } from '../errors';
import { createRepositories } from '../repositories';
import { readShotLog } from '../snapshot';

const SHOT = buildShot('2027-01-04T08:00:00Z', { notes: 'Private note' });
const DECEMBER_TIME = '2026-12-28T08:00:00Z';

async function setUp(entries = [SHOT], rawValues = {}) {
	const keyValueStore = createKeyValueStoreFake();
	await createRepositories(keyValueStore).entryRepository.saveEntries(entries, {
		writer: 'backup',
	});
	Object.entries(rawValues).forEach(([key, text]) => keyValueStore.values.set(key, text));
	return { keyValueStore, ...createRepositories(keyValueStore) };
}

describe('writing', () => {
	test('an entry is stored under its kind and the month in its own timestamp', async () => {
		const { keyValueStore } = await setUp([buildShot('2027-02-01T00:30:00+11:00')]);

		expect([...keyValueStore.values.keys()]).toEqual(['schemaVersion', 'entries:shot:2027-02']);
	});

	test('concurrent writes to one partition are all kept', async () => {
		const { keyValueStore, entryRepository } = await setUp([]);

		await Promise.all(
			Array.from({ length: 10 }, () =>
				entryRepository.createEntry(buildIntake('water', SHOT.takenAt, 250)),
			),
		);

		expect(await readLog(createRepositories(keyValueStore))).toHaveLength(10);
	});

	test.each([
		['an older', '2027-01-03T00:00:00.000Z', SHOT.site],
		['an equally old', SHOT.updatedAt, SHOT.site],
		['a newer', '2027-01-05T00:00:00.000Z', 'arm_left'],
	])('%s version is merged by last write wins', async (_age, updatedAt, expectedSite) => {
		const repositories = await setUp();

		await repositories.entryRepository.saveEntries([{ ...SHOT, site: 'arm_left', updatedAt }], {
			writer: 'watch',
		});

		expect(await readLog(repositories)).toMatchObject([{ site: expectedSite }]);
	});

	test('a local edit supersedes a version stamped by a clock in the future', async () => {
		const { entryRepository } = await setUp([{ ...SHOT, updatedAt: '2099-01-01T00:00:00.000Z' }]);

		const editedShot = await entryRepository.updateEntry(SHOT, { site: 'arm_left' });

		expect(editedShot.updatedAt).toBe('2099-01-01T00:00:00.001Z');
	});

	test('a deleted note does not remain in storage', async () => {
		const { keyValueStore, entryRepository } = await setUp();

		await entryRepository.deleteEntry(SHOT);

		expect([...keyValueStore.values.values()].join()).not.toContain(SHOT.notes);
	});

	test('an edit does not revive a deleted entry', async () => {
		const { entryRepository } = await setUp();
		await entryRepository.deleteEntry(SHOT);

		await expect(entryRepository.updateEntry(SHOT, { notes: '' })).rejects.toThrow(
			EntryNotFoundError,
		);
	});

	test('storing a sample id leaves updatedAt unchanged', async () => {
		const weight = buildIntake('weight', SHOT.takenAt, 70);
		const repositories = await setUp([weight]);

		await repositories.entryRepository.patchHealthSampleId(weight, 'sample-1');

		expect(await readLog(repositories)).toEqual([{ ...weight, healthSampleId: 'sample-1' }]);
	});
});

describe('an edit across months', () => {
	test('is found from the original locator', async () => {
		const { entryRepository } = await setUp();

		await entryRepository.updateEntry(SHOT, { takenAt: DECEMBER_TIME });

		expect(await entryRepository.findEntry(getEntryLocator(SHOT))).toMatchObject({
			takenAt: DECEMBER_TIME,
		});
	});

	test('is not undone by a repeat of the original version', async () => {
		const repositories = await setUp();
		await repositories.entryRepository.updateEntry(SHOT, { takenAt: DECEMBER_TIME });

		await repositories.entryRepository.saveEntries([SHOT], { writer: 'watch' });

		expect(await readLog(repositories)).toMatchObject([{ takenAt: DECEMBER_TIME }]);
	});

	test('can be moved back', async () => {
		const repositories = await setUp();
		const movedShot = await repositories.entryRepository.updateEntry(SHOT, {
			takenAt: DECEMBER_TIME,
		});

		await repositories.entryRepository.updateEntry(movedShot, { takenAt: SHOT.takenAt });

		expect(await readLog(repositories)).toMatchObject([{ takenAt: SHOT.takenAt }]);
	});
});

describe('a failed read', () => {
	test('rejects instead of returning an empty list', async () => {
		const { keyValueStore, entryRepository } = await setUp();
		await entryRepository.listMonths();
		jest.spyOn(keyValueStore, 'multiGet').mockRejectedValue(new Error('Read failed'));

		await expect(entryRepository.readEntries()).rejects.toThrow('Read failed');
	});

	test('prevents a write over the unread partition', async () => {
		const { keyValueStore, entryRepository } = await setUp();
		await entryRepository.listMonths();
		jest.spyOn(keyValueStore, 'multiGet').mockRejectedValueOnce(new Error('Read failed'));

		await expect(entryRepository.createEntry(buildShot(SHOT.takenAt))).rejects.toThrow(
			'Read failed',
		);

		expect(await readLog(createRepositories(keyValueStore))).toEqual([SHOT]);
	});
});

describe('a corrupt partition', () => {
	test.each(['[{"id":', '', '{}', 'null', '[null]', '[{"id":"a","kind":"shot","takenAt":"soon"}]'])(
		'%j is reported while the rest is read',
		async (text) => {
			const { entryRepository } = await setUp([SHOT], { 'entries:shot:2026-12': text });

			expect(await entryRepository.readEntries()).toEqual({
				entries: [SHOT],
				damagedPartitions: [{ kind: 'shot', month: '2026-12', isCorrupt: true }],
			});
		},
	);

	test('is quarantined before it accepts a write', async () => {
		const { keyValueStore, entryRepository } = await setUp([], {
			'entries:shot:2027-01': '[{"id":',
		});

		await entryRepository.createEntry(SHOT);

		expect([...keyValueStore.values]).toContainEqual([
			expect.stringMatching(/^quarantine:\d+:entries:shot:2027-01$/),
			'[{"id":',
		]);
	});

	test('is not overwritten if the quarantine copy fails', async () => {
		const { keyValueStore, entryRepository } = await setUp([], {
			'entries:shot:2027-01': '[{"id":',
		});
		jest.spyOn(keyValueStore, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

		await expect(entryRepository.createEntry(SHOT)).rejects.toThrow('Disk full');

		expect(keyValueStore.values.get('entries:shot:2027-01')).toBe('[{"id":');
	});

	test.each([
		['2026-12', true],
		['2027-02', false],
	])('in %s leaves isLastShotKnown %s for a January shot', async (month, expected) => {
		const repositories = await setUp([SHOT], { [`entries:shot:${month}`]: '[{"id":' });

		expect((await readShotLog(repositories)).isLastShotKnown).toBe(expected);
	});
});
