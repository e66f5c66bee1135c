import { screen } from '@testing-library/react-native';

import { buildShot, FREE_ENTITLEMENT, LIFETIME_ENTITLEMENT } from '../builders';
import {
	advanceTime,
	enterForeground,
	flushWork,
	pressButton,
	renderApp,
	runAction,
	selectRadio,
} from '../renderApp';

const START_TRIAL = 'Start 7-day free trial';
const PAUSED_TEXT = 'Logging is paused without Pro';
const SUBSCRIPTION = {
	...LIFETIME_ENTITLEMENT,
	productId: 'yearly',
	expiresAt: '2027-01-10T12:00:00Z',
};
const LIFETIME_PURCHASE = { productId: 'lifetime', expiresAt: null, inTrial: false };
const entries = [buildShot('2027-01-04T08:00:00Z')];

const renderPaywall = (billingState) =>
	renderApp({ entitlement: FREE_ENTITLEMENT, url: '/paywall', billingState });

describe('paywall', () => {
	test('states the price after the trial', async () => {
		await renderPaywall();

		expect(screen.getByText(/^Free for 7 days, then \$29\.99 a year\./)).toBeOnTheScreen();
	});

	test('offers no trial to a user who is not eligible', async () => {
		await renderPaywall({
			purchase: { productId: 'yearly', expiresAt: '2026-01-01T00:00:00Z', inTrial: false },
		});

		expect(screen.getByRole('button', { name: 'Subscribe for $29.99 a year' })).toBeOnTheScreen();
		expect(screen.queryByText(/free/i)).toBeNull();
	});

	test.each([
		[/Yearly/, START_TRIAL, { productId: 'yearly', inTrial: true }],
		[/Monthly/, 'Subscribe for $4.99 a month', { productId: 'monthly', inTrial: false }],
		[/Lifetime/, 'Buy for $59.99', { productId: 'lifetime', expiresAt: null }],
	])('buying %s unlocks Pro', async (planName, buttonName, expectedFields) => {
		const app = await renderPaywall();

		await selectRadio(planName);
		await pressButton(buttonName);

		expect(screen.getByText('Pro is unlocked')).toBeOnTheScreen();
		expect(await app.entitlementRepository.read()).toMatchObject({
			isPro: true,
			...expectedFields,
		});
	});

	test.each([
		['cancelled', []],
		['refused', [expect.stringMatching(/didn’t complete/)]],
		['pending', [expect.stringMatching(/waiting for approval/)]],
	])('a %s purchase keeps the paywall open', async (purchaseOutcome, expectedMessages) => {
		await renderPaywall({ purchaseOutcome });

		await pressButton(START_TRIAL);

		expect(screen.getByRole('button', { name: START_TRIAL })).toBeEnabled();
		expect(screen.queryAllByText(/\bpurchase\b/).map(({ props }) => props.children)).toEqual(
			expectedMessages,
		);
	});

	test('Retry loads the prices once the store is reachable', async () => {
		const app = await renderPaywall({ connection: 'unreachable' });
		await app.billing.state.update({ connection: 'online' });

		await pressButton('Retry');

		expect(screen.getByText('$29.99')).toBeOnTheScreen();
	});

	test('Restore without a purchase says so', async () => {
		await renderPaywall();

		await pressButton('Restore purchases');

		expect(screen.getByText(/No active purchase/)).toBeOnTheScreen();
	});

	test.each(['Terms', 'Privacy'])('%s opens in the app', async (name) => {
		await renderPaywall();

		await pressButton(name);

		expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
	});
});

test.each([
	['/paywall', 'Pro is unlocked'],
	['/settings', 'Lifetime Pro'],
])('Restore on %s finds a purchase from another device', async (url, expectedText) => {
	const app = await renderApp({ entitlement: FREE_ENTITLEMENT, url });
	await app.billing.state.update({ purchase: LIFETIME_PURCHASE });

	await pressButton('Restore purchases');

	expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('cached entitlement', () => {
	test('launch does not wait for the store', async () => {
		const app = await renderApp({ billingState: { connection: 'slow' } });

		await pressButton(/^Log 250 ml water/);

		expect(await app.readEntries()).toHaveLength(1);
	});

	test('a refund applies at once, without a grace period', async () => {
		const app = await renderApp({ entitlement: SUBSCRIPTION, entries });

		await runAction(() => app.billing.setAccountState('free'));

		expect(screen.getByText(PAUSED_TEXT)).toBeOnTheScreen();
	});

	test('a renewal replaces the expiry while the app is open', async () => {
		const app = await renderApp({ entitlement: SUBSCRIPTION, url: '/settings' });

		await runAction(() => app.billing.setAccountState('pro'));

		expect(screen.getByText('Paid through Jan 8, 2028')).toBeOnTheScreen();
	});

	test('an expiry while the app is open is confirmed with the store', async () => {
		await renderApp({ entitlement: SUBSCRIPTION, entries, now: '2027-01-10T11:59:00Z' });

		await advanceTime(60_000);
		await flushWork();

		expect(screen.getByText(PAUSED_TEXT)).toBeOnTheScreen();
	});

	test('without a store answer, Pro lasts until 3 days after expiry', async () => {
		await renderApp({
			entitlement: SUBSCRIPTION,
			entries,
			billingState: { connection: 'unreachable' },
		});

		await enterForeground('2027-01-13T11:59:00Z');
		expect(screen.queryByText(PAUSED_TEXT)).toBeNull();
		await enterForeground('2027-01-13T12:01:00Z');

		expect(screen.getByText(PAUSED_TEXT)).toBeOnTheScreen();
	});

	test('a slow answer from before a purchase does not revoke it', async () => {
		let answerRequest;
		const app = await renderApp({
			entitlement: FREE_ENTITLEMENT,
			url: '/paywall',
			prepareServices({ billing }) {
				billing.getEntitlement = () => new Promise((resolve) => (answerRequest = resolve));
			},
		});
		await pressButton(START_TRIAL);

		await runAction(() => answerRequest(FREE_ENTITLEMENT));

		expect(await app.entitlementRepository.read()).toMatchObject({ isPro: true });
	});
});

describe('when Pro lapses', () => {
	test('the theme shows as Morning Water and returns with Pro', async () => {
		const app = await renderApp({ settings: { theme: 'clay' }, url: '/settings' });

		await runAction(() => app.billing.setAccountState('expired'));
		expect(screen.getByRole('radio', { name: 'Morning Water' })).toBeChecked();
		await runAction(() => app.billing.setAccountState('pro'));

		expect(screen.getByRole('radio', { name: 'Clay' })).toBeChecked();
	});

	test('Today says that the countdown runs from the last logged shot', async () => {
		await renderApp({ entitlement: FREE_ENTITLEMENT, entries });

		expect(screen.getByText(/The countdown runs from your last logged shot/)).toBeOnTheScreen();
	});
});
