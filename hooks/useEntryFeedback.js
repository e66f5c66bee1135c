import { useMemo } from 'react';

import { useOverlays } from '@/context/OverlayProvider';
import { useRepositories } from '@/context/RuntimeProvider';

import { useErrorToast } from './useErrorToast';

/** Returns the actions that end in a toast, with Undo where the change can be reverted. */
export function useEntryFeedback() {
	const { entryRepository } = useRepositories();
	const { showToast } = useOverlays();
	const runWithErrorToast = useErrorToast();

	return useMemo(() => {
		function showUndoToast(message, undoChange, toastOptions) {
			const onUndo = () => runWithErrorToast('Couldn’t undo that.', undoChange);
			showToast({ message, tone: 'success', onUndo, ...toastOptions });
		}

		return {
			showUndoToast,

			showCreatedToast: (message, entry, toastOptions) =>
				showUndoToast(message, () => entryRepository.deleteEntry(entry), toastOptions),

			showUpdatedToast: () => showToast({ message: 'Changes saved', tone: 'success' }),

			/** Resolves to true once `entry` is deleted. */
			deleteWithUndo: (entry) =>
				runWithErrorToast('Couldn’t delete the entry. Please try again.', async () => {
					const deletedEntry = await entryRepository.deleteEntry(entry);
					if (deletedEntry) {
						showUndoToast('Entry deleted', () => entryRepository.createEntry(deletedEntry), {
							tone: 'neutral',
						});
					}
					return true;
				}),
		};
	}, [entryRepository, runWithErrorToast, showToast]);
}
