import { millisecondsInHour } from 'date-fns/constants';

import { SECOND_SHOT_WINDOW_HOURS } from '@/constants/limits';
import { DAYS_PER_WEEK } from '@/constants/weekdays';

import { addDaysToDate, countDaysBetween, getWeekday, toDate } from './dates';
import { getEntryDate, getEntryInstant, getLatestEntry } from './entries';
import { formatCount } from './format';

const MAX_OFF_SCHEDULE_DAYS = 3;

/** Returns the first date on or after `date` that falls on `weekday`. */
export function getWeekdayOnOrAfter(date, weekday) {
	return addDaysToDate(date, (weekday - getWeekday(date) + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

export function getNextShotDate({ shotWeekday, lastShot, now }) {
	if (!lastShot) {
		return getWeekdayOnOrAfter(toDate(now), shotWeekday);
	}
	const shotDate = getEntryDate(lastShot);
	const { scheduledDate } = lastShot;
	const laterDate = scheduledDate && scheduledDate > shotDate ? scheduledDate : shotDate;
	return getWeekdayOnOrAfter(addDaysToDate(laterDate, 1), shotWeekday);
}

export const getDaysLeft = (nextShotDate, now) => countDaysBetween(toDate(now), nextShotDate);

export function formatCountdown(daysLeft) {
	if (daysLeft === 0) {
		return 'Today';
	}
	const dayCountText = formatCount(Math.abs(daysLeft), 'day');
	return daysLeft > 0 ? dayCountText : `Overdue ${dayCountText}`;
}

/** Returns how many of the ring's seven segments are filled. */
export function getFilledSegmentCount(daysLeft) {
	return Math.min(Math.max(DAYS_PER_WEEK - daysLeft, 0), DAYS_PER_WEEK);
}

/**
 * Returns the unanswered question about a shot taken 1 to 3 days before a shot day, or null.
 * `yesDate` and `noDate` are the `scheduledDate` that each answer stores.
 */
export function getOffScheduleQuestion({ shotWeekday, lastShot }) {
	if (!lastShot || lastShot.scheduledDate) {
		return null;
	}
	const nextShotDate = getNextShotDate({ shotWeekday, lastShot });
	if (countDaysBetween(getEntryDate(lastShot), nextShotDate) > MAX_OFF_SCHEDULE_DAYS) {
		return null;
	}
	return { yesDate: nextShotDate, noDate: addDaysToDate(nextShotDate, -DAYS_PER_WEEK) };
}

/** Returns the latest other shot less than 24 hours before or after `shot`, or null. */
export function findNearbyShot(shots, shot) {
	const instant = getEntryInstant(shot);
	const windowMilliseconds = SECOND_SHOT_WINDOW_HOURS * millisecondsInHour;
	return getLatestEntry(
		shots.filter(
			(otherShot) =>
				otherShot.id !== shot.id &&
				Math.abs(getEntryInstant(otherShot) - instant) < windowMilliseconds,
		),
	);
}
