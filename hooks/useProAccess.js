import { useNow } from '@/context/ClockProvider';
import { QUERY_KEYS } from '@/context/queryClient';
import { useRuntime } from '@/context/RuntimeProvider';
import { hasProAccess } from '@/lib/entitlement';

import { openPaywall } from './navigation';
import { useEntitlement } from './useRecords';

export const useHasPro = () => hasProAccess(useEntitlement(), useNow());

/**
 * The gate of every Pro feature. Returns `requirePro()`, which returns true for a Pro user, and
 * opens the paywall and returns false for anyone else.
 */
export function useProGate() {
	const { queryClient } = useRuntime();
	return function requirePro() {
		const hasAccess = hasProAccess(queryClient.getQueryData(QUERY_KEYS.entitlement), new Date());
		if (!hasAccess) {
			openPaywall();
		}
		return hasAccess;
	};
}

/**
 * Returns `checkRenewal()`, which asks the store if the cached subscription has run out. It may have
 * renewed while the app was closed.
 */
export function useRenewalCheck() {
	const { queryClient, sync } = useRuntime();
	return async function checkRenewal() {
		const entitlement = queryClient.getQueryData(QUERY_KEYS.entitlement);
		if (entitlement?.isPro && !hasProAccess(entitlement, new Date())) {
			await sync.runModule('entitlement');
		}
	};
}
