import { screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';

import { DAILY_REGIMEN, FREE_ENTITLEMENT, LIFETIME_ENTITLEMENT } from '../builders';
import { advanceTime, pressButton, renderApp } from '../renderApp';

test('Acceptance check 5: Log pill starts a 30:00 Live Activity and alerts with the app closed', async () => {
	const app = await renderApp({ regimen: DAILY_REGIMEN });

	await pressButton('Log pill');

	const { timer } = app.liveTimer.state.get();
	expect(screen.getByText('30:00')).toBeOnTheScreen();
	expect(Date.parse(timer.endsAt) - Date.parse(timer.startsAt)).toBe(30 * millisecondsInMinute);

	app.close();
	await advanceTime(29 * millisecondsInMinute);
	expect((await app.notifier.readState()).delivered).toEqual([]);
	await advanceTime(millisecondsInMinute);
	expect((await app.notifier.readState()).delivered).toMatchObject([{ title: 'Wait time over' }]);
});

test('Acceptance check 6: Log shot opens the paywall for a free user and saves nothing', async () => {
	const app = await renderApp({ entitlement: FREE_ENTITLEMENT });

	await pressButton('Log shot');

	expect(screen.getByRole('button', { name: 'Start 7-day free trial' })).toBeOnTheScreen();
	expect(await app.readEntries()).toEqual([]);
});

test('Acceptance check 7: Pro features work after a relaunch in airplane mode', async () => {
	const entitlement = {
		...LIFETIME_ENTITLEMENT,
		productId: 'yearly',
		expiresAt: '2027-06-01T00:00:00Z',
	};
	const onlineApp = await renderApp({ entitlement });
	await onlineApp.billing.state.update({ connection: 'unreachable' });

	const app = await onlineApp.relaunch();
	await pressButton('Log shot');
	await pressButton('Save');

	expect(await app.readEntries('shot')).toHaveLength(1);
});
