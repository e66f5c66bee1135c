import { format } from 'date-fns/format';

import { addDaysToDate, countDaysBetween, listDates, toDateObject } from './dates';
import { isInPeriod, listMonths } from './trendPeriods';

const MAX_DAY_LABEL_PERIOD_DAYS = 31;
const MAX_MONTH_LABEL_COUNT = 6;

/** Returns three evenly spaced whole numbers, ascending, that enclose `values`. */
export function getValueTicks(values) {
	const min = Math.floor(Math.min(...values));
	const step = Math.max(Math.ceil((Math.max(...values) - min) / 2), 1);
	return [min, min + step, min + 2 * step];
}

/** Returns the position of `date` in `period`, from 0 to 1. */
export function getDateFraction(date, { startDate, endDate }) {
	return countDaysBetween(startDate, date) / countDaysBetween(startDate, endDate);
}

/** Returns the time axis of `period` as `[{ date, fraction, label }]`. */
export function getDateTicks(period) {
	const toTick = (pattern) => (date) => ({
		date,
		fraction: getDateFraction(date, period),
		label: format(toDateObject(date), pattern),
	});
	if (countDaysBetween(period.startDate, period.endDate) < MAX_DAY_LABEL_PERIOD_DAYS) {
		return listDates(addDaysToDate(period.startDate, 4), 4, 7).map(toTick('MMM d'));
	}
	const monthStarts = listMonths(period)
		.map((month) => `${month}-01`)
		.filter((date) => date >= period.startDate);
	const labelStep = Math.ceil(monthStarts.length / MAX_MONTH_LABEL_COUNT);
	return monthStarts.filter((_, index) => (index + 1) % labelStep === 0).map(toTick('MMM'));
}

export const getBarFraction = (index, barCount) => (index + 0.5) / barCount;

/** Like getDateTicks, with each label centred under the one of `bars` that contains its date. */
export function getBarTicks(bars, period) {
	return getDateTicks(period).map((tick) => {
		const barIndex = bars.findIndex((bar) => isInPeriod(tick.date, bar));
		return { ...tick, fraction: getBarFraction(barIndex, bars.length) };
	});
}

/** Returns the index of the element of `fractions` that is nearest to `fraction`. */
export function findNearestIndex(fractions, fraction) {
	const distances = fractions.map((candidate) => Math.abs(candidate - fraction));
	return distances.indexOf(Math.min(...distances));
}
