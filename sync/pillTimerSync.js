import { NOTIFICATION_ID_PREFIXES } from '@/constants/notifications';
import { withTimeout } from '@/lib/async';
import { getActiveThemeName } from '@/lib/entitlement';
import { getLatestEntry } from '@/lib/entries';
import { buildEndNotification, getTimerState } from '@/lib/pillTimer';
import { readSnapshot, subscribeToSnapshot } from '@/storage/snapshot';

import { replaceScheduled } from './notifications';

/** Mirrors the latest pill's timer to its end notification and to the Live Activity. */
export function createPillTimerSync({ services: { notifier, liveTimer }, repositories }) {
	function updateNotification(pill, timerState) {
		// The watch schedules the alert for a pill that it logged.
		const shouldSchedule = timerState === 'running' && pill.source === 'phone';
		return replaceScheduled(notifier, {
			idPrefixes: [NOTIFICATION_ID_PREFIXES.pillTimer],
			notifications: shouldSchedule ? [buildEndNotification(pill)] : [],
			// An inexact Android alarm can still be pending after the timer's end.
			retainedIds: timerState === 'done' ? [buildEndNotification(pill).id] : [],
		});
	}

	function updateLiveTimer(pill, timerState, themeName) {
		if (timerState !== 'running') {
			return withTimeout(liveTimer.endTimer(), 'liveTimer.endTimer');
		}
		const timer = { id: pill.id, startsAt: pill.takenAt, endsAt: pill.timerEndsAt, themeName };
		return withTimeout(liveTimer.startTimer(timer), 'liveTimer.startTimer');
	}

	async function run() {
		const snapshot = await readSnapshot(repositories);
		const pill = snapshot.regimen?.type === 'daily_pill' ? getLatestEntry(snapshot.pills) : null;
		const timerState = pill && getTimerState(pill, snapshot.now);
		await Promise.all([
			updateNotification(pill, timerState),
			updateLiveTimer(pill, timerState, getActiveThemeName(snapshot)),
		]);
	}

	const subscribe = (requestRun) => subscribeToSnapshot(repositories, requestRun, ['pill']);

	return { name: 'pillTimer', run, subscribe };
}
