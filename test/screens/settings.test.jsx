import { screen } from '@testing-library/react-native';

import { buildShot } from '../builders';
import { openTab, pressButton, renderApp, selectRadio, typeText } from '../renderApp';
import { toLocalTimestamp } from '../time';

const SHOT = buildShot(toLocalTimestamp('2027-01-04T08:00'));

const renderSettings = (options) => renderApp({ url: '/settings', ...options });

describe('onboarding', () => {
	test('a link past the disclaimer shows the disclaimer', async () => {
		await renderApp({ regimen: null, url: '/onboarding/details' });

		expect(screen.getByRole('button', { name: 'I understand and accept' })).toBeOnTheScreen();
	});

	test('details cannot be skipped', async () => {
		const app = await renderApp({ regimen: null });
		await pressButton('I understand and accept');
		await pressButton('Continue');

		await pressButton('Continue');

		expect(app.getPathname()).toBe('/onboarding/details');
		expect(screen.getAllByRole('alert')).toHaveLength(2);
	});

	test('turning on notifications schedules the reminders', async () => {
		const app = await renderApp({ regimen: null, permission: 'undetermined' });
		await pressButton('I understand and accept');
		await pressButton('Continue');
		await typeText('Medication name', 'Wegovy');
		await selectRadio('Monday');
		await pressButton('Continue');

		await pressButton('Turn on notifications');

		expect(await app.notifier.getScheduledIds()).toHaveLength(16);
	});

	test('the privacy page opens before onboarding', async () => {
		await renderApp({ regimen: null, url: '/legal/privacy' });

		expect(screen.getByText('We collect nothing')).toBeOnTheScreen();
	});
});

describe('regimen editor', () => {
	test('previews the next shot date', async () => {
		await renderApp({ entries: [SHOT], url: '/regimen' });

		await selectRadio('Sunday');

		expect(screen.getByText('Next shot: Sunday, Jan 10 · 2 days')).toBeOnTheScreen();
	});

	test('changing the type keeps the entries and hides the shot controls', async () => {
		const app = await renderSettings({ entries: [SHOT] });
		await pressButton(/Wegovy/);

		await selectRadio('Daily pill');
		await pressButton('Save');
		expect(screen.queryByText('Evening before')).toBeNull();
		await openTab('Today');

		expect(screen.queryByText('Log shot')).toBeNull();
		expect(await app.readEntries()).toEqual([SHOT]);
	});
});

describe('health link', () => {
	test('a denial leaves it off without an error', async () => {
		await renderSettings({
			prepareServices: ({ healthStore }) => healthStore.setConditions({ isAccessDenied: true }),
		});

		await pressButton(/Health link/);

		expect(screen.getByText('Connect')).toBeOnTheScreen();
		expect(screen.queryByText(/Couldn’t/)).toBeNull();
	});

	test('Disconnect turns it off', async () => {
		const app = await renderSettings({ settings: { healthLinked: true } });

		await pressButton(/Disconnect/);

		expect(await app.settingsRepository.read()).toMatchObject({ healthLinked: false });
	});
});
