/**
 * @typedef {object} Billing
 * @property {() => Promise<Array<{ id: 'yearly'|'monthly'|'lifetime', price: string, hasTrial: boolean }>>} getProducts
 *   `price` is store-localized. `hasTrial` is true only if the user is eligible for the 7-day trial.
 * @property {(productId: string) => Promise<object>} purchase Resolves to the entitlement. Rejects
 *   with `error.code` 'cancelled' or 'pending' for those outcomes; any other error is a refusal.
 * @property {() => Promise<object>} restore Resolves to the entitlement. Rejects with `error.code`
 *   'cancelled' if the user dismisses the store's sign-in.
 * @property {() => Promise<object>} getEntitlement Rejects if the store gives no answer.
 * @property {(listener: (entitlement: object) => void) => () => void} onEntitlementChange Reports
 *   renewals, refunds and approved purchases.
 */

/** @returns {Billing} An adapter that reports the store as unavailable and never grants Pro. */
export function createUnavailableBilling() {
	async function rejectRequest() {
		throw new Error('No billing adapter is configured for this platform');
	}
	return {
		getProducts: rejectRequest,
		purchase: rejectRequest,
		restore: rejectRequest,
		getEntitlement: rejectRequest,
		onEntitlementChange: () => () => {},
	};
}
