import { DAYS_PER_WEEK } from '@/constants/weekdays';

import { countDaysBetween } from './dates';
import { filterByKind, getEntryDate, sortOldestFirst } from './entries';
import { isInPeriod, splitByWeek, splitForRange } from './trendPeriods';
import { toDisplayValue } from './units';

const sumNumbers = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** Returns `[date, total of getValue(entry)]` for each date that has one of `entries`. */
function sumByDate(entries, getValue) {
	const totals = new Map();
	for (const entry of entries) {
		const date = getEntryDate(entry);
		totals.set(date, (totals.get(date) ?? 0) + getValue(entry));
	}
	return [...totals];
}

function getTotalsInPeriod(dailyTotals, period) {
	return dailyTotals.filter(([date]) => isInPeriod(date, period)).map(([, total]) => total);
}

/** Returns `[{ date, value }]`: each day's last weight in `weightUnit`, oldest first. */
function buildWeightPoints(weights, weightUnit) {
	const valuesByDate = new Map(
		sortOldestFirst(weights).map((entry) => [
			getEntryDate(entry),
			toDisplayValue(entry.value, weightUnit),
		]),
	);
	return [...valuesByDate.keys()].sort().map((date) => ({ date, value: valuesByDate.get(date) }));
}

/** Averages count only days that have entries; a bar without such a day has the value null. */
function buildIntakeTrend(entries, period, range) {
	const dailyTotals = sumByDate(entries, (entry) => entry.value);
	const getAverage = (totals) =>
		totals.length > 0 ? Math.round(sumNumbers(totals) / totals.length) : null;
	return {
		average: getAverage(dailyTotals.map(([, total]) => total)),
		loggedDayCount: dailyTotals.length,
		bars: splitForRange(period, range).map((barPeriod) => ({
			...barPeriod,
			value: getAverage(getTotalsInPeriod(dailyTotals, barPeriod)),
		})),
	};
}

/** Counts symptoms by calendar days since the latest earlier shot; `otherCount` has the rest. */
function countSymptomsByShotDay(sideEffects, shots) {
	const counts = Array(DAYS_PER_WEEK).fill(0);
	let otherCount = 0;
	let lastShot = null;
	// A shot sorts before a side effect at the same instant, because it is listed first.
	for (const entry of sortOldestFirst([...shots, ...sideEffects])) {
		if (entry.kind === 'shot') {
			lastShot = entry;
			continue;
		}
		// Westward travel can date a later entry before its shot.
		const dayIndex =
			lastShot && Math.max(countDaysBetween(getEntryDate(lastShot), getEntryDate(entry)), 0);
		if (lastShot && dayIndex < DAYS_PER_WEEK) {
			counts[dayIndex] += entry.symptoms.length;
		} else {
			otherCount += entry.symptoms.length;
		}
	}
	return { bars: counts.map((value, daysAfterShot) => ({ daysAfterShot, value })), otherCount };
}

function countSymptomsByWeek(sideEffects, period) {
	const dailyCounts = sumByDate(sideEffects, (entry) => entry.symptoms.length);
	const bars = splitByWeek(period).map((week) => ({
		...week,
		value: sumNumbers(getTotalsInPeriod(dailyCounts, week)),
	}));
	return { bars, otherCount: 0 };
}

/** Returns the chart data for `period`. `shots` includes the six days before it. */
export function buildTrends({ entries, shots, period, range, regimenType, weightUnit }) {
	const isInRange = (entry) => isInPeriod(getEntryDate(entry), period);
	const selectKind = (kind) => filterByKind(entries, kind).filter(isInRange);
	const isWeekly = regimenType === 'weekly_shot';
	return {
		period,
		weightPoints: buildWeightPoints(selectKind('weight'), weightUnit),
		shotDates: [...new Set(shots.filter(isInRange).map(getEntryDate))].sort(),
		sideEffects: isWeekly
			? countSymptomsByShotDay(selectKind('side_effect'), shots)
			: countSymptomsByWeek(selectKind('side_effect'), period),
		protein: buildIntakeTrend(selectKind('protein'), period, range),
		water: buildIntakeTrend(selectKind('water'), period, range),
	};
}
