import { useMutation } from '@tanstack/react-query';

import { useOverlays } from '@/context/OverlayProvider';
import { useRuntime } from '@/context/RuntimeProvider';
import { deleteAllData } from '@/sync/deleteAllData';

export function useDeleteAllData() {
	const runtime = useRuntime();
	const { hideToast, showToast } = useOverlays();
	return useMutation({
		mutationFn() {
			// A remaining Undo could write an entry back.
			hideToast();
			return deleteAllData(runtime);
		},
		onSuccess(isComplete) {
			if (!isComplete) {
				const message = 'Your log is deleted, but some exported files or notifications may remain.';
				showToast({ message, tone: 'error' });
			}
		},
	});
}
