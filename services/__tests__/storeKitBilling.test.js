import { entitlementSchema } from '@/schemas/records';
import { createStoreKitBilling } from '@/services/storeKitBilling';
import { STORE_PRODUCT_IDS, toEntitlement, toProducts } from '@/services/storeKitMapping';

jest.mock('expo', () => ({ requireOptionalNativeModule: () => null }));

const NOW = new Date('2027-01-10T12:00:00Z');
const PAST_TIME = '2027-01-09T12:00:00.000Z';
const FUTURE_TIME = '2027-01-17T12:00:00.000Z';

const LIFETIME = { productId: STORE_PRODUCT_IDS.lifetime, isRevoked: false, isIntroductory: false };
const YEARLY = {
	...LIFETIME,
	productId: STORE_PRODUCT_IDS.yearly,
	expiresAt: Date.parse(FUTURE_TIME),
};
const EXPIRED = { ...YEARLY, expiresAt: Date.parse(PAST_TIME) };

const buildProduct = (planId, freeTrial) => ({
	id: STORE_PRODUCT_IDS[planId],
	displayPrice: '9,99 €',
	freeTrial,
});

const createBilling = (overrides) =>
	createStoreKitBilling({
		getProducts: async () => [buildProduct('yearly')],
		getCurrentTransactions: async () => [],
		...overrides,
	});

const rejectAsOffline = () => Promise.reject(new Error('Offline'));

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

describe('toProducts', () => {
	test('orders the plans and keeps the localized price', () => {
		expect(toProducts([buildProduct('lifetime'), buildProduct('yearly')])).toEqual([
			{ id: 'yearly', price: '9,99 €', hasTrial: false },
			{ id: 'lifetime', price: '9,99 €', hasTrial: false },
		]);
	});

	test.each([
		[{ value: 1, unit: 'week' }, true],
		[{ value: 7, unit: 'day' }, true],
		[{ value: 3, unit: 'day' }, false],
		[{ value: 1, unit: 'other' }, false],
	])('maps the free trial %j to hasTrial %s', (freeTrial, expected) => {
		expect(toProducts([buildProduct('yearly', freeTrial)])[0].hasTrial).toBe(expected);
	});
});

describe('toEntitlement', () => {
	test.each([
		['no transaction', [], { isPro: false, productId: null, expiresAt: null }],
		['a subscription', [YEARLY], { isPro: true, expiresAt: FUTURE_TIME, inTrial: false }],
		['a trial', [{ ...YEARLY, isIntroductory: true }], { productId: 'yearly', inTrial: true }],
		['a lifetime purchase and a subscription', [YEARLY, LIFETIME], { productId: 'lifetime' }],
		['a lifetime purchase', [LIFETIME], { isPro: true, expiresAt: null }],
		['a refund', [{ ...LIFETIME, isRevoked: true }], { isPro: false }],
		['an expired subscription', [EXPIRED], { isPro: false }],
		['an unknown product', [{ ...LIFETIME, productId: 'other' }], { isPro: false }],
		[
			'the billing grace period after a trial',
			[{ ...EXPIRED, isIntroductory: true, gracePeriodExpiresAt: Date.parse(FUTURE_TIME) }],
			{ isPro: true, expiresAt: FUTURE_TIME, inTrial: false },
		],
	])('maps %s', (_, transactions, expected) => {
		expect(entitlementSchema.parse(toEntitlement(transactions, NOW))).toMatchObject(expected);
	});
});

describe('createStoreKitBilling', () => {
	test('rejects when the store returns no product', async () => {
		const billing = createBilling({ getProducts: async () => [] });
		await expect(billing.getProducts()).rejects.toThrow(STORE_PRODUCT_IDS.yearly);
	});

	test('reports a current purchase while offline', async () => {
		const billing = createBilling({
			getProducts: rejectAsOffline,
			getCurrentTransactions: async () => [YEARLY],
		});
		await expect(billing.getEntitlement()).resolves.toMatchObject({ isPro: true });
	});

	test('gives no answer while offline without a current purchase', async () => {
		const billing = createBilling({ getProducts: rejectAsOffline });
		await expect(billing.getEntitlement()).rejects.toThrow('Offline');
	});

	test('reports a free user once the store is reachable', async () => {
		await expect(createBilling().getEntitlement()).resolves.toMatchObject({ isPro: false });
	});

	test('grants a purchase that the current transactions do not list yet', async () => {
		const purchase = jest.fn(async () => ({ outcome: 'purchased', transaction: YEARLY }));
		const entitlement = await createBilling({ purchase }).purchase('yearly');
		expect(purchase).toHaveBeenCalledWith(STORE_PRODUCT_IDS.yearly);
		expect(entitlement).toMatchObject({ isPro: true, productId: 'yearly' });
	});

	test.each(['cancelled', 'pending'])('rejects a %s purchase with that code', async (outcome) => {
		const billing = createBilling({ purchase: async () => ({ outcome }) });
		await expect(billing.purchase('yearly')).rejects.toMatchObject({ code: outcome });
	});

	test('restores a purchase', async () => {
		const billing = createBilling({
			restore: async () => 'restored',
			getCurrentTransactions: async () => [LIFETIME],
		});
		await expect(billing.restore()).resolves.toMatchObject({ productId: 'lifetime' });
	});

	test('rejects a restore whose sign-in is dismissed', async () => {
		const billing = createBilling({ restore: async () => 'cancelled' });
		await expect(billing.restore()).rejects.toMatchObject({ code: 'cancelled' });
	});

	test('reports a refund', async () => {
		const addListener = jest.fn();
		const entitlement = new Promise(createBilling({ addListener }).onEntitlementChange);
		const [[, emitTransaction]] = addListener.mock.calls;

		emitTransaction({ ...LIFETIME, isRevoked: true });

		await expect(entitlement).resolves.toMatchObject({ isPro: false });
	});
});
