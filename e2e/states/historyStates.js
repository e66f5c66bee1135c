import { buildIntake, DAILY_REGIMEN } from '@/test/builders';

import { breakStorage, openTab, pressButton, selectRadio, swipeRow } from '../app';
import { createSampleSeed, LAPSED_SEED, LONG_TEXT_SEED, SHOTS, WEEKLY_SEED } from './seeds';

const QUARTER_SEED = createSampleSeed(91);
const YEAR_SEED = createSampleSeed(365);

const createHistoryState = (seed, text, act) => ({ seed, path: '/history', text, act });
const createTrendsState = (seed, text, act) => ({ seed, path: '/trends', text, act });

const swipeProteinRow = (page) => swipeRow(page, /^60 g, Protein/);

// Today does not read this entry's month, so the read can still be made to fail.
const OLD_ENTRY = buildIntake('protein', '2026-06-01T08:00:00Z', 30);

async function openHistoryWithUnreadableEntry(page, faultOptions) {
	await breakStorage(page, {
		method: 'get',
		keyPrefix: 'entries:protein:2026-06',
		...faultOptions,
	});
	await openTab(page, 'History');
}

export const HISTORY_STATES = {
	'history-list': createHistoryState(WEEKLY_SEED, 'Water · from watch'),
	'history-long-note': createHistoryState(LONG_TEXT_SEED, /Stung a little/),
	'history-empty': createHistoryState({}, 'No entries yet. Log your first one from Today.'),
	'history-empty-filter': createHistoryState(
		{ entries: SHOTS },
		'No protein entries yet.',
		(page) => selectRadio(page, 'Protein'),
	),
	'history-swiped': createHistoryState(WEEKLY_SEED, 'Delete', swipeProteinRow),
	'history-undo': createHistoryState(WEEKLY_SEED, 'Entry deleted', async (page) => {
		await swipeProteinRow(page);
		await pressButton(page, 'Delete');
	}),
	'history-loading-more': {
		seed: { entries: [OLD_ENTRY, buildIntake('water', '2027-01-08T09:12:00Z', 250)] },
		async act(page) {
			await openHistoryWithUnreadableEntry(page, { shouldHang: true });
			await page.getByLabel('Loading entries').waitFor();
		},
		text: '250 ml water',
	},
	'history-load-failed': {
		seed: { entries: [OLD_ENTRY] },
		act: openHistoryWithUnreadableEntry,
		text: 'Couldn’t load your history',
	},
	'history-damaged': createHistoryState(
		{ ...WEEKLY_SEED, rawValues: { 'entries:water:2027-01': '[{"id":' } },
		/water for January 2027/,
	),
	'history-exporting': {
		seed: { entries: [OLD_ENTRY, ...QUARTER_SEED.entries] },
		async act(page) {
			await openHistoryWithUnreadableEntry(page, { shouldHang: true });
			await page
				.getByRole('button', { name: /, Water, / })
				.first()
				.waitFor();
			await pressButton(page, 'Export CSV');
		},
		text: 'Preparing your CSV',
	},
	'history-export-failed': createHistoryState(WEEKLY_SEED, /^Couldn’t export/, async (page) => {
		await page.evaluate(() => delete URL.createObjectURL);
		await pressButton(page, 'Export CSV');
	}),
	'history-locked': createHistoryState(LAPSED_SEED, 'History is part of Pro'),

	'trends-quarter': createTrendsState(QUARTER_SEED, 'By days after a shot'),
	'trends-month': createTrendsState(QUARTER_SEED, /since Dec 10$/, (page) =>
		selectRadio(page, 'Month'),
	),
	'trends-year': createTrendsState(YEAR_SEED, /since Feb 1, 2026$/, (page) =>
		selectRadio(page, 'Year'),
	),
	'trends-daily': createTrendsState(createSampleSeed(91, DAILY_REGIMEN), 'By week'),
	'trends-touched': createTrendsState(QUARTER_SEED, /^1 day after · \d+ logged$/, async (page) => {
		await page.getByRole('img', { name: /^Weight chart/ }).click({ position: { x: 100, y: 40 } });
		await page
			.getByRole('img', { name: /^Side effects chart/ })
			.click({ position: { x: 60, y: 40 } });
	}),
	'trends-one-point': createTrendsState(
		{ entries: [buildIntake('weight', '2027-01-06T07:05:00Z', 86.4)] },
		'Logged Jan 6',
	),
	'trends-empty': createTrendsState({}, 'Nothing to chart yet'),
	'trends-locked': createTrendsState(LAPSED_SEED, 'Trends is part of Pro'),
};
