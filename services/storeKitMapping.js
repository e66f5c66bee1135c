const TRIAL_DAYS = 7;
const DAYS_PER_PERIOD_UNIT = { day: 1, week: 7 };

/** The App Store Connect product id of each plan, in the order of the paywall. */
export const STORE_PRODUCT_IDS = {
	yearly: 'app.weektide.pro.yearly',
	monthly: 'app.weektide.pro.monthly',
	lifetime: 'app.weektide.pro.lifetime',
};

const findPlanId = (storeProductId) =>
	Object.keys(STORE_PRODUCT_IDS).find((planId) => STORE_PRODUCT_IDS[planId] === storeProductId);

// The paywall's text promises 7 days, so an offer of another length is not reported.
function isSevenDayTrial(freeTrial) {
	return (
		Boolean(freeTrial) && freeTrial.value * DAYS_PER_PERIOD_UNIT[freeTrial.unit] === TRIAL_DAYS
	);
}

/**
 * Maps `{ id, displayPrice, freeTrial? }` products to Billing's. `freeTrial` is a `{ value, unit }`
 * period, present only if the user is eligible.
 */
export function toProducts(storeProducts) {
	return Object.entries(STORE_PRODUCT_IDS).flatMap(([id, storeProductId]) => {
		const product = storeProducts.find((candidate) => candidate.id === storeProductId);
		return product
			? [{ id, price: product.displayPrice, hasTrial: isSevenDayTrial(product.freeTrial) }]
			: [];
	});
}

function getExpiryInstant({ expiresAt, gracePeriodExpiresAt }) {
	return expiresAt === undefined ? Infinity : Math.max(expiresAt, gracePeriodExpiresAt ?? 0);
}

/**
 * Maps verified `{ productId, isRevoked, isIntroductory, expiresAt?, gracePeriodExpiresAt? }`
 * transactions, with times in epoch milliseconds, to the entitlement that lasts longest.
 */
export function toEntitlement(transactions, now) {
	const lastCheckedAt = now.toISOString();
	const [transaction] = transactions
		.filter(({ productId, isRevoked }) => findPlanId(productId) && !isRevoked)
		.filter((candidate) => getExpiryInstant(candidate) > now)
		.sort((first, second) => getExpiryInstant(second) - getExpiryInstant(first));
	if (!transaction) {
		return { isPro: false, productId: null, expiresAt: null, inTrial: false, lastCheckedAt };
	}
	const expiryInstant = getExpiryInstant(transaction);
	return {
		isPro: true,
		productId: findPlanId(transaction.productId),
		expiresAt: expiryInstant === Infinity ? null : new Date(expiryInstant).toISOString(),
		inTrial: transaction.isIntroductory && transaction.expiresAt > now,
		lastCheckedAt,
	};
}
