import { fireEvent, screen } from '@testing-library/react-native';

import { buildSampleEntries, SAMPLE_SIZES } from '@/dev/sampleData';

import { buildIntake, buildShot, buildSideEffect } from '../builders';
import {
	FRIDAY_MORNING,
	openTab,
	pickDateTime,
	pressButton,
	renderApp,
	runAction,
	selectRadio,
} from '../renderApp';
import { toLocalTimestamp } from '../time';

const ENTRIES = [
	buildShot(toLocalTimestamp('2026-10-05T08:00')),
	buildSideEffect(toLocalTimestamp('2027-01-05T18:00')),
	buildIntake('water', toLocalTimestamp('2027-01-08T08:00'), 250),
];

const renderHistory = (options) => renderApp({ entries: ENTRIES, url: '/history', ...options });

const listRowTitles = () =>
	screen
		.getAllByRole('button', { name: /, \d+:\d\d\s[AP]M$/ })
		.map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).split(',')[0]);

const performRowAction = (rowName, actionName) =>
	runAction(() =>
		fireEvent(screen.getByRole('button', { name: rowName }), 'accessibilityAction', {
			nativeEvent: { actionName },
		}),
	);

test('entries are listed newest first, across months without entries', async () => {
	await renderHistory();

	expect(listRowTitles()).toEqual(['250 ml', 'Nausea', 'Left abdomen']);
});

test('a filter shows one type', async () => {
	await renderHistory();

	await selectRadio('Shots');

	expect(listRowTitles()).toEqual(['Left abdomen']);
});

test('an entry logged on Today is listed on return', async () => {
	await renderHistory();
	await openTab('Today');

	await pressButton(/^Log 10 g protein/);
	await openTab('History');

	expect(listRowTitles()[0]).toBe('10 g');
});

test('the Delete accessibility action deletes, and Undo restores', async () => {
	await renderHistory();

	await performRowAction(/^Nausea/, 'delete');
	expect(listRowTitles()).toEqual(['250 ml', 'Left abdomen']);
	await pressButton('Undo');

	expect(listRowTitles()).toEqual(['250 ml', 'Nausea', 'Left abdomen']);
});

test('a side effect’s severity is editable', async () => {
	await renderHistory();
	await performRowAction(/^Nausea/, 'edit');

	await selectRadio('Moderate');
	await pressButton('Save');

	expect(screen.getByRole('button', { name: /^Nausea, Moderate/ })).toBeOnTheScreen();
});

test('an entry moved to another month is listed once, at its new position', async () => {
	await renderHistory();
	await pressButton(/^250 ml/);

	await pickDateTime('Date', '2026-11-20T00:00');
	await pressButton('Save');

	expect(listRowTitles()).toEqual(['Nausea', '250 ml', 'Left abdomen']);
});

test('an imported entry cannot be edited', async () => {
	const app = await renderHistory({ entries: [], settings: { healthLinked: true } });
	await app.healthStore.addExternalSample({ kind: 'weight', value: 82.5 });
	await app.relaunch();
	await openTab('History');

	await pressButton(/^82.5 kg, Weight · from Health/);

	expect(screen.getByText('From your health store')).toBeOnTheScreen();
	expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('with five years of entries, a month is read only when the list reaches it', async () => {
	const entries = buildSampleEntries({ ...SAMPLE_SIZES.fiveYears, now: new Date(FRIDAY_MORNING) });
	let readSpy;
	await renderHistory({
		entries,
		prepareServices: ({ keyValueStore }) => void (readSpy = jest.spyOn(keyValueStore, 'multiGet')),
	});
	const listWaterKeys = () =>
		readSpy.mock.calls.flat(2).filter((key) => key.startsWith('entries:water'));
	expect(listWaterKeys()).toEqual(['entries:water:2027-01']);

	await runAction(() => void fireEvent(screen.getByTestId('history-list'), 'endReached'));

	expect(listWaterKeys()).toEqual(['entries:water:2027-01', 'entries:water:2026-12']);
});

describe('Export CSV', () => {
	test('includes every type whatever the filter', async () => {
		const app = await renderHistory();
		await selectRadio('Shots');

		await pressButton('Export CSV');

		expect(app.fileTransfer.sharedFiles[0].content.trim().split('\r\n')).toHaveLength(4);
	});

	test('reports a failure', async () => {
		const app = await renderHistory();
		jest.spyOn(app.fileTransfer, 'shareFile').mockRejectedValue(new Error('Disk full'));

		await pressButton('Export CSV');

		expect(screen.getByText(/Couldn’t export your log/)).toBeOnTheScreen();
	});

	test('says which damaged entries the file leaves out', async () => {
		await renderHistory({ rawValues: { 'entries:protein:2026-12': '[{' } });

		await pressButton('Export CSV');

		expect(
			screen.getByText('The file leaves out damaged entries: protein for December 2026.'),
		).toBeOnTheScreen();
	});
});

describe('Trends', () => {
	const entries = [
		buildIntake('weight', toLocalTimestamp('2026-10-19T07:00'), 91.2),
		buildIntake('weight', toLocalTimestamp('2027-01-06T07:00'), 86.4),
	];

	test('opens from History with a summary for screen readers', async () => {
		await renderHistory({ entries });

		await pressButton('Trends');

		expect(
			screen.getByLabelText('Weight chart. Latest 86.4 kg. −4.8 kg since Oct 19.'),
		).toBeOnTheScreen();
	});

	test('touching a chart shows the nearest value and its date', async () => {
		await renderApp({ entries, url: '/trends' });

		await runAction(() =>
			fireEvent(screen.getByLabelText(/^Weight chart/), 'responderGrant', {
				nativeEvent: { locationX: 20 },
			}),
		);

		expect(screen.getByText('91.2 kg')).toBeOnTheScreen();
		expect(screen.getByText('Mon, Oct 19')).toBeOnTheScreen();
	});
});
