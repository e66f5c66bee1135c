import { useMutation, useQuery } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/context/queryClient';
import { useRuntime } from '@/context/RuntimeProvider';
import { withTimeout } from '@/lib/async';

export function useProducts() {
	const { billing } = useRuntime().services;
	return useQuery({
		queryKey: ['products'],
		queryFn: () => withTimeout(billing.getProducts(), 'billing.getProducts'),
		// Prices and trial eligibility are requested again each time the paywall opens.
		gcTime: 0,
	});
}

/**
 * Returns the `purchase` and `restore` mutations. The `data` of each is its outcome: 'purchased',
 * 'cancelled', 'pending', 'refused', 'nothingToRestore' or 'restoreFailed'.
 */
export function useBillingRequests() {
	const { services, repositories, queryClient } = useRuntime();

	async function runRequest(requestEntitlement, { inactiveOutcome, errorOutcome }) {
		let entitlement;
		try {
			entitlement = await requestEntitlement();
		} catch (error) {
			return ['cancelled', 'pending'].includes(error.code) ? error.code : errorOutcome;
		}
		// The purchase applies even if caching it fails; the next store check caches it again.
		queryClient.setQueryData(QUERY_KEYS.entitlement, entitlement);
		await repositories.entitlementRepository
			.write(entitlement)
			.catch((error) => console.warn('Caching the entitlement failed', error));
		return entitlement.isPro ? 'purchased' : inactiveOutcome;
	}

	const purchase = useMutation({
		mutationFn: (productId) =>
			runRequest(() => services.billing.purchase(productId), {
				inactiveOutcome: 'refused',
				errorOutcome: 'refused',
			}),
	});
	const restore = useMutation({
		mutationFn: () =>
			runRequest(() => services.billing.restore(), {
				inactiveOutcome: 'nothingToRestore',
				errorOutcome: 'restoreFailed',
			}),
	});
	return { purchase, restore };
}
