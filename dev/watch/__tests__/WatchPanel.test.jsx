import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { ThemeProvider } from '@/context/ThemeProvider';
import WatchPanel from '@/dev/watch/WatchPanel';
import { createWatchBridgeFake } from '@/dev/watchBridge.fake';
import dailyState from '@/test/fixtures/watch/states/daily.json';
import weeklyState from '@/test/fixtures/watch/states/weekly.json';
import { createKeyValueStoreFake } from '@/test/keyValueStore.fake';

async function renderPanel(state, now) {
	jest.useFakeTimers({ now: new Date(now) });
	const watchBridge = createWatchBridgeFake(createKeyValueStoreFake());
	await watchBridge.sendState(state);
	render(
		<ThemeProvider themeName="morning_water">
			<WatchPanel watchBridge={watchBridge} />
		</ThemeProvider>,
	);
	await act(async () => fireEvent(screen.getByLabelText('Phone in range'), 'valueChange', false));
}

async function pressButtons(...titles) {
	for (const title of titles) {
		await act(async () => fireEvent.press(screen.getByLabelText(`Watch: ${title}`)));
	}
}

afterEach(() => jest.useRealTimers());

test('a shot logged out of range moves the countdown', async () => {
	await renderPanel(weeklyState, '2027-01-11T08:00:00');
	await pressButtons('Log shot', 'Right abdomen', 'Save');
	expect(screen.getByLabelText('Watch countdown: 7 days')).toBeTruthy();
	expect(screen.getByText('1 waiting for phone')).toBeTruthy();
});

test('a second shot within 24 hours asks first', async () => {
	await renderPanel(weeklyState, '2027-01-11T08:00:00');
	await pressButtons('Log shot', 'Right abdomen', 'Save', 'Log shot', 'Right thigh', 'Save');
	expect(screen.getByText('Log another shot?')).toBeTruthy();
	expect(screen.getByText('1 waiting for phone')).toBeTruthy();
});

test('an early shot asks which shot day it was for', async () => {
	await renderPanel(weeklyState, '2027-01-10T20:05:00');
	await pressButtons('Log shot', 'Right abdomen', 'Save');
	expect(screen.getByText('Was this your shot for Monday, Jan 11?')).toBeTruthy();
	await pressButtons('Yes');
	expect(screen.getByLabelText('Watch countdown: 8 days')).toBeTruthy();
});

test('replacing the timer restarts it', async () => {
	await renderPanel(dailyState, '2027-01-08T12:08:24Z');
	expect(screen.getByText('21:36')).toBeTruthy();
	await pressButtons('Log pill', 'Replace');
	expect(screen.getByText('30:00')).toBeTruthy();
});

test('water adds to the total', async () => {
	await renderPanel(weeklyState, '2027-01-08T12:00:00');
	await pressButtons('+250 ml water');
	expect(screen.getByText('750 ml today')).toBeTruthy();
});

test('a free user sees the locked state and no log button', async () => {
	await renderPanel({ ...weeklyState, isPro: false }, '2027-01-08T12:00:00');
	expect(screen.getByText('Needs Pro')).toBeTruthy();
	expect(screen.queryAllByRole('button')).toEqual([]);
});
