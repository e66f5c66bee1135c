import { fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { buildShot } from '../builders';
import { pickDateTime, pressButton, renderApp, runAction, typeText } from '../renderApp';
import { toLocalTimestamp } from '../time';

const MONDAY_SHOT = buildShot(toLocalTimestamp('2027-01-04T08:04'), { site: 'abdomen_left' });
const NO_CHECK_INS = { checkInsEnabled: false };

const getSuggestionCard = () => screen.getByRole('button', { name: /Suggested site/ });

describe('Log shot sheet', () => {
	test('stores the edited date, time and notes', async () => {
		const app = await renderApp({ url: '/log-shot' });

		await pickDateTime('Date', '2027-01-06T00:00');
		await pickDateTime('Time', '2027-01-08T21:15');
		await typeText('Notes', ' New pen ');
		await pressButton('Save');

		expect(await app.readEntries()).toMatchObject([
			{ takenAt: toLocalTimestamp('2027-01-06T21:15'), notes: 'New pen' },
		]);
	});

	test('a region of the figure selects its site', async () => {
		await renderApp({ url: '/log-shot' });

		await runAction(() =>
			fireEvent.press(screen.getByTestId('region-thigh_right', { includeHiddenElements: true })),
		);

		expect(screen.getByRole('radio', { name: /^Right thigh/ })).toBeChecked();
	});

	test('a future time shows an error and is not saved', async () => {
		const app = await renderApp({ url: '/log-shot' });

		await pickDateTime('Time', '2027-01-08T09:36');
		await pressButton('Save');

		expect(screen.getByRole('alert')).toHaveTextContent(/in the future/);
		expect(await app.readEntries()).toEqual([]);
	});

	test('an over-long note shows an error and is not saved', async () => {
		const app = await renderApp({ url: '/log-shot' });

		await typeText('Notes', 'a'.repeat(201));
		await pressButton('Save');

		expect(screen.getByRole('alert')).toHaveTextContent(/200 characters or fewer/);
		expect(await app.readEntries()).toEqual([]);
	});

	test('two fast taps on Save store one shot', async () => {
		const app = await renderApp({ url: '/log-shot' });
		const saveButton = screen.getByRole('button', { name: 'Save' });

		await runAction(() => [1, 2].forEach(() => fireEvent.press(saveButton)));

		expect(await app.readEntries()).toHaveLength(1);
		expect(notificationAsync).toHaveBeenCalledTimes(1);
	});

	test('a failed write keeps the input, and a retry saves it once', async () => {
		const app = await renderApp({ url: '/log-shot' });
		await typeText('Notes', 'New pen');
		jest.spyOn(app.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

		await pressButton('Save');
		expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
		await pressButton('Save');

		expect(await app.readEntries()).toMatchObject([{ notes: 'New pen' }]);
	});

	test.each([
		['Keep editing', '/log-shot'],
		['Discard', '/'],
	])(
		'closing with a typed note asks first, and "%s" leads to %s',
		async (answer, expectedPathname) => {
			const app = await renderApp();
			await pressButton('Log shot');
			await typeText('Notes', 'New pen');

			await pressButton('Close');
			await pressButton(answer);

			expect(app.getPathname()).toBe(expectedPathname);
		},
	);

	test('with check-ins off, Save returns to Today with Undo', async () => {
		const app = await renderApp({ settings: NO_CHECK_INS });
		await pressButton('Log shot');
		await pressButton('Save');

		await pressButton('Undo');

		expect([app.getPathname(), await app.readEntries()]).toEqual(['/', []]);
	});

	test('a shot is still there after a restart', async () => {
		const app = await renderApp({ url: '/log-shot' });
		await pressButton('Save');

		await app.relaunch();

		expect(getSuggestionCard()).toHaveTextContent(/Last shot: Today · Left abdomen/);
	});
});

describe('a second shot within 24 hours', () => {
	const options = { entries: [MONDAY_SHOT], now: '2027-01-04T19:00', url: '/log-shot' };

	test('names the earlier time and site', async () => {
		await renderApp(options);

		await pressButton('Save');

		expect(
			screen.getByText(/You logged a shot today at 8:04\sAM, in your left abdomen\./),
		).toBeOnTheScreen();
	});

	test.each([
		['Log another shot', 2],
		['Cancel', 1],
	])('"%s" leaves %i shots', async (answer, shotCount) => {
		const app = await renderApp(options);
		await pressButton('Save');

		await pressButton(answer);

		expect(await app.readEntries()).toHaveLength(shotCount);
	});
});
