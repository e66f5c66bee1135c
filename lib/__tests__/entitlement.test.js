import { FREE_ENTITLEMENT, LIFETIME_ENTITLEMENT } from '@/test/builders';

import { hasProAccess } from '../entitlement';

const SUBSCRIPTION = {
	...LIFETIME_ENTITLEMENT,
	productId: 'yearly',
	expiresAt: '2027-01-10T12:00:00Z',
};

test.each([
	['a subscription at the end of its grace period', SUBSCRIPTION, '2027-01-13T11:59:00Z', true],
	['a subscription after its grace period', SUBSCRIPTION, '2027-01-13T12:01:00Z', false],
	['a refunded subscription', { ...SUBSCRIPTION, isPro: false }, '2027-01-09T12:00:00Z', false],
	['a lifetime purchase', LIFETIME_ENTITLEMENT, '2090-01-01T00:00:00Z', true],
	['a free user', FREE_ENTITLEMENT, '2027-01-09T12:00:00Z', false],
	['no cached entitlement', null, '2027-01-09T12:00:00Z', false],
])('hasProAccess for %s', (_description, entitlement, instant, expected) => {
	expect(hasProAccess(entitlement, new Date(instant))).toBe(expected);
});
