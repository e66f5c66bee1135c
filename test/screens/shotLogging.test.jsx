import { fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { buildShot } from '../builders';
import {
	advanceTime,
	enterForeground,
	flushWork,
	openTab,
	pickDateTime,
	pressButton,
	renderApp,
	runAction,
	selectRadio,
	typeText,
} from '../renderApp';
import { toLocalTimestamp } from '../time';

const MONDAY_SHOT = buildShot(toLocalTimestamp('2027-01-04T08:04'), { site: 'abdomen_left' });
const SUNDAY_SHOT = buildShot(toLocalTimestamp('2027-01-10T20:05'));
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

describe('countdown', () => {
	test('advances at midnight', async () => {
		await renderApp({ entries: [MONDAY_SHOT], now: '2027-01-11T23:59' });

		await advanceTime(60_000);

		expect(screen.getByText('Overdue 1 day')).toBeOnTheScreen();
	});

	test('advances on return to the foreground', async () => {
		await renderApp({ entries: [MONDAY_SHOT] });

		await enterForeground('2027-01-10T07:00');

		expect(screen.getByText('1 day')).toBeOnTheScreen();
	});
});

describe('off-schedule question', () => {
	const options = { entries: [SUNDAY_SHOT], now: '2027-01-10T20:10' };
	const answeredOptions = {
		...options,
		entries: [{ ...SUNDAY_SHOT, scheduledDate: '2027-01-11' }],
	};

	test.each([
		['Yes', '2027-01-11', '8 days'],
		['No', '2027-01-04', '1 day'],
	])('"%s" stores %s and shows %s', async (answer, scheduledDate, countdown) => {
		const app = await renderApp(options);

		await pressButton(answer);

		expect(await app.readEntries()).toMatchObject([{ scheduledDate }]);
		expect(screen.getByText(countdown)).toBeOnTheScreen();
		expect(screen.queryByText(/Was this your shot/)).toBeNull();
	});

	test('changing the shot day clears the answer', async () => {
		const app = await renderApp({ ...answeredOptions, url: '/regimen' });

		await selectRadio('Tuesday');
		await pressButton('Save');

		expect(await app.readEntries()).toMatchObject([{ scheduledDate: null }]);
	});

	test.each([
		['Date', '2027-01-09T20:05', null],
		['Time', '2027-01-10T19:00', '2027-01-11'],
	])('editing the %s to %s leaves the answer %s', async (label, localTime, scheduledDate) => {
		const app = await renderApp({ ...answeredOptions, url: '/history' });
		await pressButton(/^Left abdomen, Shot/);

		await pickDateTime(label, localTime);
		await pressButton('Save');

		expect(await app.readEntries()).toMatchObject([{ scheduledDate }]);
	});
});

describe('suggestion', () => {
	test('follows an edited site', async () => {
		await renderApp({ entries: [MONDAY_SHOT], url: '/history' });
		await pressButton(/^Left abdomen, Shot/);

		await selectRadio(/^Right thigh/);
		await pressButton('Save');
		await openTab('Today');

		expect(getSuggestionCard()).toHaveTextContent(/Suggested siteLeft abdomen/);
	});

	test('follows a deletion', async () => {
		const app = await renderApp({ entries: [MONDAY_SHOT] });

		await runAction(() => app.entryRepository.deleteEntry(MONDAY_SHOT));

		expect(getSuggestionCard()).toHaveTextContent(/Suggested siteLeft abdomen/);
	});

	test('counts a backdated shot without making it the last one', async () => {
		await renderApp({ entries: [MONDAY_SHOT], settings: NO_CHECK_INS });
		await pressButton('Log shot');

		await pickDateTime('Date', '2026-12-28T00:00');
		await pressButton('Save');
		await flushWork();

		expect(getSuggestionCard()).toHaveTextContent(/Left thighLast shot: Mon, Jan 4 · Left abdomen/);
	});
});

describe('Body Map', () => {
	test('a region lists the shots given there', async () => {
		await renderApp({
			entries: [MONDAY_SHOT, buildShot(toLocalTimestamp('2026-12-28T08:00'), { site: 'arm_left' })],
			url: '/body-map',
		});

		await pressButton(/^Left abdomen, last used Jan 4, last shot/);

		expect(screen.getByText('Monday, Jan 4')).toBeOnTheScreen();
		expect(screen.queryByText('Monday, Dec 28')).toBeNull();
	});

	test('the left thigh is on the left of the screen', async () => {
		await renderApp({ url: '/body-map' });

		const getLeft = (site) =>
			screen.getByTestId(`region-${site}`, { includeHiddenElements: true }).props.style.left;

		expect(getLeft('thigh_left')).toBeLessThan(getLeft('thigh_right'));
	});
});
