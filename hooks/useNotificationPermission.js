import { useQuery } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';

import { QUERY_KEYS } from '@/context/queryClient';
import { useRuntime } from '@/context/RuntimeProvider';

import { useErrorToast } from './useErrorToast';

/** `permission` is 'granted', 'denied' or 'undetermined', and undefined until it is known. */
export function useNotificationPermission() {
	const { services, queryClient, sync } = useRuntime();
	const runWithErrorToast = useErrorToast();
	const { data: permission } = useQuery({
		queryKey: QUERY_KEYS.notificationPermission,
		queryFn: () => services.notifier.getPermission(),
	});

	const requestPermission = () =>
		runWithErrorToast('Couldn’t turn on notifications.', async () => {
			const result = await services.notifier.requestPermission();
			queryClient.setQueryData(QUERY_KEYS.notificationPermission, result);
			sync.runAll();
		});

	const openSystemSettings = () =>
		runWithErrorToast('Couldn’t open system settings.', openSettings);

	return { permission, requestPermission, openSystemSettings };
}
