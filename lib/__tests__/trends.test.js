import { buildIntake, buildShot, buildSideEffect } from '@/test/builders';

import { getValueTicks } from '../chartAxes';
import { getRangePeriod, splitForRange } from '../trendPeriods';
import { buildTrends } from '../trends';

const TODAY_DATE = '2027-01-08';

function buildFor(entries, { range = 'quarter', ...overrides } = {}) {
	const period = getRangePeriod(range, TODAY_DATE);
	return buildTrends({
		entries,
		shots: [],
		period,
		range,
		regimenType: 'weekly_shot',
		weightUnit: 'kg',
		...overrides,
	});
}

const getValues = (bars) => bars.map(({ value }) => value);

test.each([
	['month', 30, { startDate: '2026-12-10', endDate: '2026-12-10' }],
	['quarter', 13, { startDate: '2026-10-10', endDate: '2026-10-16' }],
	['year', 12, { startDate: '2026-02-01', endDate: '2026-02-28' }],
])('a %s has %i bars', (range, barCount, firstBar) => {
	const bars = splitForRange(getRangePeriod(range, TODAY_DATE), range);

	expect([bars.length, bars[0], bars.at(-1).endDate]).toEqual([barCount, firstBar, TODAY_DATE]);
});

describe('weight', () => {
	const weights = [
		buildIntake('weight', '2027-01-06T21:00:00Z', 86.4),
		buildIntake('weight', '2027-01-06T07:00:00Z', 87),
		buildIntake('weight', '2026-10-10T07:00:00Z', 91.2),
		buildIntake('weight', '2026-10-09T07:00:00Z', 95),
	];

	// 91.2 kg × 2.20462 = 201.06 lb; 86.4 kg × 2.20462 = 190.48 lb.
	test.each([
		['kg', 91.2, 86.4],
		['lb', 201.1, 190.5],
	])('plots the last weight of each day in range, in %s', (weightUnit, firstValue, lastValue) => {
		expect(buildFor(weights, { weightUnit }).weightPoints).toEqual([
			{ date: '2026-10-10', value: firstValue },
			{ date: '2027-01-06', value: lastValue },
		]);
	});

	test('marks only the shot days in range', () => {
		const shots = [buildShot('2026-10-05T08:00:00Z'), buildShot('2027-01-04T08:00:00Z')];

		expect(buildFor([], { shots }).shotDates).toEqual(['2027-01-04']);
	});

	test.each([
		[
			[86.4, 91.2],
			[86, 89, 92],
		],
		[[70], [70, 71, 72]],
	])('the axis of %j is %j', (values, expected) => {
		expect(getValueTicks(values)).toEqual(expected);
	});
});

describe('protein and water', () => {
	const water = [
		buildIntake('water', '2027-01-08T08:00:00Z', 250),
		buildIntake('water', '2027-01-08T09:00:00Z', 750),
		buildIntake('water', '2027-01-02T09:00:00Z', 2000),
		buildIntake('water', '2027-01-01T09:00:00Z', 600),
	];

	test('the average counts only days with entries', () => {
		expect(buildFor(water).water).toMatchObject({ average: 1200, loggedDayCount: 3 });
	});

	test('each week averages its own logged days', () => {
		expect(getValues(buildFor(water).water.bars).slice(-3)).toEqual([null, 600, 1500]);
	});

	test('a kind without entries has no average', () => {
		expect(buildFor(water).protein.average).toBeNull();
	});
});

describe('side effects', () => {
	const twoSymptoms = [
		{ kind: 'nausea', severity: 2 },
		{ kind: 'fatigue', severity: 1 },
	];
	const shots = [buildShot('2026-10-08T08:00:00Z'), buildShot('2027-01-04T08:00:00Z')];
	const sideEffects = [
		buildSideEffect('2026-10-11T12:00:00Z'),
		buildSideEffect('2027-01-04T07:00:00Z'),
		buildSideEffect('2027-01-04T08:00:00Z'),
		buildSideEffect('2027-01-05T00:30:00Z', { symptoms: twoSymptoms }),
	];

	test('symptoms are counted by calendar days after the preceding shot', () => {
		expect(getValues(buildFor(sideEffects, { shots }).sideEffects.bars)).toEqual([
			1, 2, 0, 1, 0, 0, 0,
		]);
	});

	test('a symptom without a shot in the week before it is counted separately', () => {
		expect(buildFor(sideEffects, { shots }).sideEffects.otherCount).toBe(1);
	});

	test('a daily pill counts symptoms by week', () => {
		const { bars } = buildFor(sideEffects, { regimenType: 'daily_pill' }).sideEffects;

		expect(getValues(bars)).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 4]);
	});
});
