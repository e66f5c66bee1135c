import { randomUUID } from 'expo-crypto';

import { useOverlays } from '@/context/OverlayProvider';
import { useRepositories } from '@/context/RuntimeProvider';
import { toDate, toTimestamp } from '@/lib/dates';
import { buildPillFields } from '@/lib/entryFields';
import { formatTimestampTime } from '@/lib/format';
import { getCurrentPill, getTimerState } from '@/lib/pillTimer';
import { readRecentEntries } from '@/storage/snapshot';

import { playSuccessHaptic } from './haptics';
import { useEntryFeedback } from './useEntryFeedback';
import { useErrorToast } from './useErrorToast';
import { useProGate } from './useProAccess';
import { useSingleFlight } from './useSingleFlight';

function buildSecondPillConfirmation(earlierPill, isTimerRunning) {
	const timeText = formatTimestampTime(earlierPill.takenAt);
	if (isTimerRunning) {
		return {
			title: 'Replace the running timer?',
			description: `You logged a pill at ${timeText}. This logs another pill and starts a new 30-minute timer.`,
			confirmLabel: 'Log pill and replace timer',
		};
	}
	return {
		title: 'Log another pill?',
		description: `You logged a pill today at ${timeText}.`,
		confirmLabel: 'Log another pill',
	};
}

export function usePillActions() {
	const repositories = useRepositories();
	const { entryRepository } = repositories;
	const { requestConfirmation } = useOverlays();
	const { showUndoToast } = useEntryFeedback();
	const runWithErrorToast = useErrorToast();
	const requirePro = useProGate();

	const setTimerState = (pill, timerState) => entryRepository.updateEntry(pill, { timerState });

	async function savePill(id) {
		const now = new Date();
		const { entries: pills } = await readRecentEntries(repositories, toDate(now), ['pill']);
		const earlierPill = getCurrentPill(pills, now);
		const isReplacing = earlierPill !== null && getTimerState(earlierPill, now) === 'running';
		if (
			earlierPill &&
			!(await requestConfirmation(buildSecondPillConfirmation(earlierPill, isReplacing)))
		) {
			return;
		}
		// The new pill is stored last, so that a reported failure never leaves it logged.
		if (isReplacing) {
			await setTimerState(earlierPill, 'cancelled');
		}
		const fields = buildPillFields({ takenAt: toTimestamp(new Date()) });
		const pill = await entryRepository.createEntry({ id, ...fields });
		playSuccessHaptic();
		showUndoToast('Pill logged', async () => {
			await entryRepository.deleteEntry(pill);
			if (isReplacing) {
				await setTimerState(earlierPill, 'running');
			}
		});
	}

	const logPill = useSingleFlight(async (id = randomUUID()) => {
		if (requirePro()) {
			await runWithErrorToast('Couldn’t save the pill. Please try again.', () => savePill(id));
		}
	});

	const cancelTimer = (pill) =>
		runWithErrorToast('Couldn’t cancel the timer. Please try again.', async () => {
			await setTimerState(pill, 'cancelled');
			showUndoToast('Timer cancelled', () => setTimerState(pill, 'running'), { tone: 'neutral' });
		});

	return { logPill, cancelTimer };
}
