import { randomUUID } from 'expo-crypto';

import { QUICK_LOG_VALUES } from '@/constants/entryKinds';
import { DEFAULT_SEVERITY } from '@/constants/symptoms';
import { useRepositories } from '@/context/RuntimeProvider';
import { toTimestamp } from '@/lib/dates';
import { buildIntakeFields, buildSideEffectFields } from '@/lib/entryFields';
import { formatLoggedMessage } from '@/lib/entryText';
import { readShotLog } from '@/storage/snapshot';

import { playTapHaptic } from './haptics';
import { useEntryFeedback } from './useEntryFeedback';
import { useErrorToast } from './useErrorToast';
import { useProGate } from './useProAccess';

/** Returns the one-tap actions. Every tap saves its own entry. */
export function useQuickLog() {
	const repositories = useRepositories();
	const { showCreatedToast } = useEntryFeedback();
	const runWithErrorToast = useErrorToast();
	const requirePro = useProGate();

	function logEntry(buildFields) {
		if (!requirePro()) {
			return;
		}
		playTapHaptic();
		runWithErrorToast('Couldn’t save that. Please try again.', async () => {
			const fields = await buildFields(toTimestamp(new Date()));
			const entry = await repositories.entryRepository.createEntry({ id: randomUUID(), ...fields });
			// At the bottom the toast would cover the symptom chips, and a second tap could hit Undo.
			showCreatedToast(formatLoggedMessage(entry), entry, { position: 'top' });
		});
	}

	return {
		logIntake: (kind) =>
			logEntry((at) => buildIntakeFields({ kind, at, value: QUICK_LOG_VALUES[kind] })),

		logSymptom: (kind) =>
			logEntry(async (at) => {
				const { shots } = await readShotLog(repositories);
				return buildSideEffectFields({
					at,
					symptoms: [{ kind, severity: DEFAULT_SEVERITY }],
					shots,
				});
			}),
	};
}
