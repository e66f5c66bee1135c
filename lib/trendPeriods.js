import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';

import { DAYS_PER_WEEK } from '@/constants/weekdays';

import {
	addDaysToDate,
	countDaysBetween,
	getMonth,
	listDates,
	toDate,
	toDateObject,
} from './dates';

// A period is `{ startDate, endDate }`, both inclusive.

const MONTH_RANGE_DAYS = 30;
const QUARTER_RANGE_DAYS = 13 * DAYS_PER_WEEK;

/** Returns the period of `range` ('month', 'quarter' or 'year') that ends on `endDate`. */
export function getRangePeriod(range, endDate) {
	if (range === 'year') {
		return { startDate: toDate(startOfMonth(subMonths(toDateObject(endDate), 11))), endDate };
	}
	const dayCount = range === 'month' ? MONTH_RANGE_DAYS : QUARTER_RANGE_DAYS;
	return { startDate: addDaysToDate(endDate, 1 - dayCount), endDate };
}

export function listMonths({ startDate, endDate }) {
	const interval = { start: toDateObject(startDate), end: toDateObject(endDate) };
	return eachMonthOfInterval(interval).map((monthStart) => getMonth(toDate(monthStart)));
}

function splitAt(startDates, endDate) {
	return startDates.map((startDate, index) => ({
		startDate,
		endDate: index + 1 < startDates.length ? addDaysToDate(startDates[index + 1], -1) : endDate,
	}));
}

/** Splits `period` into spans of `dayCount` days, counted back from its end. The first may be shorter. */
function splitByDays({ startDate, endDate }, dayCount) {
	const spanCount = Math.ceil((countDaysBetween(startDate, endDate) + 1) / dayCount);
	const [, ...laterStartDates] = listDates(
		addDaysToDate(endDate, 1 - spanCount * dayCount),
		spanCount,
		dayCount,
	);
	return splitAt([startDate, ...laterStartDates], endDate);
}

export const splitByWeek = (period) => splitByDays(period, DAYS_PER_WEEK);

/** Splits `period` into the bars of `range`: days, weeks or calendar months. */
export function splitForRange(period, range) {
	if (range === 'year') {
		return splitAt(
			listMonths(period).map((month) => `${month}-01`),
			period.endDate,
		);
	}
	return range === 'month' ? splitByDays(period, 1) : splitByWeek(period);
}

export const isInPeriod = (date, { startDate, endDate }) => date >= startDate && date <= endDate;
