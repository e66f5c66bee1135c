import { screen } from '@testing-library/react-native';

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
} from '../renderApp';
import { toLocalTimestamp } from '../time';

const MONDAY_SHOT = buildShot(toLocalTimestamp('2027-01-04T08:04'), { site: 'abdomen_left' });
const SUNDAY_SHOT = buildShot(toLocalTimestamp('2027-01-10T20:05'));
const NO_CHECK_INS = { checkInsEnabled: false };

const getSuggestionCard = () => screen.getByRole('button', { name: /Suggested site/ });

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
