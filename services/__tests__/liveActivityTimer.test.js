import { createLiveActivity } from 'expo-widgets';
import { AppState } from 'react-native';

import { THEMES } from '@/constants/themes';
import { createKeyValueStoreFake } from '@/test/keyValueStore.fake';

import { createLiveActivityTimer } from '../liveActivityTimer';

jest.mock('expo-widgets', () => ({ createLiveActivity: jest.fn() }));
jest.mock('react-native', () => ({ AppState: {} }));
jest.mock('@/widgets/ios/PillTimerActivity', () => 'serialized layout');

const TIMER = {
	id: 'pill-1',
	startsAt: '2027-01-11T07:02:00+01:00',
	endsAt: '2027-01-11T07:32:00+01:00',
	themeName: 'morning_water',
};
const LATER_TIMES = { startsAt: '2027-01-11T07:10:00+01:00', endsAt: '2027-01-11T07:40:00+01:00' };

let activities;
let activityFactory;
let keyValueStore;
let liveTimer;

function startActivity(props, url, staleDate) {
	const activity = {
		props,
		url,
		staleDate,
		async update(newProps, newStaleDate) {
			Object.assign(activity, { props: newProps, staleDate: newStaleDate });
		},
		// Any other dismissal policy leaves the activity on the Lock Screen.
		async end(dismissalPolicy) {
			activities = activities.filter(
				(other) => other !== activity || dismissalPolicy !== 'immediate',
			);
		},
	};
	activities.push(activity);
	return activity;
}

function failNextStart(code) {
	activityFactory.start.mockImplementationOnce(() => {
		throw Object.assign(new Error(code), { code });
	});
}

beforeEach(() => {
	activities = [];
	activityFactory = { start: jest.fn(startActivity), getInstances: () => [...activities] };
	createLiveActivity.mockReturnValue(activityFactory);
	AppState.currentState = 'active';
	keyValueStore = createKeyValueStoreFake();
	liveTimer = createLiveActivityTimer(keyValueStore);
});

test('starts an activity that opens Today and becomes stale when the timer ends', async () => {
	await liveTimer.startTimer(TIMER);
	expect(activities).toMatchObject([{ url: 'weektide:///', staleDate: new Date(TIMER.endsAt) }]);
});

test('keeps the activity of the same timer, also after a restart', async () => {
	await liveTimer.startTimer(TIMER);
	await liveTimer.startTimer(TIMER);
	await createLiveActivityTimer(keyValueStore).startTimer(TIMER);
	expect(activityFactory.start).toHaveBeenCalledTimes(1);
	expect(activities).toHaveLength(1);
});

test('replaces the activity of another timer', async () => {
	await liveTimer.startTimer(TIMER);
	await liveTimer.startTimer({ ...TIMER, ...LATER_TIMES, id: 'pill-2' });
	expect(activities).toMatchObject([{ staleDate: new Date(LATER_TIMES.endsAt) }]);
});

test('updates the activity when the time and theme change', async () => {
	await liveTimer.startTimer(TIMER);
	await liveTimer.startTimer({ ...TIMER, ...LATER_TIMES, themeName: 'clay' });
	expect(activities).toMatchObject([
		{ staleDate: new Date(LATER_TIMES.endsAt), props: { gradientEnd: THEMES.clay.gradientEnd } },
	]);
});

test('ends the activity at once, also after a restart', async () => {
	await liveTimer.startTimer(TIMER);
	await createLiveActivityTimer(keyValueStore).endTimer();
	expect(activities).toEqual([]);
});

test('starts an ended timer again, as Undo does', async () => {
	await liveTimer.startTimer(TIMER);
	await liveTimer.endTimer();
	await liveTimer.startTimer(TIMER);
	expect(activities).toHaveLength(1);
});

test('does not restart an activity that the user dismissed', async () => {
	await liveTimer.startTimer(TIMER);
	activities = [];
	await liveTimer.startTimer(TIMER);
	expect(activities).toEqual([]);
});

test('defers a start from the background to the foreground', async () => {
	AppState.currentState = 'background';
	await liveTimer.startTimer(TIMER);
	expect(activities).toEqual([]);
	AppState.currentState = 'active';
	await liveTimer.startTimer(TIMER);
	expect(activities).toHaveLength(1);
});

test('resolves when Live Activities are off', async () => {
	failNextStart('ERR_LIVE_ACTIVITIES_NOT_SUPPORTED');
	await expect(liveTimer.startTimer(TIMER)).resolves.toBeUndefined();
});

test('rejects another failure, and starts on the next call', async () => {
	failNextStart('ERR_START_LIVE_ACTIVITY');
	await expect(liveTimer.startTimer(TIMER)).rejects.toThrow('ERR_START_LIVE_ACTIVITY');
	await liveTimer.startTimer(TIMER);
	expect(activities).toHaveLength(1);
});
