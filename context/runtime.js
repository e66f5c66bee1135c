import { combineSubscriptions } from '@/lib/emitter';
import { createRepositories } from '@/storage/repositories';
import { startSync } from '@/sync/startSync';

import { connectQueryClient, createQueryClient } from './queryClient';

/**
 * Starts everything that runs without a screen, which a background launch also needs. Returns
 * `{ services, repositories, queryClient, sync, stop }`.
 */
export function createRuntime(services) {
	const repositories = createRepositories(services.keyValueStore);
	const queryClient = createQueryClient();
	const disconnectQueryClient = connectQueryClient(queryClient, repositories);
	const sync = startSync({ services, repositories });
	const stop = combineSubscriptions([sync.stop, disconnectQueryClient, () => queryClient.clear()]);
	return { services, repositories, queryClient, sync, stop };
}
