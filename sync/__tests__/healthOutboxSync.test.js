import { SERVICE_TIMEOUT_MILLISECONDS } from '@/lib/async';
import { buildIntake, buildShot } from '@/test/builders';
import {
	createHealthSyncHarness,
	getTimestampDaysAgo,
	interleaveWithCall,
	NOW,
} from '@/test/healthSyncHarness';

import { disconnectHealth } from '../healthLink';

let app;
const listSampleValues = () => app.listSamples().map(({ value }) => value);

async function logAndSync(kind, value) {
	const entry = await app.logIntake(kind, value);
	await app.runSync();
	return entry;
}

beforeEach(async () => {
	jest.useFakeTimers({ now: NOW });
	app = createHealthSyncHarness();
	await app.connect();
});

test('70 kg synced three times is one sample and one entry of the app', async () => {
	await logAndSync('weight', 70);
	await app.runSync();
	await app.runSync();
	expect(listSampleValues()).toEqual([70]);
	expect(await app.listEntries()).toMatchObject([{ value: 70, origin: 'app' }]);
});

test('stores the sample id without changing the entry’s other fields', async () => {
	const entry = await logAndSync('weight', 70);
	expect(await app.listEntries()).toEqual([{ ...entry, healthSampleId: app.listSamples()[0].id }]);
});

test('a sample carries the entry’s own time', async () => {
	await app.logIntake('water', 250, getTimestampDaysAgo(3));
	await app.runSync();
	expect(app.listSamples()).toMatchObject([{ kind: 'water', at: getTimestampDaysAgo(3) }]);
});

test('an edit replaces the sample, also when it changes the month', async () => {
	const entry = await logAndSync('weight', 70);
	const changes = { value: 71, at: getTimestampDaysAgo(20) };
	await app.entryRepository.updateEntry(entry, changes);
	await app.runSync();
	expect(app.listSamples()).toMatchObject([changes]);
});

test('deleting the entry deletes the sample', async () => {
	await app.entryRepository.deleteEntry(await logAndSync('weight', 70));
	await app.runSync();
	expect(app.listSamples()).toEqual([]);
});

test('Undo of a deletion writes the sample again', async () => {
	const deletedEntry = await app.entryRepository.deleteEntry(await logAndSync('weight', 70));
	await app.runSync();
	await app.entryRepository.createEntry(deletedEntry);
	await app.runSync();
	expect(listSampleValues()).toEqual([70]);
});

test('Undo during a write leaves neither entry nor sample', async () => {
	const entry = await app.logIntake('water', 250);
	interleaveWithCall(app.healthStore, 'write', () => app.entryRepository.deleteEntry(entry));
	await app.runSync();
	await app.runSync();
	expect(app.listSamples()).toEqual([]);
	expect(await app.listEntries()).toEqual([]);
});

test('an edit during a write leaves the edited sample', async () => {
	const entry = await app.logIntake('water', 250);
	interleaveWithCall(app.healthStore, 'write', () =>
		app.entryRepository.updateEntry(entry, { value: 300 }),
	);
	await app.runSync();
	await app.runSync();
	expect(listSampleValues()).toEqual([300]);
});

test('ten fast entries are ten samples', async () => {
	await Promise.all(Array.from({ length: 10 }, () => app.logIntake('water', 250)));
	await app.runSync();
	expect(app.listSamples()).toHaveLength(10);
});

test('an entry from the watch is written', async () => {
	const entry = buildIntake('water', getTimestampDaysAgo(0), 250, { source: 'watch' });
	await app.entryRepository.saveEntries([entry], { writer: 'watch' });
	await app.runSync();
	expect(listSampleValues()).toEqual([250]);
});

test('a restored backup creates no sample', async () => {
	const entry = buildIntake('water', getTimestampDaysAgo(0), 250);
	await app.entryRepository.saveEntries([entry], { writer: 'backup' });
	await app.runSync();
	expect(app.listSamples()).toEqual([]);
});

test('a shot creates no sample', async () => {
	await app.entryRepository.createEntry(buildShot(getTimestampDaysAgo(0)));
	await app.runSync();
	expect(app.listSamples()).toEqual([]);
});

