import { millisecondsInDay } from 'date-fns/constants';

import { withTimeout } from '@/lib/async';
import { combineSubscriptions } from '@/lib/emitter';

/** Replaces the cached entitlement with each store answer. Without an answer the cache stays. */
export function createEntitlementSync({
	services: { billing },
	repositories: { entitlementRepository },
}) {
	let writeCount = 0;

	async function run() {
		const initialWriteCount = writeCount;
		const entitlement = await withTimeout(billing.getEntitlement(), 'billing.getEntitlement');
		// A purchase or refund stored during the request is newer than this answer.
		if (writeCount === initialWriteCount) {
			await entitlementRepository.write(entitlement);
		}
	}

	function subscribe(requestRun) {
		let expiryTimeoutId;

		// An expiry more than a day away is scheduled by a later midnight run.
		function scheduleExpiryCheck(entitlement) {
			clearTimeout(expiryTimeoutId);
			const delay = Date.parse(entitlement?.expiresAt) - Date.now();
			if (delay > 0 && delay <= millisecondsInDay) {
				expiryTimeoutId = setTimeout(requestRun, delay);
			}
		}

		return combineSubscriptions([
			billing.onEntitlementChange((entitlement) =>
				entitlementRepository.write(entitlement).catch(requestRun),
			),
			entitlementRepository.subscribe((entitlement) => {
				writeCount += 1;
				scheduleExpiryCheck(entitlement);
			}),
			() => clearTimeout(expiryTimeoutId),
		]);
	}

	return { name: 'entitlement', run, subscribe };
}
