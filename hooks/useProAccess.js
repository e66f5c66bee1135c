import { useCallback } from 'react';

import { useNow } from '@/context/ClockProvider';
import { hasProAccess } from '@/lib/entitlement';

import { openPaywall } from './navigation';
import { useEntitlement } from './useRecords';

export const useHasPro = () => hasProAccess(useEntitlement(), useNow());

/**
 * The gate of every Pro feature. Returns `requirePro()`, which returns true for a Pro user, and
 * opens the paywall and returns false for anyone else.
 */
export function useProGate() {
	const entitlement = useEntitlement();
	return useCallback(
		function requirePro() {
			const hasAccess = hasProAccess(entitlement, new Date());
			if (!hasAccess) {
				openPaywall();
			}
			return hasAccess;
		},
		[entitlement],
	);
}
