import { getTimestampDate, getWeekday, toDate } from '@/lib/dates';
import { getLatestEntry, sumValues } from '@/lib/entries';
import { getCurrentPill, getTimerState } from '@/lib/pillTimer';
import { findNearbyShot, getDaysLeft } from '@/lib/schedule';
import { buildWatchEntry, isPatch } from '@/lib/watchChanges';
import { buildShotSchedule } from '@/lib/watchState';

// The fake watch's counterpart of targets/_shared/WatchDisplay.swift. Both are tested against
// test/fixtures/watch/scenarios.json.

function getStatus(state, now) {
	if (!state?.regimen) {
		return 'not_set_up';
	}
	const hasAccessEnded = state.proAccessEndsAt !== null && now > new Date(state.proAccessEndsAt);
	if (!state.isPro || hasAccessEnded) {
		return 'locked';
	}
	const isScheduleMissing = state.regimen.type === 'weekly_shot' && !state.schedule;
	return isScheduleMissing ? 'log_unreadable' : state.regimen.type;
}

const findPatch = (queue, entry) => queue.find(({ payload }) => payload.entryId === entry?.id);

function listQueuedEntries(queue, type) {
	return queue
		.filter((change) => !isPatch(change) && change.payload.type === type)
		.map((change) => buildWatchEntry(change));
}

function projectSchedule(schedule, queue, now) {
	const { nextShotDate, lastShot, sites } = schedule;
	const siteUses = sites
		.filter(({ lastUsedAt }) => lastUsedAt)
		.map(({ site, lastUsedAt }) => ({ site, takenAt: lastUsedAt }));
	const shots = [...siteUses, lastShot, ...listQueuedEntries(queue, 'shot')].filter(Boolean);
	const latestShot = getLatestEntry(shots);
	const scheduledDate = latestShot && findPatch(queue, latestShot)?.payload.scheduledDate;
	const projectedSchedule = buildShotSchedule({
		shotWeekday: getWeekday(nextShotDate),
		shots: shots.map((shot) => (shot === latestShot ? { ...shot, scheduledDate } : shot)),
		now,
	});
	// The state has the outcome of an answer given on the phone, but not the answer itself.
	const isPhoneScheduleCurrent = lastShot !== null && latestShot === lastShot && !scheduledDate;
	return isPhoneScheduleCurrent
		? { ...schedule, sites: projectedSchedule.sites }
		: projectedSchedule;
}

function projectLastPill(lastPill, queue) {
	const pill = getLatestEntry([lastPill, ...listQueuedEntries(queue, 'pill')].filter(Boolean));
	return pill && findPatch(queue, pill) ? { ...pill, timerState: 'cancelled' } : pill;
}

function projectIntakes({ date, intakes }, queue, now) {
	const todayQueue = queue.filter(({ payload }) => getTimestampDate(payload.at) === toDate(now));
	return intakes.map(({ kind, value, total }) => {
		const queuedTotal = sumValues(listQueuedEntries(todayQueue, kind), kind);
		return { kind, value, total: (date === toDate(now) ? total : 0) + queuedTotal };
	});
}

/** Returns what the watch shows at `now`: the phone's `state` with the `queue` of changes applied. */
export function getWatchDisplay({ state, queue, now }) {
	const status = getStatus(state, now);
	if (!state) {
		return { status };
	}
	const schedule = state.schedule && projectSchedule(state.schedule, queue, now);
	const lastShots = schedule?.lastShot ? [schedule.lastShot] : [];
	const lastPill = projectLastPill(state.lastPill, queue);
	const currentPill = lastPill && getCurrentPill([lastPill], now);
	return {
		status,
		schedule,
		daysLeft: schedule && getDaysLeft(schedule.nextShotDate, now),
		nearbyShot: findNearbyShot(lastShots, { takenAt: now.toISOString() }),
		currentPill,
		timerState: currentPill && getTimerState(currentPill, now),
		intakes: projectIntakes(state.quickLog, queue, now),
	};
}
