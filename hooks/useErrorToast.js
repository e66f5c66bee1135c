import { useCallback } from 'react';

import { useOverlays } from '@/context/OverlayProvider';

/**
 * Returns `runWithErrorToast(message, action)`, which resolves to the result of `action`, or shows
 * `message` and resolves to undefined if `action` rejects.
 */
export function useErrorToast() {
	const { showToast } = useOverlays();
	return useCallback(
		async function runWithErrorToast(message, action) {
			try {
				return await action();
			} catch (error) {
				console.warn(message, error);
				showToast({ message, tone: 'error' });
				return undefined;
			}
		},
		[showToast],
	);
}
