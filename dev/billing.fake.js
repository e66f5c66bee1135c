import { addDays } from 'date-fns/addDays';

import { createEmitter } from '@/lib/emitter';

import { createFakeState } from './fakeState';

const TRIAL_DAYS = 7;
const SLOW_RESPONSE_MILLISECONDS = 5000;
const PERIOD_DAYS = { yearly: 365, monthly: 30 };
const PRICES = { yearly: '$29.99', monthly: '$4.99', lifetime: '$59.99' };

const getFutureInstant = (dayCount) => addDays(new Date(), dayCount).toISOString();

function buildPurchase(productId, inTrial = false) {
	const dayCount = inTrial ? TRIAL_DAYS : PERIOD_DAYS[productId];
	return { productId, inTrial, expiresAt: dayCount ? getFutureInstant(dayCount) : null };
}

const PURCHASE_BUILDERS = {
	free: () => null,
	trial: () => buildPurchase('yearly', true),
	pro: () => buildPurchase('yearly'),
	lifetime: () => buildPurchase('lifetime'),
	expired: () => ({ productId: 'yearly', inTrial: false, expiresAt: getFutureInstant(-1) }),
};

export const ACCOUNT_STATES = Object.keys(PURCHASE_BUILDERS);
export const CONNECTION_STATES = ['online', 'slow', 'unreachable'];
export const PURCHASE_OUTCOMES = ['purchased', 'cancelled', 'pending', 'refused'];

/** A `Billing` store whose account, connection and next purchase outcome are switchable. */
export function createBillingFake(keyValueStore) {
	const emitter = createEmitter();
	const state = createFakeState({
		name: 'billing',
		initialValue: { purchase: null, connection: 'online', purchaseOutcome: 'purchased' },
		keyValueStore,
	});

	async function checkConnection() {
		await state.loaded;
		const { connection } = state.get();
		if (connection === 'unreachable') {
			throw new Error('The fake store is unreachable');
		}
		if (connection === 'slow') {
			await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MILLISECONDS));
		}
	}

	function buildEntitlement() {
		const { purchase } = state.get();
		const now = new Date();
		const isPro = purchase !== null && (!purchase.expiresAt || new Date(purchase.expiresAt) > now);
		const inactiveFields = { productId: null, expiresAt: null, inTrial: false };
		return { isPro, ...(isPro ? purchase : inactiveFields), lastCheckedAt: now.toISOString() };
	}

	const isTrialAvailable = (productId) => productId === 'yearly' && state.get().purchase === null;

	async function getEntitlement() {
		await checkConnection();
		return buildEntitlement();
	}

	return {
		state,
		getEntitlement,
		restore: getEntitlement,
		onEntitlementChange: emitter.subscribe,

		async getProducts() {
			await checkConnection();
			return Object.entries(PRICES).map(([id, price]) => ({
				id,
				price,
				hasTrial: isTrialAvailable(id),
			}));
		},

		async purchase(productId) {
			await checkConnection();
			const { purchaseOutcome } = state.get();
			if (purchaseOutcome !== 'purchased') {
				const error = new Error(`The purchase of "${productId}" is ${purchaseOutcome}`);
				throw Object.assign(error, { code: purchaseOutcome });
			}
			await state.update({ purchase: buildPurchase(productId, isTrialAvailable(productId)) });
			return buildEntitlement();
		},

		/** Switches to one of ACCOUNT_STATES and reports it, as a renewal or refund would. */
		async setAccountState(accountState) {
			await state.loaded;
			await state.update({ purchase: PURCHASE_BUILDERS[accountState]() });
			if (state.get().connection !== 'unreachable') {
				emitter.emit(buildEntitlement());
			}
		},
	};
}
