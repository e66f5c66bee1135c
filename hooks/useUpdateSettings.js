import { useRepositories } from '@/context/RuntimeProvider';

import { useErrorToast } from './useErrorToast';

/** Returns `updateSettings(changes)`, which resolves to whether the changes were stored. */
export function useUpdateSettings() {
	const { settingsRepository } = useRepositories();
	const runWithErrorToast = useErrorToast();

	return async function updateSettings(changes) {
		const isStored = await runWithErrorToast('Couldn’t save that. Please try again.', async () => {
			await settingsRepository.update((settings) => ({ ...settings, ...changes }));
			return true;
		});
		return isStored === true;
	};
}
