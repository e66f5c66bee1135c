import { THEMES } from '@/constants/themes';
import { DEFAULT_SETTINGS } from '@/schemas/records';
import { buildPill, buildShot, DAILY_REGIMEN, LIFETIME_ENTITLEMENT } from '@/test/builders';
import { buildWidgetSnapshot, getJanuaryTime, WIDGET_STATES } from '@/test/widgetSnapshots';

import { toTimestamp } from '../dates';
import { formatTime } from '../format';
import { buildWidgetTimeline, getWidgetPropsAt, TIMELINE_DAY_COUNT } from '../widgetTimeline';

const buildTimeline = (overrides) => buildWidgetTimeline(buildWidgetSnapshot(overrides));

const getPropsOn = (timeline, ...time) => getWidgetPropsAt(timeline, getJanuaryTime(...time));

describe.each(WIDGET_STATES)('%s', (_, overrides, headline) => {
	test(`starts with "${headline}"`, () => {
		expect(buildTimeline(overrides)[0].props.headline).toBe(headline);
	});

	test('holds no medication name and no null', () => {
		expect(JSON.stringify(buildTimeline(overrides))).not.toMatch(/Wegovy|Rybelsus|null/);
	});
});

describe('weekly shot', () => {
	test('shows the countdown, the last site and the suggested site', () => {
		expect(buildTimeline()[0].props).toMatchObject({
			caption: 'Next shot · Monday',
			summary: 'Last: Left thigh',
			details: ['Last: Left thigh, Jan 4', 'Suggested: Left abdomen'],
			filledSegmentCount: 4,
		});
	});

	test.each([
		[10, '2 days', '1 day'],
		[11, '1 day', 'Today'],
		[12, 'Today', 'Overdue 1 day'],
		[60, 'Overdue 48 days', 'Overdue 49 days'],
	])('advances at midnight of day %i', (day, headlineBefore, headlineAfter) => {
		const timeline = buildTimeline();
		expect(getPropsOn(timeline, day - 1, 23, 59).headline).toBe(headlineBefore);
		expect(getPropsOn(timeline, day).headline).toBe(headlineAfter);
	});

	test('changes at local midnight across a daylight saving change', () => {
		const [, ...laterItems] = buildTimeline({ now: new Date(2027, 2, 10, 9) });
		const hours = laterItems.map(({ startsAt }) => new Date(startsAt).getHours());
		expect(hours).toEqual(Array(TIMELINE_DAY_COUNT).fill(0));
	});

	test('is never overdue without a logged shot', () => {
		expect(getPropsOn(buildTimeline({ shots: [] }), 12).headline).toBe('6 days');
	});

	test('follows the answer to the off-schedule question', () => {
		const now = getJanuaryTime(10, 20);
		const shots = [buildShot(toTimestamp(now), { scheduledDate: '2027-01-11' })];
		expect(getPropsOn(buildTimeline({ shots, now }), 11).headline).toBe('7 days');
	});

	test('asks to open the app after the last computed day', () => {
		expect(getPropsOn(buildTimeline(), 8 + TIMELINE_DAY_COUNT).summary).toBe('Tap to update');
	});
});

describe('daily pill', () => {
	const pills = [6, 8].map((day) => buildPill(toTimestamp(getJanuaryTime(day, 8, 45))));
	const timeline = buildTimeline({ regimen: DAILY_REGIMEN, pills });

	test('shows the wait until the timer ends', () => {
		expect(getPropsOn(timeline, 8, 9, 14).summary).toBe(`Wait ends ${formatTime('09:15')}`);
		expect(getPropsOn(timeline, 8, 9, 15).summary).toBe(`Today at ${formatTime('08:45')}`);
	});

	test('resets at midnight', () => {
		expect(getPropsOn(timeline, 9)).toMatchObject({
			headline: 'Not logged',
			summary: 'Last: Yesterday',
		});
	});

	test('fills one segment per logged day of the last seven', () => {
		const counts = [12, 13, 15].map((day) => getPropsOn(timeline, day).filledSegmentCount);
		expect(counts).toEqual([2, 1, 0]);
	});
});

describe('Pro', () => {
	const settings = { ...DEFAULT_SETTINGS, theme: 'clay' };
	const expiresAt = getJanuaryTime(10, 12).toISOString();
	const entitlement = { ...LIFETIME_ENTITLEMENT, productId: 'monthly', expiresAt };
	const timeline = buildTimeline({ settings, entitlement });

	test('shows the chosen theme during the grace period', () => {
		expect(getPropsOn(timeline, 13, 11, 59)).toMatchObject({
			headline: 'Overdue 2 days',
			gradientStart: THEMES.clay.gradientStart,
		});
	});

	test('locks in the free theme when the grace period ends', () => {
		expect(getPropsOn(timeline, 13, 12, 1)).toMatchObject({
			headline: 'Locked',
			gradientStart: THEMES.morning_water.gradientStart,
		});
	});
});

test('unchanging content is one item', () => {
	expect(buildTimeline({ regimen: null })).toHaveLength(1);
});

test('a clock that was set back shows the first item', () => {
	expect(getPropsOn(buildTimeline(), 7).headline).toBe('3 days');
});
