import { buildIntake, WEEKLY_REGIMEN } from '@/test/builders';
import backupFixture from '@/test/fixtures/backup-v1.json';
import storageFixture from '@/test/fixtures/storage-v1.json';
import { createKeyValueStoreFake } from '@/test/keyValueStore.fake';
import { readLog } from '@/test/readLog';

import { CorruptValueError, NewerSchemaError } from '../errors';
import { readTrends } from '../readTrends';
import { createRepositories } from '../repositories';

function setUp(overrides) {
	const storedTexts = Object.entries(storageFixture).map(([key, value]) => [
		key,
		JSON.stringify(value),
	]);
	const keyValueStore = createKeyValueStoreFake({
		...Object.fromEntries(storedTexts),
		...overrides,
	});
	return { keyValueStore, ...createRepositories(keyValueStore) };
}

describe('version 1 storage', () => {
	test('opens with every entry and tombstone', async () => {
		expect(await readLog(setUp(), { shouldIncludeTombstones: true })).toEqual(
			backupFixture.entries,
		);
	});

	test.each(['regimen', 'settings', 'entitlement'])('opens with its %s', async (name) => {
		expect(await setUp()[`${name}Repository`].read()).toEqual(storageFixture[name]);
	});
});

test('a newer schema version is refused without a write', async () => {
	const { keyValueStore, regimenRepository } = setUp({ schemaVersion: '2' });
	const initialValues = new Map(keyValueStore.values);

	await expect(regimenRepository.write(WEEKLY_REGIMEN)).rejects.toThrow(NewerSchemaError);

	expect(keyValueStore.values).toEqual(initialValues);
});

test('a corrupt record rejects instead of reading as its default', async () => {
	await expect(setUp({ settings: '{"theme":"neon"}' }).settingsRepository.read()).rejects.toThrow(
		CorruptValueError,
	);
});

test('resetting a corrupt record keeps its text in quarantine', async () => {
	const { keyValueStore, regimenRepository } = setUp({ regimen: '{"id":' });

	await regimenRepository.resetIfCorrupt();

	expect(await regimenRepository.read()).toBeNull();
	expect([...keyValueStore.values.values()]).toContain('{"id":');
});

test('deleting user data keeps only the version, entitlement, outbox and deletion time', async () => {
	const { keyValueStore, database } = setUp({
		'quarantine:1:regimen': '{"id":',
		healthOutbox: '[]',
	});

	await database.deleteUserData('2027-01-08T09:30:00.000Z');

	expect([...keyValueStore.values.keys()].sort()).toEqual([
		'dataDeletedAt',
		'entitlement',
		'healthOutbox',
		'schemaVersion',
	]);
});

test('Trends reads only the months in range', async () => {
	const oldRows = JSON.stringify([buildIntake('water', '2026-11-30T08:00:00Z', 250)]);
	const repositories = setUp({ 'entries:water:2026-11': oldRows });
	const readSpy = jest.spyOn(repositories.keyValueStore, 'multiGet');

	await readTrends(repositories, {
		range: 'month',
		todayDate: '2027-01-08',
		regimenType: 'weekly_shot',
		weightUnit: 'kg',
	});

	const readKeys = readSpy.mock.calls.flat(2);
	expect(readKeys).toContain('entries:water:2027-01');
	expect(readKeys).not.toContain('entries:water:2026-11');
});
