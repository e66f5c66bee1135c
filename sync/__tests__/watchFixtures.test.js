import { getWatchDisplay } from '@/dev/watch/watchDisplay';
import { formatCountdown } from '@/lib/schedule';
import { createPhone, STATE_NAMES, STATE_TIME } from '@/test/fixtures/watch/phone';
import scenarios from '@/test/fixtures/watch/scenarios.json';

// test/swift/ asserts the same fixtures, which keeps the Swift and JavaScript rules equal.

const readStateFixture = (stateName) => require(`@/test/fixtures/watch/states/${stateName}.json`);

function summarizeDisplay(state, queue) {
	const display = getWatchDisplay({ state, queue, now: new Date() });
	const { status, schedule, daysLeft, nearbyShot, currentPill, timerState, intakes } = display;
	return {
		status,
		countdown: schedule && formatCountdown(daysLeft),
		nextShotDate: schedule?.nextShotDate,
		suggestedSite: schedule?.sites[0].site,
		questionDate: schedule?.question?.yesDate ?? 'none',
		nearbyShotSite: nearbyShot?.site ?? 'none',
		pillId: currentPill?.id ?? 'none',
		timerState,
		waterTotal: String(intakes.find(({ kind }) => kind === 'water').total),
	};
}

beforeEach(() => jest.useFakeTimers({ now: new Date(STATE_TIME) }));
afterEach(() => jest.useRealTimers());

test.each(STATE_NAMES)('the phone sends the %s state fixture', async (stateName) => {
	const phone = await createPhone(stateName);

	await phone.watchSync.run();

	expect(phone.watchBridge.sentState).toEqual(readStateFixture(stateName));
});

describe.each(scenarios)('$name', ({ state, changes, now, expected }) => {
	test('while the changes are queued', () => {
		jest.setSystemTime(new Date(now));

		expect(summarizeDisplay(readStateFixture(state), changes)).toMatchObject(expected);
	});

	test('after the phone has stored the changes', async () => {
		const phone = await createPhone(state);
		// In some time zones the wall-clock `now` precedes a change, which would be refused as future.
		const changeInstants = changes.map(({ updatedAt }) => Date.parse(updatedAt));
		jest.setSystemTime(Math.max(Date.now(), ...changeInstants));
		await phone.deliverChanges(...changes);

		jest.setSystemTime(new Date(now));
		await phone.watchSync.run();

		expect(summarizeDisplay(phone.watchBridge.sentState, [])).toMatchObject(expected);
	});
});
