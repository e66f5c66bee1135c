import { expect } from '@playwright/test';

import {
	expectText,
	openApp,
	openDeveloperPanel,
	openTab,
	pressButton,
	selectRadio,
	test,
} from './app';
import { WEEKLY_SEED } from './states/seeds';

async function finishOnboarding(page, typeName, medName) {
	await pressButton(page, 'I understand and accept');
	await selectRadio(page, typeName);
	await pressButton(page, 'Continue');
	await page.getByLabel('Medication name').fill(medName);
	if (typeName.test('Weekly shot')) {
		await selectRadio(page, 'Monday');
	}
	await pressButton(page, 'Continue');
	await pressButton(page, 'Turn on notifications');
}

async function startTrial(page, loggingButtonName) {
	await pressButton(page, loggingButtonName);
	await pressButton(page, 'Start 7-day free trial');
	await pressButton(page, 'Continue');
}

test('a new user onboards, starts the trial, logs a shot in two taps and finds it after a reload', async ({
	page,
}) => {
	await openApp(page, { now: '2027-01-11T08:04:00Z' });
	await finishOnboarding(page, /Weekly shot/, 'Wegovy');
	await startTrial(page, 'Log shot');

	await pressButton(page, 'Log shot');
	await pressButton(page, 'Save');
	await pressButton(page, 'Skip');
	await expectText(page, '7 days');
	await page.reload();

	await expectText(page, 'Last shot: Today · Left abdomen');
});

test('a new user logs a pill in one tap, and the timer survives a reload', async ({ page }) => {
	await openApp(page);
	await finishOnboarding(page, /Daily pill/, 'Rybelsus');
	await startTrial(page, 'Log pill');

	await pressButton(page, 'Log pill');
	await expect(page.getByRole('timer')).toHaveText(/30:00|29:5\d/);
	await page.clock.fastForward('10:00');
	await page.reload();

	await expect(page.getByRole('timer')).toHaveText(/20:00|19:\d\d/);
});

test('"Log it" on a reminder fired from the developer menu saves a shot', async ({ page }) => {
	await openApp(page, { seed: WEEKLY_SEED, now: '2027-01-11T07:00:00Z' });
	await expectText(page, 'Usual time 8:00 AM');
	await openDeveloperPanel(page, 'Alerts');

	await page.getByRole('button', { name: 'Fire now' }).first().click();
	await pressButton(page, 'Log it');

	await expectText(page, 'Shot logged · Right abdomen');
});

test('water logged on the fake watch out of range appears in History once', async ({ page }) => {
	await openApp(page, { seed: {} });
	await openDeveloperPanel(page, 'Watch');
	const rangeSwitch = page.getByRole('switch', { name: 'Phone in range' });

	await rangeSwitch.uncheck();
	await pressButton(page, 'Watch: +250 ml water');
	await expectText(page, '1 waiting for phone');
	await rangeSwitch.check();
	await expect(page.getByText('1 waiting for phone')).toHaveCount(0);
	await pressButton(page, 'Close developer menu');
	await openTab(page, 'History');

	await expect(page.getByText('Water · from watch')).toHaveCount(1);
});

test('a sample from another app is imported once the health link is on', async ({ page }) => {
	await openApp(page, { seed: {}, path: '/settings' });
	await pressButton(page, /^Health link/);
	await openDeveloperPanel(page, 'Health');

	await pressButton(page, 'Add 82.5 kg weight');
	await pressButton(page, 'Close developer menu');
	await openTab(page, 'History');

	await expectText(page, 'Weight · from Health');
});

test('the 5-year sample loads from the developer menu on a fresh install', async ({ page }) => {
	await openApp(page);
	await openDeveloperPanel(page, 'Data');

	await pressButton(page, /^Load 5 years/);
	await page
		.getByRole('button', { name: 'Developer menu', exact: true })
		.waitFor({ timeout: 60_000 });
	await openTab(page, 'Settings');
	await pressButton(page, 'Delete all data');

	await expectText(page, /all 33,000 entries/);
});
