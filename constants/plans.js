export const PLAN_DETAILS = {
	yearly: { label: 'Yearly', periodLabel: 'Per year', pricePeriod: 'a year' },
	monthly: { label: 'Monthly', periodLabel: 'Per month', pricePeriod: 'a month' },
	lifetime: { label: 'Lifetime', periodLabel: 'Pay once', pricePeriod: null },
};

/** Messages for the outcomes of useBillingRequests. A cancelled request has none. */
export const BILLING_OUTCOME_MESSAGES = {
	pending: 'Your purchase is waiting for approval. Pro unlocks as soon as it’s approved.',
	refused: 'The store didn’t complete the purchase. Please try again.',
	nothingToRestore: 'No active purchase was found for your store account.',
	restoreFailed: 'Couldn’t reach the store. Check your connection and try again.',
};
