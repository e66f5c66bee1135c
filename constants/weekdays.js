/** Indexed by `shotWeekday`. */
export const WEEKDAY_NAMES = [
	'Sunday',
	'Monday',
	'Tuesday',
	'Wednesday',
	'Thursday',
	'Friday',
	'Saturday',
];

export const DAYS_PER_WEEK = WEEKDAY_NAMES.length;
