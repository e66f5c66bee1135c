import { toTombstone } from '@/lib/entries';
import { activeEntrySchema } from '@/schemas/entries';
import {
	createHealthSyncHarness,
	getTimestampDaysAgo,
	interleaveWithCall,
	NOW,
} from '@/test/healthSyncHarness';

let app;

const listEntryValues = async () => (await app.listEntries()).map(({ value }) => value).sort();

const addWeight = (value, daysAgo = 1) =>
	app.healthStore.addExternalSample({ kind: 'weight', value, at: getTimestampDaysAgo(daysAgo) });

async function importWeight(value, daysAgo) {
	const sampleId = await addWeight(value, daysAgo);
	await app.runSync();
	return (await app.listEntries()).find((entry) => entry.healthSampleId === sampleId);
}

beforeEach(async () => {
	jest.useFakeTimers({ now: NOW });
	app = createHealthSyncHarness();
	await app.connect();
});

test('imports another app’s sample as a valid entry with origin "health"', async () => {
	const entry = await importWeight(80);
	expect(activeEntrySchema.parse(entry)).toMatchObject({
		kind: 'weight',
		value: 80,
		at: getTimestampDaysAgo(1),
		origin: 'health',
		source: 'phone',
	});
});

test('a repeated sync changes nothing and writes no import back', async () => {
	const entry = await importWeight(80);
	await app.runSync();
	await app.runSync();
	expect(await app.listEntries()).toEqual([entry]);
	expect(app.listSamples()).toMatchObject([{ source: 'other_app' }]);
});

test('imports a sample backdated by 29 days, and not one by 31', async () => {
	await app.runSync();
	await addWeight(79, 29);
	await addWeight(81, 31);
	await app.runSync();
	expect(await listEntryValues()).toEqual([79]);
});

test('skips a sample dated tomorrow', async () => {
	await addWeight(80, -1);
	await app.runSync();
	expect(await app.listEntries()).toEqual([]);
});

test('skips an invalid sample and imports the others', async () => {
	await addWeight(0);
	await importWeight(80);
	expect(await listEntryValues()).toEqual([80]);
});

test('follows a sample that its app edited in place, also into another month', async () => {
	await importWeight(80);
	const changes = { value: 81, at: getTimestampDaysAgo(20) };
	await app.healthStore.state.update({ samples: [{ ...app.listSamples()[0], ...changes }] });
	await app.runSync();
	expect(await app.listEntries()).toMatchObject([changes]);
});

test('imports the other kinds when the read of one fails', async () => {
	await addWeight(80);
	jest.spyOn(app.healthStore, 'read').mockRejectedValueOnce(new Error('Busy'));
	await expect(app.runSync()).rejects.toThrow('Busy');
	expect(await listEntryValues()).toEqual([80]);
});

test('linking requests an import, and another setting does not', async () => {
	expect(app.runRequests.healthImport).toHaveBeenCalledTimes(1);
	await app.runSync();
	await app.settingsRepository.update((settings) => ({ ...settings, weightUnit: 'lb' }));
	expect(app.runRequests.healthImport).toHaveBeenCalledTimes(1);
});

describe('an import whose sample is no longer in the store', () => {
	let sample;

	beforeEach(async () => {
		await importWeight(80);
		[sample] = app.listSamples();
		await app.healthStore.removeSample(sample.id);
	});

	test('is removed after a non-empty read', async () => {
		await importWeight(81);
		expect(await listEntryValues()).toEqual([81]);
	});

	test('is kept after an empty read', async () => {
		await app.runSync();
		expect(await listEntryValues()).toEqual([80]);
	});

	test('is kept after a failed read', async () => {
		await addWeight(81);
		jest.spyOn(app.healthStore, 'read').mockRejectedValue(new Error('Busy'));
		await expect(app.runSync()).rejects.toThrow('Busy');
		expect(await listEntryValues()).toEqual([80]);
	});

	test('is kept once it is older than 30 days', async () => {
		jest.setSystemTime(new Date(2027, 1, 10, 12));
		await importWeight(81, -29);
		expect(await listEntryValues()).toEqual([80, 81]);
	});

	test('returns when the sample does', async () => {
		await importWeight(81);
		await app.healthStore.state.update({ samples: [...app.listSamples(), sample] });
		await app.runSync();
		expect(await listEntryValues()).toEqual([80, 81]);
	});
});

test('an entry of the app is not removed by a read that lacks it', async () => {
	await app.logIntake('weight', 70);
	await importWeight(80);
	expect(await listEntryValues()).toEqual([70, 80]);
});

describe('deleting an import', () => {
	test('hides it for good and leaves the sample', async () => {
		await app.entryRepository.deleteEntry(await importWeight(80));
		await app.runSync();
		expect(await app.listEntries()).toEqual([]);
		expect(app.listSamples()).toHaveLength(1);
	});

	test('can be undone without writing a sample', async () => {
		const deletedEntry = await app.entryRepository.deleteEntry(await importWeight(80));
		await app.entryRepository.createEntry(deletedEntry);
		await app.runSync();
		expect(await listEntryValues()).toEqual([80]);
		expect(app.listSamples()).toHaveLength(1);
	});

	test('wins over a concurrent update from its sample', async () => {
		const entry = await importWeight(80);
		await app.healthStore.state.update({ samples: [{ ...app.listSamples()[0], value: 81 }] });
		const access = { readableKinds: ['weight'], writableKinds: [] };
		jest.spyOn(app.healthStore, 'getAccess').mockResolvedValue(access);
		const { entryRepository } = app;
		interleaveWithCall(entryRepository, 'readEntries', () => entryRepository.deleteEntry(entry));
		await app.runSync();
		expect(await app.listEntries()).toEqual([]);
	});

	test('on another phone hides it here after a restore, although it was imported later', async () => {
		const entry = await importWeight(80, 5);
		const deletedAt = new Date(getTimestampDaysAgo(4)).toISOString();
		const tombstone = { ...toTombstone(entry, deletedAt), updatedAt: deletedAt };
		await app.entryRepository.saveEntries([tombstone], { writer: 'backup' });
		await app.runSync();
		expect(await app.listEntries()).toEqual([]);
	});
});

test('an import restored on a phone with the same samples is not duplicated', async () => {
	const entry = await importWeight(80);
	app = createHealthSyncHarness();
	await app.entryRepository.saveEntries([entry], { writer: 'backup' });
	await app.connect();
	await importWeight(80);
	expect(await app.listEntries()).toEqual([entry]);
});
