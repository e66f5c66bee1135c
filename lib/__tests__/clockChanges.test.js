import { DEFAULT_SETTINGS } from '@/schemas/records';
import { buildShot, WEEKLY_REGIMEN } from '@/test/builders';
import { evaluateInTimeZone } from '@/test/evaluateInTimeZone';

function getStockholmFireTimes(settings) {
	const input = JSON.stringify({
		regimen: WEEKLY_REGIMEN,
		settings: { ...DEFAULT_SETTINGS, ...settings },
		shots: [buildShot('2027-03-22T08:00:00+01:00')],
	});
	const expression = `rules.buildReminders({ ...${input}, now: new Date('2027-03-22T09:00') })`;
	return evaluateInTimeZone('Europe/Stockholm', './lib/reminders', expression).map(
		({ fireAt }) => fireAt,
	);
}

test('reminders keep their local times across the Stockholm clock change', () => {
	expect(getStockholmFireTimes().slice(0, 2)).toEqual([
		'2027-03-28T18:00:00.000Z',
		'2027-03-29T06:00:00.000Z',
	]);
});

test('a reminder at 02:30 on the day that skips it fires once, at 03:30', () => {
	const fireTimes = getStockholmFireTimes({ eveningReminder: '02:30' });

	expect(fireTimes.filter((fireAt) => fireAt.startsWith('2027-03-28'))).toEqual([
		'2027-03-28T01:30:00.000Z',
	]);
});

test('a timer started at 01:45 before the Stockholm clock change ends at 03:15', () => {
	const expression = "rules.getTimerEnd('2027-03-28T01:45:00+01:00')";

	expect(evaluateInTimeZone('Europe/Stockholm', './lib/pillTimer', expression)).toBe(
		'2027-03-28T03:15:00+02:00',
	);
});

test('a Monday shot in Sydney still counts as Monday in Los Angeles', () => {
	const lastShot = JSON.stringify(buildShot('2027-01-11T08:00:00+11:00'));
	const now = "new Date('2027-01-12T12:00')";
	const nextShotDate = `rules.getNextShotDate({ shotWeekday: 1, lastShot: ${lastShot}, now: ${now} })`;
	const expression = `[${nextShotDate}, rules.formatCountdown(rules.getDaysLeft(${nextShotDate}, ${now}))]`;

	expect(evaluateInTimeZone('America/Los_Angeles', './lib/schedule', expression)).toEqual([
		'2027-01-18',
		'6 days',
	]);
});

test('editing the time of an entry from another zone keeps its offset', () => {
	const expression = "rules.changeTimestamp('2027-01-11T08:00:00+11:00', { time: '08:05' })";

	expect(evaluateInTimeZone('America/Los_Angeles', './lib/dates', expression)).toBe(
		'2027-01-11T08:05:00+11:00',
	);
});

test('moving a local entry across a clock change takes the offset of its new date', () => {
	const expression = "rules.changeTimestamp('2027-03-29T08:00:00+02:00', { date: '2027-03-27' })";

	expect(evaluateInTimeZone('Europe/Stockholm', './lib/dates', expression)).toBe(
		'2027-03-27T08:00:00+01:00',
	);
});