test('an entry logged while disconnected is never written', async () => {
	await disconnectHealth(app.context);
	await logAndSync('weight', 70);
	await app.connect();
	await app.runSync();
	expect(app.listSamples()).toEqual([]);
});

test('a quick log requests an outbox run and no import', async () => {
	await app.runSync();
	jest.clearAllMocks();
	await app.logIntake('water', 250);
	await jest.advanceTimersByTimeAsync(0);
	expect(app.runRequests.healthOutbox).toHaveBeenCalled();
	expect(app.runRequests.healthImport).not.toHaveBeenCalled();
});

describe('failures', () => {
	test('a failed write is retried after a restart', async () => {
		await app.healthStore.setConditions({ isFailing: true });
		await expect(logAndSync('weight', 70)).rejects.toThrow('unreachable');
		app = createHealthSyncHarness(app.keyValueStore);
		await app.healthStore.setConditions({ isFailing: false });
		await app.runSync();
		expect(listSampleValues()).toEqual([70]);
	});

	test('a failed deletion is retried', async () => {
		await app.entryRepository.deleteEntry(await logAndSync('weight', 70));
		jest.spyOn(app.healthStore, 'delete').mockRejectedValueOnce(new Error('Busy'));
		await expect(app.runSync()).rejects.toThrow('Busy');
		await app.runSync();
		expect(app.listSamples()).toEqual([]);
	});

	test('a failed write does not hold back the next one', async () => {
		jest.spyOn(app.healthStore, 'write').mockRejectedValueOnce(new Error('Busy'));
		await app.logIntake('water', 250);
		await expect(logAndSync('water', 500)).rejects.toThrow('Busy');
		expect(listSampleValues()).toEqual([500]);
	});

	describe('a write that is stored but times out', () => {
		let entry;

		beforeEach(async () => {
			interleaveWithCall(app.healthStore, 'write', () => new Promise(() => {}));
			entry = await app.logIntake('weight', 70);
			await Promise.all([
				expect(app.runSync()).rejects.toThrow('healthStore.write timed out'),
				jest.advanceTimersByTimeAsync(SERVICE_TIMEOUT_MILLISECONDS),
			]);
		});

		test('is retried without a duplicate', async () => {
			await app.runSync();
			expect(listSampleValues()).toEqual([70]);
		});

		test('is deleted with its entry', async () => {
			await app.entryRepository.deleteEntry(entry);
			await app.runSync();
			expect(app.listSamples()).toEqual([]);
		});
	});

	test('an operation survives a failed write of the outbox', async () => {
		jest.spyOn(app.healthOutboxRepository, 'update').mockRejectedValueOnce(new Error('Disk full'));
		await logAndSync('weight', 70);
		expect(listSampleValues()).toEqual([70]);
	});

	test('a corrupt outbox does not stop later writes', async () => {
		app.keyValueStore.values.set('healthOutbox', '[{');
		app = createHealthSyncHarness(app.keyValueStore);
		await logAndSync('weight', 70);
		expect(listSampleValues()).toEqual([70]);
	});

	test('disconnecting discards the pending writes', async () => {
		await app.healthStore.setConditions({ isFailing: true });
		await expect(logAndSync('weight', 70)).rejects.toThrow('unreachable');
		await disconnectHealth(app.context);
		await app.runSync();
		expect(await app.healthOutboxRepository.read()).toEqual([]);
	});
});

describe('with only weight allowed', () => {
	const allowOnlyWeight = () =>
		jest
			.spyOn(app.healthStore, 'getAccess')
			.mockResolvedValue({ readableKinds: ['weight'], writableKinds: ['weight'] });

	test('a water entry is skipped without a failure', async () => {
		allowOnlyWeight();
		await app.logIntake('water', 250);
		await logAndSync('weight', 70);
		expect(listSampleValues()).toEqual([70]);
		expect(await app.healthOutboxRepository.read()).toEqual([]);
	});

	test('the deletion of a water sample waits until water is allowed again', async () => {
		await app.entryRepository.deleteEntry(await logAndSync('water', 250));
		const accessSpy = allowOnlyWeight();
		await app.runSync();
		expect(listSampleValues()).toEqual([250]);
		accessSpy.mockRestore();
		await app.runSync();
		expect(app.listSamples()).toEqual([]);
	});
});
