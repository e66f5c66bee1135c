import { notifyManager, QueryClient } from '@tanstack/react-query';

import { combineSubscriptions } from '@/lib/emitter';
import { getEntryLocator } from '@/lib/entries';
import { subscribeToRefreshTriggers } from '@/sync/refreshTriggers';

// The default scheduler is a timer, which would show a saved change one frame later.
notifyManager.setScheduler((callback) => Promise.resolve().then(callback));

export const QUERY_KEYS = {
	regimen: ['regimen'],
	settings: ['settings'],
	entitlement: ['entitlement'],
	notificationPermission: ['device', 'notificationPermission'],
	healthAvailability: ['device', 'healthAvailability'],
};

/** Returns the key of a query that a change to `kinds` in `months` (default: any) invalidates. */
export const getEntryQueryKey = ({ name, kinds, months = null, parameters = [] }) => [
	'entries',
	{ kinds, months },
	name,
	...parameters,
];

export function createQueryClient() {
	return new QueryClient({
		defaultOptions: {
			// Every source is local, so a query must not pause offline.
			queries: { networkMode: 'always', staleTime: Infinity, retry: false },
			mutations: { networkMode: 'always' },
		},
	});
}

function invalidateEntryQueries(queryClient, changes) {
	const locators = changes
		.flatMap(({ previous, current }) => (previous ? [previous, current] : [current]))
		.map(getEntryLocator);
	queryClient.invalidateQueries({
		queryKey: ['entries'],
		predicate: ({ queryKey: [, { kinds, months }] }) =>
			locators.some(({ kind, month }) => kinds.includes(kind) && (months?.includes(month) ?? true)),
	});
}

/** Keeps the queries current with `repositories` and the device. Returns the unsubscriber. */
export function connectQueryClient(queryClient, repositories) {
	const mirrorRecord = (repository, queryKey) =>
		repository.subscribe((record) => queryClient.setQueryData(queryKey, record));

	return combineSubscriptions([
		mirrorRecord(repositories.regimenRepository, QUERY_KEYS.regimen),
		mirrorRecord(repositories.settingsRepository, QUERY_KEYS.settings),
		mirrorRecord(repositories.entitlementRepository, QUERY_KEYS.entitlement),
		repositories.entryRepository.subscribe(({ changes }) =>
			invalidateEntryQueries(queryClient, changes),
		),
		repositories.database.subscribeToInvalidation(() => {
			// A screen that opens later must not show the deleted entries while it reloads.
			queryClient.removeQueries({ queryKey: ['entries'], type: 'inactive' });
			queryClient.invalidateQueries({ queryKey: ['entries'] });
			queryClient.invalidateQueries({ queryKey: QUERY_KEYS.regimen });
			queryClient.invalidateQueries({ queryKey: QUERY_KEYS.settings });
		}),
		subscribeToRefreshTriggers(() => queryClient.invalidateQueries({ queryKey: ['device'] })),
	]);
}
