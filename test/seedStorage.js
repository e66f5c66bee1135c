import { createBillingFake } from '@/dev/billing.fake';
import { DEFAULT_SETTINGS } from '@/schemas/records';
import { createRepositories } from '@/storage/repositories';

import { LIFETIME_ENTITLEMENT, WEEKLY_REGIMEN } from './builders';
import { createKeyValueStoreFake } from './keyValueStore.fake';
import { createNotifierFake } from './notifier.fake';

/**
 * Returns a key-value store as an onboarded Pro user's phone would have it, with fakes that agree.
 * `regimen: null` gives a phone before onboarding. `rawValues` are stored last, as they are.
 */
export async function createSeededStore({
	regimen = WEEKLY_REGIMEN,
	settings,
	entitlement = LIFETIME_ENTITLEMENT,
	entries = [],
	permission = 'granted',
	billingState,
	rawValues = {},
} = {}) {
	const keyValueStore = createKeyValueStoreFake();
	const repositories = createRepositories(keyValueStore);
	if (regimen) {
		await repositories.regimenRepository.write(regimen);
		await repositories.settingsRepository.write({
			...DEFAULT_SETTINGS,
			disclaimerAcceptedAt: regimen.createdAt,
			...settings,
		});
	}
	await repositories.entitlementRepository.write(entitlement);
	await repositories.entryRepository.saveEntries(entries, { writer: 'backup' });

	const { isPro, productId, expiresAt, inTrial } = entitlement;
	const purchase = isPro ? { productId, expiresAt, inTrial } : null;
	for (const [fake, changes] of [
		[createBillingFake(keyValueStore), { purchase, ...billingState }],
		[createNotifierFake(keyValueStore), { permission }],
	]) {
		await fake.state.loaded;
		await fake.state.update(changes);
	}

	Object.entries(rawValues).forEach(([key, text]) => keyValueStore.values.set(key, text));
	return keyValueStore;
}
