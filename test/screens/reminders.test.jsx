import { screen } from '@testing-library/react-native';

import { buildPill, buildShot, DAILY_REGIMEN, LIFETIME_ENTITLEMENT } from '../builders';
import {
	advanceTime,
	enterForeground,
	flushWork,
	pickDateTime,
	pressButton,
	renderApp,
	runAction,
	selectRadio,
	toggleSwitch,
} from '../renderApp';
import { toLocalTimestamp } from '../time';

const MONDAY_SHOT = buildShot(toLocalTimestamp('2027-01-04T08:00'));
const SHOT_DAY = '2027-01-11T08:01';
const REMINDER_ID = `shot-reminder:${new Date('2027-01-11T08:00').toISOString()}`;

async function getFirstFireTime(app) {
	const fireTimes = (await app.notifier.readState()).scheduled.map(({ fireAt }) => fireAt).sort();
	return new Date(fireTimes[0]);
}

const pressLogIt = (app, id = REMINDER_ID) => runAction(() => app.notifier.respond(id, 'log'));

describe('rescheduling', () => {
	test('follows a saved shot', async () => {
		const app = await renderApp({ now: '2027-01-11T07:00', url: '/log-shot' });

		await pressButton('Save');

		expect(await getFirstFireTime(app)).toEqual(new Date('2027-01-17T20:00'));
	});

	test('follows a deleted shot and its Undo', async () => {
		const entries = [
			MONDAY_SHOT,
			buildShot(toLocalTimestamp('2027-01-11T06:00'), { site: 'arm_left' }),
		];
		const app = await renderApp({ entries, now: '2027-01-11T07:00', url: '/history' });

		await pressButton(/^Left upper arm/);
		await pressButton('Delete entry');
		expect(await getFirstFireTime(app)).toEqual(new Date('2027-01-11T08:00'));
		await pressButton('Undo');

		expect(await getFirstFireTime(app)).toEqual(new Date('2027-01-17T20:00'));
	});

	test('follows a changed reminder time, which Settings shows', async () => {
		const app = await renderApp({ url: '/settings' });

		await pickDateTime('Evening before', '2027-01-08T21:30');

		expect(await getFirstFireTime(app)).toEqual(new Date('2027-01-10T21:30'));
		expect(screen.getByText(/Next reminder: Sunday, Jan 10 at 9:30\sPM/)).toBeOnTheScreen();
	});

	test('tops the reminders up on return to the foreground', async () => {
		const app = await renderApp();

		await enterForeground('2027-02-10T12:00');

		expect(await app.notifier.getScheduledIds()).toHaveLength(16);
	});

	test('removes shot reminders when the regimen becomes a daily pill', async () => {
		const app = await renderApp({ url: '/regimen' });

		await selectRadio('Daily pill');
		await pressButton('Save');

		expect(await app.notifier.getScheduledIds()).toEqual([]);
	});

	test('keeps the pill timer’s notification', async () => {
		const entries = [buildPill(toLocalTimestamp('2027-01-08T09:20'))];
		const app = await renderApp({ regimen: DAILY_REGIMEN, entries, url: '/settings' });

		await toggleSwitch('Daily reminder', true);

		expect(await app.notifier.getScheduledIds()).toContainEqual(
			expect.stringMatching(/^pill-timer:/),
		);
	});
});

test('logging a shot dismisses delivered reminders', async () => {
	const app = await renderApp();
	await enterForeground(SHOT_DAY);
	expect(await app.notifier.getDeliveredIds()).toHaveLength(2);

	await pressButton('Log shot');
	await pressButton('Save');

	expect(await app.notifier.getDeliveredIds()).toEqual([]);
});

describe('permission', () => {
	test('when denied, nothing is scheduled and Settings shows the banner', async () => {
		const app = await renderApp({ permission: 'denied', url: '/settings' });

		expect(await app.notifier.getScheduledIds()).toEqual([]);
		expect(screen.getByText('Turn them on in system settings')).toBeOnTheScreen();
	});

	test('granted in system settings, it removes the banner and schedules reminders on return', async () => {
		const app = await renderApp({ permission: 'denied', url: '/settings' });

		await app.notifier.state.update({ permission: 'granted' });
		await enterForeground();

		expect(screen.queryByText('Notifications off')).toBeNull();
		expect(await app.notifier.getScheduledIds()).toHaveLength(16);
	});

	test('a user who skipped the request grants it from the banner', async () => {
		const app = await renderApp({ permission: 'undetermined', url: '/settings' });

		await pressButton(/Notifications off/);

		expect(await app.notifier.getScheduledIds()).toHaveLength(16);
	});
});

