import { StoreKitBillingModule } from '@/modules/store-kit-billing';

import { STORE_PRODUCT_IDS, toEntitlement, toProducts } from './storeKitMapping';

function createOutcomeError(operationName, outcome) {
	const error = new Error(`${operationName} ended with the outcome "${outcome}"`);
	return Object.assign(error, { code: outcome });
}

/** @returns {import('./billing').Billing} The App Store adapter. iOS only. */
export function createStoreKitBilling(nativeModule = StoreKitBillingModule) {
	async function getProducts() {
		const storeProductIds = Object.values(STORE_PRODUCT_IDS);
		const products = toProducts(await nativeModule.getProducts(storeProductIds));
		if (products.length === 0) {
			throw new Error(`The App Store returned none of ${storeProductIds.join(', ')}`);
		}
		return products;
	}

	async function readEntitlement(newTransactions = []) {
		const transactions = await nativeModule.getCurrentTransactions();
		return toEntitlement([...newTransactions, ...transactions], new Date());
	}

	return {
		getProducts,

		async getEntitlement() {
			const entitlement = await readEntitlement();
			if (entitlement.isPro) {
				return entitlement;
			}
			// StoreKit answers from the device, where a renewal is missing while it is offline. "Not Pro"
			// ends the grace period, so it counts only after a request has reached the store.
			await getProducts();
			return readEntitlement();
		},

		async purchase(productId) {
			const { outcome, transaction } = await nativeModule.purchase(STORE_PRODUCT_IDS[productId]);
			if (outcome !== 'purchased') {
				throw createOutcomeError(`The purchase of "${productId}"`, outcome);
			}
			// The current transactions can lag behind a purchase.
			return readEntitlement([transaction]);
		},

		async restore() {
			const outcome = await nativeModule.restore();
			if (outcome !== 'restored') {
				throw createOutcomeError('The restore', outcome);
			}
			return readEntitlement();
		},

		onEntitlementChange(listener) {
			const subscription = nativeModule.addListener('onTransactionUpdate', (transaction) =>
				readEntitlement([transaction]).then(listener, (error) =>
					console.warn('Reading the entitlement after a transaction update failed', error),
				),
			);
			return () => subscription.remove();
		},
	};
}
