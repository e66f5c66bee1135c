import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useRepositories } from '@/context/RuntimeProvider';
import { buildIntakeFields, buildSideEffectFields } from '@/lib/entryFields';
import { formatLoggedMessage } from '@/lib/entryText';
import { getPillTimeChanges } from '@/lib/pillTimer';
import { readShotLog } from '@/storage/snapshot';

import { goBack } from './navigation';
import { useEntryFeedback } from './useEntryFeedback';
import { useLogShot } from './useLogShot';
import { useSettings } from './useRecords';

/** Returns the save actions of an entry sheet. They update `existingEntry`, or create an entry. */
export function useSaveEntry(existingEntry) {
	const repositories = useRepositories();
	const { entryRepository } = repositories;
	const { weightUnit } = useSettings();
	const { logShot, editShot } = useLogShot();
	const { showCreatedToast, showUpdatedToast } = useEntryFeedback();
	// One id per sheet, so that a retry after a failed write cannot create a second entry.
	const [id] = useState(randomUUID);

	return {
		saveShot: (values) =>
			existingEntry ? editShot(existingEntry, values) : logShot({ id, ...values }),

		savePill: ({ time }) =>
			entryRepository.updateEntry(existingEntry, getPillTimeChanges(existingEntry, time)),

		async saveSideEffect({ symptoms, time }) {
			const { shots } = await readShotLog(repositories);
			const fields = buildSideEffectFields({ at: time, symptoms, shots });
			return existingEntry
				? entryRepository.updateEntry(existingEntry, fields)
				: entryRepository.createEntry({ id, ...fields });
		},

		saveIntake: ({ kind, value, time }) =>
			existingEntry
				? entryRepository.updateEntry(existingEntry, { value, at: time })
				: entryRepository.createEntry({ id, ...buildIntakeFields({ kind, at: time, value }) }),

		/** Confirms the save with a toast and leaves the sheet. */
		closeWithToast(entry, leaveSheet = goBack) {
			if (existingEntry) {
				showUpdatedToast();
			} else {
				showCreatedToast(formatLoggedMessage(entry, weightUnit), entry);
			}
			leaveSheet();
		},
	};
}