describe('"Log it"', () => {
	test('saves the suggested site and offers Undo', async () => {
		const app = await renderApp({ entries: [MONDAY_SHOT], now: SHOT_DAY, url: '/settings' });

		await pressLogIt(app);
		expect(screen.getByText('Shot logged · Right abdomen')).toBeOnTheScreen();
		await pressButton('Undo');

		expect(await app.readEntries()).toEqual([MONDAY_SHOT]);
	});

	test('works when it brings the app from the background', async () => {
		const app = await renderApp();

		await enterForeground(SHOT_DAY);
		await pressLogIt(app);

		expect(screen.getByText('7 days')).toBeOnTheScreen();
	});

	test('delivered twice on a cold start, saves one shot without a dialog', async () => {
		const app = await renderApp({
			now: SHOT_DAY,
			async prepareServices({ notifier }) {
				await notifier.respond(REMINDER_ID, 'log');
				await notifier.respond(REMINDER_ID, 'log');
			},
		});

		expect(await app.readEntries()).toMatchObject([{ site: 'abdomen_left' }]);
		expect(screen.queryByText('Log another shot?')).toBeNull();
	});

	test('on a cold start, waits for a renewal that the cache does not have yet', async () => {
		const subscription = {
			productId: 'monthly',
			inTrial: false,
			expiresAt: '2027-01-05T12:00:00Z',
		};
		const app = await renderApp({
			now: SHOT_DAY,
			entitlement: { ...LIFETIME_ENTITLEMENT, ...subscription },
			billingState: {
				connection: 'slow',
				purchase: { ...subscription, expiresAt: '2027-02-05T12:00:00Z' },
			},
			prepareServices: ({ notifier }) => notifier.respond(REMINDER_ID, 'log'),
		});

		await advanceTime(11_000);
		await flushWork();

		expect([app.getPathname(), (await app.readEntries()).length]).toEqual(['/', 1]);
	});

	test('replayed after a restart, changes nothing', async () => {
		const firstApp = await renderApp({ now: SHOT_DAY });
		await pressLogIt(firstApp);
		const expectedEntries = await firstApp.readEntries();

		const app = await firstApp.relaunch();
		await pressLogIt(app);

		expect(await app.readEntries()).toEqual(expectedEntries);
		expect(screen.queryByText('Log another shot?')).toBeNull();
	});

	test('within 24 hours of a shot, asks first', async () => {
		const app = await renderApp({
			entries: [buildShot(toLocalTimestamp('2027-01-11T06:00'))],
			now: SHOT_DAY,
		});

		await pressLogIt(app);

		expect(screen.getByText('Log another shot?')).toBeOnTheScreen();
		expect(await app.readEntries()).toHaveLength(1);
	});
});

test.each(['/settings', '/trends', '/regimen'])(
	'a tap on the notification itself opens Today from %s',
	async (url) => {
		const app = await renderApp({ now: SHOT_DAY, url });

		await runAction(() => app.notifier.respond(REMINDER_ID));

		expect([app.getPathname(), await app.readEntries()]).toEqual(['/', []]);
	},
);

describe('daily pill reminder', () => {
	const options = { regimen: DAILY_REGIMEN, settings: { pillReminder: '10:00' } };

	test('"Log it" starts the timer', async () => {
		const app = await renderApp(options);

		await pressLogIt(app, (await app.notifier.getScheduledIds())[0]);

		expect(screen.getByText('30:00')).toBeOnTheScreen();
	});

	test('"Log it" asks first if a pill is already logged', async () => {
		const app = await renderApp({
			...options,
			entries: [buildPill(toLocalTimestamp('2027-01-08T07:02'))],
		});

		await pressLogIt(app, 'pill-reminder:delivered');

		expect(screen.getByText('Log another pill?')).toBeOnTheScreen();
	});

	test('is cancelled for the day once the pill is logged', async () => {
		const app = await renderApp(options);
		const [todayReminderId] = await app.notifier.getScheduledIds();

		await pressButton('Log pill');

		expect(await app.notifier.getScheduledIds()).not.toContain(todayReminderId);
	});
});
