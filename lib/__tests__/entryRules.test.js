import { buildIntake, buildPill, buildShot } from '@/test/builders';

import { getLatestEntry, toTombstone } from '../entries';
import { formatDate } from '../format';
import { buildHistoryRows } from '../historyRows';
import { getRunningPill, getTimerState } from '../pillTimer';
import { findPrecedingShotId } from '../sideEffects';

test('the latest entry is the one with the latest instant, not the last one saved', () => {
	const latestShot = buildShot('2027-01-10T20:00:00-08:00');

	expect(getLatestEntry([latestShot, buildShot('2027-01-11T08:00:00+11:00')])).toBe(latestShot);
});

test('a tombstone keeps no note or site', () => {
	const tombstone = toTombstone(
		buildShot('2027-01-04T08:00:00Z', { notes: 'Private' }),
		'2027-01-05T08:00:00Z',
	);

	expect(Object.keys(tombstone).sort()).toEqual([
		'deletedAt',
		'id',
		'kind',
		'source',
		'takenAt',
		'updatedAt',
	]);
});

test.each([
	['2026-02-08', 'Feb 8'],
	['2026-02-07', 'Feb 7, 2026'],
])('on 2027-01-08 the date %s reads "%s"', (date, expected) => {
	expect(formatDate(date, new Date('2027-01-08T12:00'))).toBe(expected);
});

test.each([
	['2027-01-04T07:59:00Z', null],
	['2027-01-11T08:00:00Z', 'shot-1'],
	['2027-01-11T08:01:00Z', null],
])('a side effect at %s has the shotId %s', (at, expected) => {
	expect(findPrecedingShotId([buildShot('2027-01-04T08:00:00Z', { id: 'shot-1' })], at)).toBe(
		expected,
	);
});

test.each([
	['2027-01-08T07:29:59Z', 'running'],
	['2027-01-08T07:30:00Z', 'done'],
])('at %s the timer of a 07:00 pill is %s', (instant, expected) => {
	expect(getTimerState(buildPill('2027-01-08T07:00:00Z'), new Date(instant))).toBe(expected);
});

test('an earlier timer does not run once the latest one is cancelled', () => {
	const pills = [
		buildPill('2027-01-08T07:00:00Z'),
		buildPill('2027-01-08T07:05:00Z', { timerState: 'cancelled' }),
	];

	expect(getRunningPill(pills, new Date('2027-01-08T07:10:00Z'))).toBeNull();
});

test('History groups each date once when travel interleaves two dates', () => {
	const entries = [
		'2027-01-10T23:00:00+11:00',
		'2027-01-11T08:00:00+11:00',
		'2027-01-10T20:00:00-08:00',
	].map((at) => buildIntake('water', at, 250));

	expect(buildHistoryRows(entries).map((row) => row.date ?? row.entry.at)).toEqual([
		'2027-01-11',
		'2027-01-11T08:00:00+11:00',
		'2027-01-10',
		'2027-01-10T20:00:00-08:00',
		'2027-01-10T23:00:00+11:00',
	]);
});
