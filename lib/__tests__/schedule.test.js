import { buildShot } from '@/test/builders';
import { toLocalTimestamp } from '@/test/time';

import {
	findNearbyShot,
	formatCountdown,
	getDaysLeft,
	getFilledSegmentCount,
	getNextShotDate,
	getOffScheduleQuestion,
} from '../schedule';

const MONDAY = 1;
const buildLocalShot = (localTime, overrides) => buildShot(toLocalTimestamp(localTime), overrides);

function getCountdown(lastShot, localTime) {
	const now = new Date(localTime);
	return formatCountdown(getDaysLeft(getNextShotDate({ shotWeekday: MONDAY, lastShot, now }), now));
}

describe('countdown', () => {
	test.each([
		['2027-01-10T23:59', '1 day'],
		['2027-01-11T00:00', 'Today'],
		['2027-01-12T00:00', 'Overdue 1 day'],
		['2027-01-13T12:00', 'Overdue 2 days'],
	])('a shot on Jan 4, viewed at %s, shows "%s"', (localTime, expected) => {
		expect(getCountdown(buildLocalShot('2027-01-04T08:00'), localTime)).toBe(expected);
	});

	test('without a shot, shot day itself shows "Today"', () => {
		expect(getCountdown(null, '2027-01-11T23:00')).toBe('Today');
	});

	test('a shot just after midnight on Tuesday leaves 6 days', () => {
		expect(getCountdown(buildLocalShot('2027-01-12T00:10'), '2027-01-12T00:15')).toBe('6 days');
	});

	test('weekday 0 is Sunday', () => {
		const now = new Date('2027-01-08T12:00');

		expect(getNextShotDate({ shotWeekday: 0, lastShot: null, now })).toBe('2027-01-10');
	});

	test.each([
		[10, 0],
		[7, 0],
		[3, 4],
		[0, 7],
		[-2, 7],
	])('%i days left fill %i segments', (daysLeft, expected) => {
		expect(getFilledSegmentCount(daysLeft)).toBe(expected);
	});
});

describe('off-schedule shot', () => {
	test.each([
		['unanswered', null, '2027-01-11'],
		['answered No', '2027-01-04', '2027-01-11'],
		['answered Yes', '2027-01-11', '2027-01-18'],
	])('a Sunday shot that is %s', (_answer, scheduledDate, expected) => {
		const lastShot = buildLocalShot('2027-01-10T20:05', { scheduledDate });

		expect(
			getNextShotDate({ shotWeekday: MONDAY, lastShot, now: new Date('2027-01-10T21:00') }),
		).toBe(expected);
	});

	test.each(['2027-01-08', '2027-01-09', '2027-01-10'])(
		'a shot on %s raises the question',
		(date) => {
			expect(
				getOffScheduleQuestion({ shotWeekday: MONDAY, lastShot: buildLocalShot(`${date}T20:00`) }),
			).toEqual({
				yesDate: '2027-01-11',
				noDate: '2027-01-04',
			});
		},
	);

	test.each(['2027-01-07', '2027-01-11'])('a shot on %s raises no question', (date) => {
		expect(
			getOffScheduleQuestion({ shotWeekday: MONDAY, lastShot: buildLocalShot(`${date}T20:00`) }),
		).toBeNull();
	});
});

describe('findNearbyShot', () => {
	const storedShot = buildShot('2027-01-04T08:00:00Z');

	test.each(['2027-01-05T07:59:00Z', '2027-01-03T08:01:00Z'])(
		'finds a shot within 24 hours of %s',
		(takenAt) => {
			expect(findNearbyShot([storedShot], buildShot(takenAt))).toBe(storedShot);
		},
	);

	test('ignores a shot exactly 24 hours away', () => {
		expect(findNearbyShot([storedShot], buildShot('2027-01-05T08:00:00Z'))).toBeNull();
	});

	test('ignores the stored version of the shot being edited', () => {
		expect(
			findNearbyShot([storedShot], { ...storedShot, takenAt: '2027-01-04T09:00:00Z' }),
		).toBeNull();
	});
});
