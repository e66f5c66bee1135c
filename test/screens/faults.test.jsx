import { screen } from '@testing-library/react-native';

import * as QuickLogSectionModule from '@/components/today/QuickLogSection';
import { SERVICE_TIMEOUT_MILLISECONDS } from '@/lib/async';

import { buildIntake, buildShot, DAILY_REGIMEN, FREE_ENTITLEMENT } from '../builders';
import { advanceTime, flushWork, openTab, pressButton, renderApp, typeText } from '../renderApp';
import { toLocalTimestamp } from '../time';

const DECEMBER_SHOT = buildShot(toLocalTimestamp('2026-12-28T08:00'));
const WATER = buildIntake('water', toLocalTimestamp('2027-01-08T08:00'), 500);
const CORRUPT_TEXT = '[{"id":';

const FAULTS = {
	throws: () => Promise.reject(new Error('Injected service fault')),
	'never answers': () => new Promise(() => {}),
};

// [service, its asynchronous methods, what Settings says].
const SERVICES = [
	[
		'notifier',
		['getPermission', 'schedule', 'getScheduledIds'],
		'Couldn’t schedule your reminders',
	],
	['liveTimer', ['startTimer', 'endTimer'], 'Couldn’t update the timer’s alert'],
	['healthStore', ['getAccess', 'write', 'read'], 'Couldn’t sync with your health store'],
	['widgetPublisher', ['publishTimeline'], 'Couldn’t update your widgets'],
	['watchBridge', ['getPendingChanges', 'sendState'], 'Couldn’t sync with your watch'],
];

async function passServiceTimeouts() {
	await advanceTime(2 * SERVICE_TIMEOUT_MILLISECONDS + 100);
	await flushWork();
}

describe.each(Object.keys(FAULTS))('a service that %s', (faultName) => {
	const breakService = (serviceName, methodNames) => (services) =>
		methodNames.forEach((name) =>
			jest.spyOn(services[serviceName], name).mockImplementation(FAULTS[faultName]),
		);

	test.each(SERVICES)(
		'%s does not block logging, and Settings names the failure',
		async (name, methodNames, message) => {
			const app = await renderApp({
				regimen: DAILY_REGIMEN,
				settings: { healthLinked: true },
				prepareServices: breakService(name, methodNames),
			});

			await pressButton('Log pill');
			await pressButton(/^Log 250 ml water/);
			expect(await app.readEntries()).toHaveLength(2);
			await openTab('Settings');
			await passServiceTimeouts();

			expect(screen.getByText(message)).toBeOnTheScreen();
		},
	);

	test('billing leaves the paywall with Retry', async () => {
		await renderApp({
			entitlement: FREE_ENTITLEMENT,
			url: '/paywall',
			prepareServices: breakService('billing', ['getProducts', 'getEntitlement']),
		});

		await passServiceTimeouts();

		expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
	});

	test('fileTransfer does not prevent Delete all, and the user is told', async () => {
		const app = await renderApp({
			entries: [WATER],
			url: '/settings',
			prepareServices: breakService('fileTransfer', ['deleteTransferredFiles']),
		});
		await pressButton('Delete all data');
		await typeText('Type DELETE to confirm', 'DELETE');

		await pressButton('Delete all data');
		await advanceTime(faultName === 'throws' ? 0 : SERVICE_TIMEOUT_MILLISECONDS);
		await flushWork();

		expect(await app.readEntries()).toEqual([]);
		expect(screen.getByText(/some exported files or notifications may remain/)).toBeOnTheScreen();
	});
});

test('a sync failure notice retries when tapped, and then disappears', async () => {
	const app = await renderApp({
		prepareServices: ({ notifier }) =>
			void jest.spyOn(notifier, 'schedule').mockImplementation(FAULTS.throws),
	});
	app.notifier.schedule.mockRestore();

	await pressButton(/Couldn’t schedule your reminders/);

	expect(screen.queryByText('Couldn’t schedule your reminders')).toBeNull();
	expect(await app.notifier.getScheduledIds()).toHaveLength(16);
});

describe('a corrupt partition', () => {
	test('that could hold the last shot hides the countdown and says why', async () => {
		await renderApp({
			entries: [DECEMBER_SHOT],
			rawValues: { 'entries:shot:2027-01': CORRUPT_TEXT },
		});

		expect(screen.queryByText(/Overdue/)).toBeNull();
		expect(screen.getByText(/shots for January 2027/)).toBeOnTheScreen();
	});

	test('accepts a new shot, which brings the countdown back', async () => {
		await renderApp({
			rawValues: { 'entries:shot:2027-01': CORRUPT_TEXT },
			settings: { checkInsEnabled: false },
		});

		await pressButton('Log shot');
		await pressButton('Save');

		expect(screen.getByText('3 days')).toBeOnTheScreen();
	});

	test('is not shown as a total of zero', async () => {
		await renderApp({ rawValues: { 'entries:protein:2027-01': CORRUPT_TEXT } });

		expect(
			screen.getByRole('button', { name: 'Log 10 g protein, Couldn’t load' }),
		).toBeOnTheScreen();
	});

	test('leaves the rest of History readable', async () => {
		await renderApp({
			entries: [WATER],
			rawValues: { 'entries:protein:2027-01': CORRUPT_TEXT },
			url: '/history',
		});

		expect(screen.getByText('500 ml')).toBeOnTheScreen();
		expect(screen.getByText(/protein for January 2027/)).toBeOnTheScreen();
	});
});

describe('at launch', () => {
	test('unreadable storage shows an error, not onboarding, and Try again recovers', async () => {
		const app = await renderApp({
			prepareServices: ({ keyValueStore }) =>
				void jest.spyOn(keyValueStore, 'multiGet').mockImplementation(FAULTS.throws),
		});
		expect(screen.getByText('Couldn’t open your log')).toBeOnTheScreen();
		app.keyValueStore.multiGet.mockRestore();

		await pressButton('Try again');

		expect(screen.getByText('3 days')).toBeOnTheScreen();
		expect(await app.notifier.getScheduledIds()).toHaveLength(16);
	});

	test('a corrupt regimen can be set up again without losing entries', async () => {
		const app = await renderApp({ entries: [WATER], rawValues: { regimen: CORRUPT_TEXT } });

		await pressButton('Set up again');

		expect(screen.getByRole('button', { name: 'I understand and accept' })).toBeOnTheScreen();
		expect(await app.readEntries()).toEqual([WATER]);
	});

	test('data from a newer version asks for an update', async () => {
		await renderApp({ rawValues: { schemaVersion: '2' } });

		expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
	});

	test('a render error offers Try again, which recovers', async () => {
		const sectionSpy = jest.spyOn(QuickLogSectionModule, 'default').mockImplementation(() => {
			throw new Error('Injected render error');
		});
		// React reports the caught error through console.error.
		console.error.mockImplementationOnce(() => {});
		await renderApp();
		console.error.mockClear();
		sectionSpy.mockRestore();

		await pressButton('Try again');

		expect(screen.getByText('Quick log')).toBeOnTheScreen();
	});

	test('an unknown link offers a way to Today', async () => {
		const app = await renderApp({ url: '/no-such-screen' });

		await pressButton('Go to Today');

		expect(app.getPathname()).toBe('/');
	});
});
