import { Platform } from 'react-native';

import { LOG_ACTION } from '@/constants/notifications';
import { device } from '@/test/expoNotifications.mock';
import { createKeyValueStoreFake } from '@/test/keyValueStore.fake';
import { createNotifierFake } from '@/test/notifier.fake';

import { createNotifier } from '../notifier';

jest.mock('expo-notifications', () => require('@/test/expoNotifications.mock'));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('react-native', () => ({ Platform: { OS: 'android', Version: 34 } }));

const REMINDER = {
	id: 'first',
	fireAt: '2027-01-08T10:00:00.000Z',
	title: 'Title',
	body: 'Body',
	actions: [LOG_ACTION],
};
const LATER_REMINDER = { ...REMINDER, id: 'second', fireAt: '2027-01-09T10:00:00.000Z' };

const passFirstFireTime = () => jest.setSystemTime(new Date(REMINDER.fireAt));

beforeEach(() => {
	jest.useFakeTimers({ now: new Date('2027-01-08T09:00:00Z') });
	Object.assign(Platform, { OS: 'android', Version: 34 });
	device.reset();
});

describe.each([
	['the adapter', () => ({ ...createNotifier(), respond: device.respond })],
	['the fake', () => createNotifierFake(createKeyValueStoreFake())],
])('Notifier contract: %s', (_name, createImplementation) => {
	let notifier;

	beforeEach(async () => {
		notifier = createImplementation();
		await notifier.schedule(REMINDER);
		await notifier.schedule(LATER_REMINDER);
	});

	test('permission is undetermined until it is requested', async () => {
		expect([
			await notifier.getPermission(),
			await notifier.requestPermission(),
			await notifier.getPermission(),
		]).toEqual(['undetermined', 'granted', 'granted']);
	});

	test('scheduling an id again replaces it', async () => {
		await notifier.schedule(REMINDER);

		expect((await notifier.getScheduledIds()).sort()).toEqual(['first', 'second']);
	});

	test('a past fire time is skipped', async () => {
		await notifier.schedule({ ...REMINDER, id: 'past', fireAt: '2027-01-08T08:00:00.000Z' });

		expect(await notifier.getScheduledIds()).not.toContain('past');
	});

	test('cancel removes one notification', async () => {
		await notifier.cancel('first');

		expect(await notifier.getScheduledIds()).toEqual(['second']);
	});

	test('a notification is delivered at its fire time', async () => {
		passFirstFireTime();

		expect([await notifier.getDeliveredIds(), await notifier.getScheduledIds()]).toEqual([
			['first'],
			['second'],
		]);
	});

	test('cancelAll removes scheduled and delivered notifications', async () => {
		passFirstFireTime();

		await notifier.cancelAll();

		expect([await notifier.getDeliveredIds(), await notifier.getScheduledIds()]).toEqual([[], []]);
	});

	test.each([LOG_ACTION.id, null])(
		'a response with actionId %s is reported and dismissed',
		async (actionId) => {
			const listener = jest.fn();
			notifier.onResponse(listener);
			passFirstFireTime();

			await notifier.respond('first', actionId);

			expect(listener.mock.calls).toEqual([[{ notificationId: 'first', actionId }]]);
			expect(await notifier.getDeliveredIds()).toEqual([]);
		},
	);

	test('the response that launched the app is reported to the first listener only', async () => {
		const listeners = [jest.fn(), jest.fn()];
		await notifier.respond('first', LOG_ACTION.id);

		listeners.forEach((listener) => notifier.onResponse(listener));

		expect(listeners.map((listener) => listener.mock.calls.length)).toEqual([1, 0]);
	});
});

describe('the adapter', () => {
	test('creates the Android channel before it requests permission', async () => {
		await createNotifier().requestPermission();

		const callNames = device.calls.map(([name]) => name);
		expect(callNames.slice(0, callNames.indexOf('requestPermissionsAsync'))).toContain(
			'setNotificationChannelAsync',
		);
	});

	test('gives a reminder a Log it action that opens the app', async () => {
		await createNotifier().schedule(REMINDER);

		expect(device.calls).toContainEqual([
			'setNotificationCategoryAsync',
			device.requests.get('first').content.categoryIdentifier,
			[{ identifier: 'log', buttonTitle: 'Log it', options: { opensAppToForeground: true } }],
		]);
	});

	test('skips a fire time under 2 seconds ahead', async () => {
		await createNotifier().schedule({ ...REMINDER, fireAt: '2027-01-08T09:00:01.000Z' });

		expect(device.requests.size).toBe(0);
	});

	test('reports a permission that cannot be requested again as denied', async () => {
		device.permission = { granted: false, canAskAgain: false };

		expect(await createNotifier().getPermission()).toBe('denied');
	});

	test.each([
		['android', 31, true],
		['android', 30, false],
		['ios', '18.0', false],
	])('on %s %s has an exact alarm setting: %s', (OS, Version, expected) => {
		Object.assign(Platform, { OS, Version });

		expect(createNotifier().openExactAlarmSettings !== null).toBe(expected);
	});
});
