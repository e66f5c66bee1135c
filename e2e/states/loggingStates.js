import { breakStorage, findText, pressButton, selectRadio } from '../app';
import { createDailySeed, LAPSED_SEED, LONG_NOTE, LONG_TEXT_SEED, WEEKLY_SEED } from './seeds';

const createShotState = (text, act, now) => ({
	seed: WEEKLY_SEED,
	path: '/log-shot',
	text,
	act,
	now,
});

const createEditState = (seed, rowName, text) => ({
	seed,
	path: '/history',
	act: (page) => page.getByRole('button', { name: rowName }).first().click(),
	text,
});

async function typeNotes(page, notes) {
	await page.getByLabel('Notes').fill(notes);
}

export const LOGGING_STATES = {
	'shot-suggested': createShotState('Suggested'),
	'shot-overridden': createShotState('Left upper arm', (page) =>
		selectRadio(page, /^Left upper arm/),
	),
	'shot-future-time': createShotState(/in the future/, async (page) => {
		await page.locator('input[type=time]').fill('18:00');
		await findText(page, /in the future/).scrollIntoViewIfNeeded();
	}),
	'shot-long-note': createShotState('Use 200 characters or fewer', async (page) => {
		await typeNotes(page, `${LONG_NOTE} And more.`);
		await findText(page, '210/200').scrollIntoViewIfNeeded();
	}),
	'shot-save-failed': createShotState(/^Couldn’t save/, async (page) => {
		await typeNotes(page, 'New pen');
		await breakStorage(page, { method: 'put', keyPrefix: 'entries:' });
		await pressButton(page, 'Save');
	}),
	'shot-second': createShotState(
		'Log another shot?',
		(page) => pressButton(page, 'Save'),
		'2027-01-04T19:00:00Z',
	),
	'shot-discard': createShotState('Discard what you typed?', async (page) => {
		await typeNotes(page, 'New pen');
		await pressButton(page, 'Close');
	}),
	'shot-editing': createEditState(LONG_TEXT_SEED, /^Right upper arm, Shot/, 'Edit shot'),

	'check-in-after-shot': createShotState('Shot logged · Right abdomen', async (page) => {
		await pressButton(page, 'Save');
		await page.getByRole('checkbox', { name: 'Nausea' }).click();
		await page.getByRole('checkbox', { name: 'Fatigue' }).click();
		await selectRadio(page, 'Moderate');
	}),
	'check-in-from-today': { seed: WEEKLY_SEED, path: '/check-in', text: 'How are you feeling?' },
	'check-in-editing': createEditState(WEEKLY_SEED, /^Nausea, fatigue/, 'Edit side effects'),

	'amount-invalid': {
		seed: WEEKLY_SEED,
		path: '/log-amount/protein',
		act: (page) => page.getByLabel('Amount in g').fill('0'),
		text: 'Enter 1 to 300 g',
	},
	'amount-water': createEditState(WEEKLY_SEED, /^1,000 ml/, 'Edit water'),
	'amount-weight': {
		seed: { ...WEEKLY_SEED, settings: { weightUnit: 'lb' } },
		path: '/log-amount/weight',
		text: 'Enter 44.1 to 881.8 lb',
	},
	'edit-pill': createEditState(createDailySeed(), /^Pill, /, 'Edit pill'),
	'edit-imported': createEditState(WEEKLY_SEED, /^86.4 kg/, 'From your health store'),

	'body-map-used': { seed: WEEKLY_SEED, path: '/body-map', text: 'Last shot · 4 days ago' },
	'body-map-empty': { seed: {}, path: '/body-map', text: 'No shots yet' },
	'body-map-old-dates': { seed: LONG_TEXT_SEED, path: '/body-map', text: 'Nov 3, 2025' },
	'body-map-locked': { seed: LAPSED_SEED, path: '/body-map', text: 'Body Map is part of Pro' },
	'body-map-site': { seed: LONG_TEXT_SEED, path: '/site/arm_right', text: '1 shot' },
	'body-map-site-empty': {
		seed: WEEKLY_SEED,
		path: '/site/abdomen_right',
		text: /^No shots logged/,
	},
};
