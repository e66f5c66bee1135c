import { PLAN_DETAILS } from '@/constants/plans';

import { toDate } from './dates';
import { formatFullDate } from './format';

const RENEWAL_TERMS = 'Renews until you cancel in your store account.';

/** Returns the purchase button's `actionLabel` and the `terms` beneath it. */
export function describeOffer({ id, price, hasTrial }) {
	const { pricePeriod } = PLAN_DETAILS[id];
	if (!pricePeriod) {
		return { actionLabel: `Buy for ${price}`, terms: `One payment of ${price}. No subscription.` };
	}
	const priceText = `${price} ${pricePeriod}`;
	return hasTrial
		? {
				actionLabel: 'Start 7-day free trial',
				terms: `Free for 7 days, then ${priceText}. ${RENEWAL_TERMS}`,
			}
		: { actionLabel: `Subscribe for ${priceText}`, terms: `${priceText}. ${RENEWAL_TERMS}` };
}

/** Returns the `title` and `detail` of an active `entitlement`. */
export function describePlan({ productId, expiresAt, inTrial }) {
	if (!expiresAt) {
		return { title: 'Lifetime Pro', detail: 'Yours to keep' };
	}
	const dateText = formatFullDate(toDate(new Date(expiresAt)));
	return inTrial
		? { title: 'Free trial', detail: `Ends ${dateText}` }
		: { title: `${PLAN_DETAILS[productId].label} Pro`, detail: `Paid through ${dateText}` };
}
