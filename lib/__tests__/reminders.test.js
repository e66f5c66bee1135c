import fc from 'fast-check';

import { DEFAULT_SETTINGS } from '@/schemas/records';
import { buildPill, buildShot, DAILY_REGIMEN, WEEKLY_REGIMEN } from '@/test/builders';
import { toLocalTimestamp } from '@/test/time';

import { toDate, toTime, toTimestamp } from '../dates';
import { buildReminders } from '../reminders';

const MONDAY_SHOT = buildShot(toLocalTimestamp('2027-01-04T08:00'), { site: 'thigh_left' });
const SUNDAY_SHOT = buildShot(toLocalTimestamp('2027-01-10T07:00'));

function buildAt(localTime, overrides) {
	const defaults = { regimen: WEEKLY_REGIMEN, settings: DEFAULT_SETTINGS, shots: [MONDAY_SHOT] };
	return buildReminders({ ...defaults, now: new Date(localTime), ...overrides });
}

const toLocalTime = ({ fireAt }) => `${toDate(new Date(fireAt))}T${toTime(new Date(fireAt))}`;

describe('weekly shot', () => {
	test('covers the evening before and the morning of 8 shot days', () => {
		const localTimes = buildAt('2027-01-08T09:00').map(toLocalTime);

		expect(localTimes).toHaveLength(16);
		expect([localTimes[0], localTimes[1], localTimes[15]]).toEqual([
			'2027-01-10T20:00',
			'2027-01-11T08:00',
			'2027-03-01T08:00',
		]);
	});

	test('leaves out a time that has passed', () => {
		expect(toLocalTime(buildAt('2027-01-10T20:00')[0])).toBe('2027-01-11T08:00');
	});

	test('continues for 8 shot days when the shot is months overdue', () => {
		expect(buildAt('2027-06-02T09:00')).toHaveLength(16);
	});

	test('names the weekday, the last shot and the suggested site', () => {
		expect(buildAt('2027-01-08T09:00')[0]).toMatchObject({
			title: 'Monday is shot day',
			body: 'Last logged: Mon, Jan 4, left thigh. Suggested site: left abdomen.',
			actions: [{ title: 'Log it' }],
		});
	});

	test('has the fire time in each id', () => {
		const [{ id, fireAt }] = buildAt('2027-01-08T09:00');

		expect(id).toContain(fireAt);
	});

	test('asks the unanswered off-schedule question on that shot day only', () => {
		const titles = buildAt('2027-01-10T08:00', { shots: [SUNDAY_SHOT] }).map(({ title }) => title);

		expect(titles.slice(0, 3)).toEqual([
			'Was this your shot for Monday, Jan 11?',
			'Was this your shot for Monday, Jan 11?',
			'Monday is shot day',
		]);
	});

	test('offers no Log it action with the question', () => {
		expect(buildAt('2027-01-10T08:00', { shots: [SUNDAY_SHOT] })[0].actions).toEqual([]);
	});

	test('skips the shot day that an early shot was for', () => {
		const shots = [{ ...SUNDAY_SHOT, scheduledDate: '2027-01-11' }];

		expect(toLocalTime(buildAt('2027-01-10T08:00', { shots })[0])).toBe('2027-01-17T20:00');
	});

	test('names no older shot or site when the last shot is unreadable', () => {
		expect(buildAt('2027-01-08T09:00', { isLastShotKnown: false })[0]).toMatchObject({
			body: 'Your last shot couldn’t be loaded. Open Weektide.',
			actions: [],
		});
	});

	test('reminders are always in the future, unique and at the chosen local time', () => {
		// Clock changes skip times before 03:00; clockChanges.test.js covers those.
		const timeArbitrary = fc
			.integer({ min: 180, max: 1439 })
			.map((minute) => toTime(new Date(2027, 0, 5, 0, minute)));
		const inputArbitrary = fc.record({
			now: fc.date({
				min: new Date('2027-01-01'),
				max: new Date('2029-01-01'),
				noInvalidDate: true,
			}),
			shotAgeHours: fc.option(fc.nat(2000)),
			shotWeekday: fc.nat(6),
			settings: fc.record({ eveningReminder: timeArbitrary, morningReminder: timeArbitrary }),
		});

		fc.assert(
			fc.property(inputArbitrary, ({ now, shotAgeHours, shotWeekday, settings }) => {
				const shots =
					shotAgeHours === null
						? []
						: [buildShot(toTimestamp(new Date(now - shotAgeHours * 3_600_000)))];
				const reminders = buildReminders({
					regimen: { ...WEEKLY_REGIMEN, shotWeekday },
					settings,
					shots,
					now,
				});

				expect(reminders.length).toBeGreaterThanOrEqual(14);
				expect(new Set(reminders.map(({ id }) => id)).size).toBe(reminders.length);
				for (const fireTime of reminders.map(({ fireAt }) => new Date(fireAt))) {
					expect(fireTime.getTime()).toBeGreaterThan(now.getTime());
					expect([
						[shotWeekday, settings.morningReminder],
						[(shotWeekday + 6) % 7, settings.eveningReminder],
					]).toContainEqual([fireTime.getDay(), toTime(fireTime)]);
				}
			}),
			{ seed: 2027, numRuns: 200 },
		);
	});
});

describe('daily pill', () => {
	const withReminder = {
		regimen: DAILY_REGIMEN,
		settings: { ...DEFAULT_SETTINGS, pillReminder: '07:00' },
	};

	test('has no reminder by default', () => {
		expect(buildAt('2027-01-08T06:00', { regimen: DAILY_REGIMEN })).toEqual([]);
	});

	test('is scheduled 30 days ahead', () => {
		const localTimes = buildAt('2027-01-08T09:00', withReminder).map(toLocalTime);

		expect([localTimes.length, localTimes[0], localTimes.at(-1)]).toEqual([
			30,
			'2027-01-09T07:00',
			'2027-02-07T07:00',
		]);
	});

	test('skips a day whose pill is logged', () => {
		const pills = [buildPill(toLocalTimestamp('2027-01-08T06:00'))];

		expect(toLocalTime(buildAt('2027-01-08T06:30', { ...withReminder, pills })[0])).toBe(
			'2027-01-09T07:00',
		);
	});
});

test.each([WEEKLY_REGIMEN, DAILY_REGIMEN])(
	'no $type reminder shows the medication name',
	(regimen) => {
		const reminders = buildAt('2027-01-08T09:00', {
			regimen,
			settings: { ...DEFAULT_SETTINGS, pillReminder: '07:00' },
		});

		expect(reminders).not.toEqual([]);
		expect(JSON.stringify(reminders)).not.toContain(regimen.medName);
	},
);
