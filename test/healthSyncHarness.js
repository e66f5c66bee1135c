import { INTAKE_KINDS } from '@/constants/entryKinds';
import { createHealthStoreFake } from '@/dev/healthStore.fake';
import { toTimestamp } from '@/lib/dates';
import { buildIntakeFields } from '@/lib/entryFields';
import { createRepositories } from '@/storage/repositories';
import { createHealthImportSync } from '@/sync/healthImportSync';
import { connectHealth } from '@/sync/healthLink';
import { createHealthOutboxSync } from '@/sync/healthOutboxSync';

import { createKeyValueStoreFake } from './keyValueStore.fake';

export const NOW = new Date(2027, 0, 11, 9, 0);

export const getTimestampDaysAgo = (dayCount) => toTimestamp(new Date(2027, 0, 11 - dayCount, 8));

/**
 * Returns both health sync modules over real repositories and the fake store. Nothing runs until
 * `runSync()`; `runRequests` records each module's requests. Reuse `keyValueStore` for a restart.
 */
export function createHealthSyncHarness(keyValueStore = createKeyValueStoreFake()) {
	const repositories = createRepositories(keyValueStore);
	const healthStore = createHealthStoreFake(keyValueStore);
	const context = { services: { healthStore }, repositories };
	const { entryRepository } = repositories;
	const outboxSync = createHealthOutboxSync(context);
	const importSync = createHealthImportSync(context);
	const runRequests = { healthOutbox: jest.fn(), healthImport: jest.fn() };
	[outboxSync, importSync].forEach(({ name, subscribe }) => subscribe(runRequests[name]));
	let entryCount = 0;

	return {
		...repositories,
		context,
		keyValueStore,
		healthStore,
		runRequests,
		connect: () => connectHealth(context),
		runSync: () => outboxSync.run().then(importSync.run),
		listSamples: () => healthStore.state.get().samples,
		listEntries: async () => (await entryRepository.readEntries({ kinds: INTAKE_KINDS })).entries,
		logIntake: (kind, value, at = getTimestampDaysAgo(0)) =>
			entryRepository.createEntry({
				id: `intake-${++entryCount}`,
				...buildIntakeFields({ kind, at, value }),
			}),
	};
}

/** Runs `action` during the next call of `target[methodName]`, before the call resolves. */
export function interleaveWithCall(target, methodName, action) {
	const callMethod = target[methodName];
	jest.spyOn(target, methodName).mockImplementationOnce(async (...parameters) => {
		const result = await callMethod(...parameters);
		await action();
		return result;
	});
}
