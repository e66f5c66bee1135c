import { chooseFile, findText, pressButton, selectRadio } from '../app';
import {
	BACKUP_TEXT,
	createDailySeed,
	createSubscriberSeed,
	FREE_SEED,
	LONG_TEXT_SEED,
	WEEKLY_SEED,
} from './seeds';

const acceptDisclaimer = (page) => pressButton(page, 'I understand and accept');

async function openDetails(page, typeName) {
	await acceptDisclaimer(page);
	await selectRadio(page, typeName);
	await pressButton(page, 'Continue');
}

async function enterWeeklyDetails(page) {
	await openDetails(page, /Weekly shot/);
	await page.getByLabel('Medication name').fill('Wegovy');
	await selectRadio(page, 'Monday');
}

async function enterDailyDetails(page) {
	await openDetails(page, /Daily pill/);
	await page.getByLabel('Medication name').fill('Rybelsus');
}

const thenPress = (act, buttonName) => async (page) => {
	await act(page);
	await pressButton(page, buttonName);
};

const createPaywallState = (text, billingState, buttonName) => ({
	seed: { ...FREE_SEED, billingState },
	path: '/paywall',
	act: buttonName && ((page) => pressButton(page, buttonName)),
	text,
});

const createSettingsState = (seed, text, act) => ({ seed, path: '/settings', text, act });

const scrollToText = (text) => (page) =>
	findText(page, text).evaluate((element) => element.scrollIntoView({ block: 'center' }));

const scrollToPlan = scrollToText('Restore purchases');

const START_TRIAL = 'Start 7-day free trial';
const EXPIRED_PURCHASE = { productId: 'yearly', inTrial: false, expiresAt: '2026-12-01T00:00:00Z' };

export const SETUP_STATES = {
	'onboarding-disclaimer': { text: 'A log, not medical advice' },
	'onboarding-type': { act: acceptDisclaimer, text: 'What do you take?' },
	'onboarding-weekly': { act: enterWeeklyDetails, text: 'Next shot: Monday, Jan 11 · 3 days' },
	'onboarding-daily': { act: enterDailyDetails, text: 'Which pill is it?' },
	'onboarding-invalid': {
		act: thenPress((page) => openDetails(page, /Weekly shot/), 'Continue'),
		text: 'Enter the name of your medication',
	},
	'onboarding-reminder': {
		act: thenPress(enterWeeklyDetails, 'Continue'),
		text: 'Monday is shot day',
	},
	'onboarding-alert': { act: thenPress(enterDailyDetails, 'Continue'), text: 'Wait time over' },
	'onboarding-restore': {
		act: thenPress(acceptDisclaimer, 'Restore from a backup'),
		text: 'Choose your backup file',
	},

	'paywall-trial': createPaywallState(START_TRIAL),
	'paywall-no-trial': createPaywallState('Subscribe for $29.99 a year', {
		purchase: EXPIRED_PURCHASE,
	}),
	'paywall-loading': createPaywallState('Weektide Pro', { connection: 'slow' }),
	'paywall-unreachable': createPaywallState('Couldn’t reach the store', {
		connection: 'unreachable',
	}),
	'paywall-purchasing': createPaywallState(START_TRIAL, { connection: 'slow' }, START_TRIAL),
	'paywall-pending': createPaywallState(
		/waiting for approval/,
		{ purchaseOutcome: 'pending' },
		START_TRIAL,
	),
	'paywall-refused': createPaywallState(
		/didn’t complete/,
		{ purchaseOutcome: 'refused' },
		START_TRIAL,
	),
	'paywall-nothing-to-restore': createPaywallState(/No active purchase/, {}, 'Restore purchases'),
	'paywall-success': {
		seed: createSubscriberSeed(true, '2027-01-15T09:30:00Z'),
		path: '/paywall',
		text: 'Pro is unlocked',
	},

	'settings-top': createSettingsState(WEEKLY_SEED, /^Next reminder/),
	'settings-notifications-off': createSettingsState({ permission: 'denied' }, 'Notifications off'),
	'settings-daily': createSettingsState(
		{ ...createDailySeed(), settings: { pillReminder: '07:00' } },
		'Reminder time',
	),
	'settings-long-name': createSettingsState(LONG_TEXT_SEED, /^Semaglutide/),
	'settings-locked-themes': createSettingsState(FREE_SEED, 'Night Dose'),
	'settings-free': createSettingsState(FREE_SEED, 'Free plan', scrollToPlan),
	'settings-trial': createSettingsState(
		createSubscriberSeed(true, '2027-01-15T09:30:00Z'),
		'Ends Jan 15, 2027',
		scrollToPlan,
	),
	'settings-subscribed': createSettingsState(
		createSubscriberSeed(false, '2028-01-08T09:30:00Z'),
		'Yearly Pro',
		scrollToPlan,
	),
	'settings-lifetime': createSettingsState({}, 'Lifetime Pro', scrollToPlan),
	'settings-health-connected': createSettingsState({}, 'Connected to Apple Health', (page) =>
		pressButton(page, /^Health link/),
	),
	'settings-health-unavailable': createSettingsState(
		{ rawValues: { 'dev:healthStore': '{"isAvailable":false}' } },
		/isn’t available/,
		scrollToText(/isn’t available/),
	),
	'settings-sync-failed': createSettingsState(
		{ settings: { healthLinked: true }, rawValues: { 'dev:healthStore': '{"isFailing":true}' } },
		'Couldn’t sync with your health store',
	),
	'settings-about': createSettingsState({}, '1.0.0', scrollToText('Version')),
	'settings-delete-all': createSettingsState(WEEKLY_SEED, /all 11 entries/, async (page) => {
		await pressButton(page, 'Delete all data');
		await page.getByLabel('Type DELETE to confirm').fill('DELETE');
	}),
	'settings-regimen': { seed: WEEKLY_SEED, path: '/regimen', text: /^Next shot: Monday/ },
	'settings-disclaimer': { seed: {}, path: '/legal/disclaimer', text: 'Follow your prescriber' },
	'settings-terms': { seed: {}, path: '/legal/terms', text: 'What Weektide is' },
	'settings-privacy': { seed: {}, path: '/legal/privacy', text: 'We collect nothing' },

	'restore-start': { seed: {}, path: '/restore', text: 'Choose your backup file' },
	'restore-preview': {
		seed: {},
		path: '/restore',
		act: (page) => chooseFile(page, 'weektide-backup-2027-01-08.json', BACKUP_TEXT),
		text: '11 entries',
	},
	'restore-invalid': {
		seed: {},
		path: '/restore',
		act: (page) => chooseFile(page, 'backup.json', BACKUP_TEXT.slice(0, 400)),
		text: /cut off or damaged/,
	},

	'error-unknown-route': { seed: {}, path: '/no-such-screen', text: 'Nothing here' },
	'error-storage-damaged': {
		seed: { rawValues: { regimen: '{"id":' } },
		text: 'Set up again',
		isThemeFixed: true,
	},
	'error-storage-newer': {
		seed: { rawValues: { schemaVersion: '2' } },
		text: /newer version/,
		isThemeFixed: true,
	},
	'error-render': {
		// History formats a weight while it renders the row.
		seed: { entries: WEEKLY_SEED.entries.filter(({ kind }) => kind === 'weight') },
		async act(page) {
			await findText(page, '86.4 kg').waitFor();
			await page.getByRole('tab', { name: 'History' }).evaluate((tab) => {
				delete Intl.NumberFormat.prototype.format;
				tab.click();
			});
		},
		text: 'Something went wrong',
		isThemeFixed: true,
		isErrorExpected: true,
	},
};
