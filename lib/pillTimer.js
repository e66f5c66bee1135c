import { addMinutes } from 'date-fns/addMinutes';

import { PILL_TIMER_MINUTES } from '@/constants/limits';
import { NOTIFICATION_ID_PREFIXES } from '@/constants/notifications';

import { toDate, toTimestamp } from './dates';
import { filterByDate, getLatestEntry } from './entries';
import { formatTimestampTime } from './format';

export const PILL_TIMER_SECONDS = PILL_TIMER_MINUTES * 60;

export const getTimerEnd = (takenAt) => toTimestamp(addMinutes(takenAt, PILL_TIMER_MINUTES));

export function getRemainingSeconds(pill, now) {
	const remainingSeconds = Math.ceil((Date.parse(pill.timerEndsAt) - now) / 1000);
	return Math.max(remainingSeconds, 0);
}

/** Returns 'running', 'done' or 'cancelled'. A stored 'running' is 'done' after `timerEndsAt`. */
export function getTimerState(pill, now) {
	const hasElapsed = pill.timerState === 'running' && getRemainingSeconds(pill, now) === 0;
	return hasElapsed ? 'done' : pill.timerState;
}

/** Returns the pill whose timer is running, or null. Only the latest pill can have one. */
export function getRunningPill(pills, now) {
	const latestPill = getLatestEntry(pills);
	return latestPill && getTimerState(latestPill, now) === 'running' ? latestPill : null;
}

/** Returns the pill that a new pill would follow: the running one, else today's latest, or null. */
export function getCurrentPill(pills, now) {
	return getRunningPill(pills, now) ?? getLatestEntry(filterByDate(pills, toDate(now)));
}

/** Returns the fields that move `pill` and its timer to `takenAt`. */
export function getPillTimeChanges(pill, takenAt) {
	return {
		takenAt,
		timerEndsAt: getTimerEnd(takenAt),
		timerState: pill.timerState === 'cancelled' ? 'cancelled' : 'running',
	};
}

export function buildEndNotification({ takenAt, timerEndsAt }) {
	const fireAt = new Date(timerEndsAt).toISOString();
	return {
		id: `${NOTIFICATION_ID_PREFIXES.pillTimer}${fireAt}`,
		fireAt,
		title: 'Wait time over',
		body: `Pill logged at ${formatTimestampTime(takenAt)}.`,
		actions: [],
	};
}
