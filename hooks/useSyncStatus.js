import { useSyncExternalStore } from 'react';

import { useRuntime } from '@/context/RuntimeProvider';

/** Returns the names of the sync modules whose last run failed, and the action that reruns them. */
export function useSyncStatus() {
	const { sync } = useRuntime();
	const failedModuleNames = useSyncExternalStore(sync.subscribeToStatus, sync.getFailedModuleNames);
	return { failedModuleNames, retrySync: sync.runAll };
}
