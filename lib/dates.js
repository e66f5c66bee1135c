import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';

// A `date` is 'yyyy-MM-dd', a `month` is 'yyyy-MM' and a `time` is 'HH:mm'. A `timestamp` is an ISO
// string with the UTC offset of the place where it was recorded.

const OFFSET_PATTERN = /(Z|[+-]\d\d:\d\d)$/;

export const toDate = (dateObject) => formatISO(dateObject, { representation: 'date' });
export const toTime = (dateObject) => lightFormat(dateObject, 'HH:mm');
export const toTimestamp = (dateObject) => formatISO(dateObject);

export const getTimestampDate = (timestamp) => timestamp.slice(0, 10);
export const getTimestampTime = (timestamp) => timestamp.slice(11, 16);
export const getMonth = (dateOrTimestamp) => dateOrTimestamp.slice(0, 7);

/** Returns the Date at `time` on `date` in the device's zone. A time in a DST gap moves forward. */
export function toDateObject(date, time = '12:00') {
	const [year, month, day] = date.split('-').map(Number);
	const [hours, minutes] = time.split(':').map(Number);
	return new Date(year, month - 1, day, hours, minutes);
}

export const addDaysToDate = (date, dayCount) => toDate(addDays(toDateObject(date), dayCount));

export const getWeekday = (date) => toDateObject(date).getDay();

/** Returns the calendar days from `startDate` to `endDate`; negative if `endDate` is earlier. */
export function countDaysBetween(startDate, endDate) {
	return differenceInCalendarDays(toDateObject(endDate), toDateObject(startDate));
}

/** Returns `count` dates, `stepDays` apart, starting at `startDate`. */
export function listDates(startDate, count, stepDays = 1) {
	return Array.from({ length: count }, (_, index) => addDaysToDate(startDate, index * stepDays));
}

export const getNextMidnight = (now) => toDateObject(addDaysToDate(toDate(now), 1), '00:00');

const getOffset = (timestamp) => timestamp.match(OFFSET_PATTERN)[0];

/**
 * Returns `timestamp` with its wall-clock `date` or `time` replaced. A timestamp from another time
 * zone keeps its offset, so that a small edit after travel does not move the instant by hours.
 */
export function changeTimestamp(
	timestamp,
	{ date = getTimestampDate(timestamp), time = getTimestampTime(timestamp) },
) {
	const offset = getOffset(timestamp);
	const isInDeviceZone = offset === getOffset(toTimestamp(new Date(timestamp)));
	return isInDeviceZone ? toTimestamp(toDateObject(date, time)) : `${date}T${time}:00${offset}`;
}
