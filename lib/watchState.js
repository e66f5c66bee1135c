import { QUICK_LOG_VALUES } from '@/constants/entryKinds';
import { SITE_LABELS } from '@/constants/sites';
import { SYMPTOM_LABELS } from '@/constants/symptoms';
import { THEMES } from '@/constants/themes';

import { toDate } from './dates';
import { getActiveThemeName, getProAccessEnd } from './entitlement';
import { filterByDate, getLatestEntry, sumValues } from './entries';
import { getNextShotDate, getOffScheduleQuestion } from './schedule';
import { getSymptomKinds } from './sideEffects';
import { getLastShotBySite, rankSites } from './siteRotation';

/** Increase it, here and in WatchState.swift, when an older watch app would misread the state. */
const WATCH_STATE_VERSION = 1;

const selectShotFields = ({ id, takenAt, updatedAt, site }) => ({ id, takenAt, updatedAt, site });

function selectPillFields({ id, takenAt, updatedAt, timerEndsAt, timerState, source }) {
	return { id, takenAt, updatedAt, timerEndsAt, timerState, source };
}

export function buildShotSchedule({ shotWeekday, shots, now }) {
	const lastShot = getLatestEntry(shots);
	const lastShotBySite = getLastShotBySite(shots);
	return {
		nextShotDate: getNextShotDate({ shotWeekday, lastShot, now }),
		lastShot: lastShot && selectShotFields(lastShot),
		question: getOffScheduleQuestion({ shotWeekday, lastShot }),
		sites: rankSites(shots).map((site) => ({
			site,
			label: SITE_LABELS[site],
			lastUsedAt: lastShotBySite[site]?.takenAt ?? null,
		})),
	};
}

function buildQuickLog(regimen, intakeEntries, now) {
	const date = toDate(now);
	const todayEntries = filterByDate(intakeEntries, date);
	return {
		date,
		intakes: Object.entries(QUICK_LOG_VALUES).map(([kind, value]) => ({
			kind,
			value,
			total: sumValues(todayEntries, kind),
		})),
		symptoms: getSymptomKinds(regimen?.type).map((kind) => ({ kind, label: SYMPTOM_LABELS[kind] })),
	};
}

/**
 * Returns everything that the watch displays. `snapshot` is the result of readSnapshot, and
 * `intakeEntries` includes today's protein and water entries.
 */
export function buildWatchState(snapshot, intakeEntries) {
	const { regimen, entitlement, shots, isLastShotKnown, pills, now } = snapshot;
	const hasSchedule = regimen?.type === 'weekly_shot' && isLastShotKnown;
	const lastPill = regimen?.type === 'daily_pill' ? getLatestEntry(pills) : null;
	return {
		version: WATCH_STATE_VERSION,
		regimen: regimen && { type: regimen.type, medName: regimen.medName },
		accentColor: THEMES[getActiveThemeName(snapshot)].watchAccent,
		isPro: entitlement?.isPro ?? false,
		proAccessEndsAt: getProAccessEnd(entitlement)?.toISOString() ?? null,
		schedule: hasSchedule
			? buildShotSchedule({ shotWeekday: regimen.shotWeekday, shots, now })
			: null,
		lastPill: lastPill && selectPillFields(lastPill),
		quickLog: buildQuickLog(regimen, intakeEntries, now),
	};
}
