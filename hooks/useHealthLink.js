import { useQuery } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/context/queryClient';
import { useRuntime } from '@/context/RuntimeProvider';
import { connectHealth, disconnectHealth } from '@/sync/healthLink';

import { useErrorToast } from './useErrorToast';
import { useSettings } from './useRecords';

export function useHealthLink() {
	const runtime = useRuntime();
	const { healthStore } = runtime.services;
	const { healthLinked } = useSettings();
	const runWithErrorToast = useErrorToast();
	const { data: isAvailable = true } = useQuery({
		queryKey: QUERY_KEYS.healthAvailability,
		queryFn: () => healthStore.isAvailable(),
	});

	const toggleLink = () =>
		runWithErrorToast(`Couldn’t change the link to ${healthStore.name}. Please try again.`, () =>
			healthLinked ? disconnectHealth(runtime) : connectHealth(runtime),
		);

	return { storeName: healthStore.name, isAvailable, isLinked: healthLinked, toggleLink };
}
