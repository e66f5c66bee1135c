import { useRepositories } from '@/context/RuntimeProvider';

import { useEntryFeedback } from './useEntryFeedback';
import { useErrorToast } from './useErrorToast';

/** Returns `saveAnswer(shot, scheduledDate)`. It needs no Pro access: reminders depend on it. */
export function useOffScheduleAnswer() {
	const { entryRepository } = useRepositories();
	const { showUndoToast } = useEntryFeedback();
	const runWithErrorToast = useErrorToast();

	return (shot, scheduledDate) =>
		runWithErrorToast('Couldn’t save your answer. Please try again.', async () => {
			await entryRepository.updateEntry(shot, { scheduledDate });
			showUndoToast('Answer saved', () =>
				entryRepository.updateEntry(shot, { scheduledDate: null }),
			);
		});
}
