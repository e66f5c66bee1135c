import {
	createHealthSyncHarness,
	getTimestampDaysAgo,
	interleaveWithCall,
	NOW,
} from '@/test/healthSyncHarness';

import { disconnectHealth, isHealthLinked, queueSampleDeletions } from '../healthLink';

const EXTERNAL_SAMPLE = { kind: 'protein', value: 30, at: getTimestampDaysAgo(1) };

let app;
const listSampleValues = () => app.listSamples().map(({ value }) => value);

beforeEach(() => {
	jest.useFakeTimers({ now: NOW });
	app = createHealthSyncHarness();
});

test('connecting with access links the store', async () => {
	expect(await app.connect()).toBe(true);
	expect(await isHealthLinked(app)).toBe(true);
});

test.each([
	['a denial', { isAccessDenied: true }],
	['an unavailable store', { isAvailable: false }],
])('%s leaves the link off without an error', async (_, conditions) => {
	await app.healthStore.setConditions(conditions);
	expect(await app.connect()).toBe(false);
	expect(await isHealthLinked(app)).toBe(false);
});

test('revoking every permission switches the link off without an error', async () => {
	await app.connect();
	await app.healthStore.setConditions({ isAccessDenied: true });
	await app.runSync();
	expect(await isHealthLinked(app)).toBe(false);
});

test('nothing is imported after disconnecting', async () => {
	await app.connect();
	await disconnectHealth(app.context);
	await app.healthStore.addExternalSample(EXTERNAL_SAMPLE);
	await app.runSync();
	expect(await app.listEntries()).toEqual([]);
});

describe('Delete all data', () => {
	async function deleteAllData() {
		await queueSampleDeletions(app.context);
		await app.database.deleteUserData(new Date().toISOString());
	}

	beforeEach(async () => {
		await app.connect();
		await app.logIntake('weight', 70);
		await app.runSync();
		await app.healthStore.addExternalSample(EXTERNAL_SAMPLE);
	});

	test('deletes the app’s samples and keeps those of other apps', async () => {
		await deleteAllData();
		await app.runSync();
		expect(listSampleValues()).toEqual([30]);
	});

	test('keeps the samples while disconnected', async () => {
		await disconnectHealth(app.context);
		await deleteAllData();
		await app.runSync();
		expect(listSampleValues()).toEqual([70, 30]);
	});

	test('retries a failed deletion after a restart', async () => {
		await app.healthStore.setConditions({ isFailing: true });
		await deleteAllData();
		await expect(app.runSync()).rejects.toThrow('unreachable');
		app = createHealthSyncHarness(app.keyValueStore);
		await app.healthStore.setConditions({ isFailing: false });
		await app.runSync();
		expect(listSampleValues()).toEqual([30]);
	});

	test('deletes a sample that was being written', async () => {
		await app.logIntake('water', 250);
		interleaveWithCall(app.healthStore, 'write', deleteAllData);
		await app.runSync();
		await app.runSync();
		expect(listSampleValues()).toEqual([30]);
	});

	test('discards an import that was being read', async () => {
		interleaveWithCall(app.healthStore, 'read', deleteAllData);
		await app.runSync();
		expect(await app.listEntries()).toEqual([]);
	});

	test('does not delete a sample that is logged before the retry', async () => {
		const deleteAllSpy = jest.spyOn(app.healthStore, 'deleteAll');
		deleteAllSpy.mockRejectedValue(new Error('Busy'));
		await deleteAllData();
		await app.connect();
		await app.logIntake('weight', 69);
		await expect(app.runSync()).rejects.toThrow('Busy');
		deleteAllSpy.mockRestore();
		await app.runSync();
		expect(listSampleValues()).toEqual([30, 69]);
	});
});
