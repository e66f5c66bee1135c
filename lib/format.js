import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';

import { countDaysBetween, getTimestampTime, toDate, toDateObject } from './dates';

const MONTHS_WITHOUT_YEAR = 11;

// Wall-clock times are formatted as UTC, because a formatter keeps the zone it was created in.
const timeFormatter = new Intl.DateTimeFormat(undefined, {
	hour: 'numeric',
	minute: '2-digit',
	timeZone: 'UTC',
});
const numberFormatter = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });

/** Formats 'HH:mm' in the device's locale. */
export const formatTime = (time) => timeFormatter.format(new Date(`2000-01-01T${time}:00Z`));

export const formatTimestampTime = (timestamp) => formatTime(getTimestampTime(timestamp));

export const formatNumber = (value) => numberFormatter.format(value);

/** Formats `count` with its noun: "1 day", "3 days". */
export function formatCount(count, singular, plural = `${singular}s`) {
	return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export const DATE_PATTERNS = {
	short: 'MMM d',
	shortWeekday: 'EEE, MMM d',
	weekday: 'EEEE, MMM d',
	long: 'EEEE, MMMM d',
};

/** Formats `date` with one of DATE_PATTERNS. A date more than 11 months old includes its year. */
export function formatDate(date, now, pattern = DATE_PATTERNS.short) {
	const shouldShowYear = date < toDate(subMonths(now, MONTHS_WITHOUT_YEAR));
	return format(toDateObject(date), shouldShowYear ? `${pattern}, yyyy` : pattern);
}

export function formatPeriod({ startDate, endDate }, now) {
	const endText = formatDate(endDate, now);
	return startDate === endDate ? endText : `${formatDate(startDate, now)} – ${endText}`;
}

export const formatFullDate = (date) => format(toDateObject(date), 'MMM d, yyyy');

export const formatMonth = (month) => format(toDateObject(`${month}-01`), 'MMMM yyyy');

const RELATIVE_DAY_LABELS = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Like formatDate, except that the days next to `now` are named. */
export function formatRelativeDate(date, now, pattern) {
	const dayOffset = countDaysBetween(toDate(now), date);
	return RELATIVE_DAY_LABELS[dayOffset] ?? formatDate(date, now, pattern);
}

/** Formats `date` for use inside a sentence: "today", "yesterday", "on Jan 4". */
export function formatDateInSentence(date, now) {
	const relativeLabel = RELATIVE_DAY_LABELS[countDaysBetween(toDate(now), date)];
	return relativeLabel?.toLowerCase() ?? `on ${formatDate(date, now)}`;
}

export function formatDaysAgo(date, now) {
	const dayCount = countDaysBetween(date, toDate(now));
	return dayCount > 1 ? `${formatCount(dayCount, 'day')} ago` : formatDateInSentence(date, now);
}

/** Formats `totalSeconds` as 'mm:ss'. */
export function formatDuration(totalSeconds) {
	const padNumber = (value) => String(value).padStart(2, '0');
	return `${padNumber(Math.floor(totalSeconds / 60))}:${padNumber(totalSeconds % 60)}`;
}
