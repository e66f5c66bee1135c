import { INTAKE_KINDS } from '@/constants/entryKinds';
import { createHealthStoreFake } from '@/dev/healthStore.fake';
import * as healthConnect from '@/test/healthConnect.mock';
import * as healthKit from '@/test/healthKit.mock';
import { createKeyValueStoreFake } from '@/test/keyValueStore.fake';

import { createHealthConnectStore } from '../healthConnectStore';
import { createHealthKitStore } from '../healthKitStore';

jest.mock('@kingstinct/react-native-healthkit', () => require('@/test/healthKit.mock'));
jest.mock('react-native-health-connect', () => require('@/test/healthConnect.mock'));

const AT = '2027-01-11T08:00:00+11:00';
const INSTANT = Date.parse(AT);
const SINCE = new Date('2027-01-01T00:00:00Z');
const OPTIONS = { at: AT, entryId: 'entry-1', version: 1 };

const QUANTITY_TYPES = {
	protein: 'HKQuantityTypeIdentifierDietaryProtein',
	water: 'HKQuantityTypeIdentifierDietaryWater',
	weight: 'HKQuantityTypeIdentifierBodyMass',
};

// Each set-up function returns a store and the controls of the platform behind it.

function setUpFake() {
	const store = createHealthStoreFake(createKeyValueStoreFake());
	return {
		store,
		denyAccess: () => store.setConditions({ isAccessDenied: true }),
		makeUnavailable: () => store.setConditions({ isAvailable: false }),
		addExternalSample: store.addExternalSample,
		listSamples: () =>
			store.state.get().samples.map(({ id, value, at }) => ({ id, value, at: Date.parse(at) })),
	};
}

function setUpHealthKit() {
	const { device } = healthKit;
	healthKit.resetDevice();
	return {
		store: createHealthKitStore(),
		denyAccess: () => Object.assign(device, { deniedTypes: Object.values(QUANTITY_TYPES) }),
		makeUnavailable: () => Object.assign(device, { isAvailable: false }),
		addExternalSample: ({ kind, value, at }) =>
			healthKit.addSample({
				quantityType: QUANTITY_TYPES[kind],
				quantity: value,
				startDate: new Date(at),
				source: { bundleIdentifier: 'com.example.scale' },
			}).uuid,
		listSamples: () =>
			device.samples.map(({ uuid, quantity, startDate }) => ({
				id: uuid,
				value: quantity,
				at: startDate.getTime(),
			})),
	};
}

function setUpHealthConnect() {
	const { device, PACKAGE_NAME, SdkAvailabilityStatus } = healthConnect;
	const buildRecord = (kind, value, time) =>
		({
			protein: { recordType: 'Nutrition', startTime: time, protein: { value, unit: 'grams' } },
			water: { recordType: 'Hydration', startTime: time, volume: { value, unit: 'milliliters' } },
			weight: { recordType: 'Weight', time, weight: { value, unit: 'kilograms' } },
		})[kind];
	healthConnect.resetDevice();
	return {
		store: createHealthConnectStore(PACKAGE_NAME),
		denyAccess: () => Object.assign(device, { isAllowed: () => false }),
		makeUnavailable: () =>
			Object.assign(device, {
				sdkStatus: SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED,
			}),
		addExternalSample: ({ kind, value, at }) =>
			healthConnect.addRecord(buildRecord(kind, value, new Date(at).toISOString()), 'com.example'),
		listSamples: () =>
			device.records.map(({ metadata, weight, protein, volume, time, startTime }) => ({
				id: metadata.id,
				value: weight?.inKilograms ?? protein?.inGrams ?? volume.inMilliliters,
				at: Date.parse(time ?? startTime),
			})),
	};
}

describe.each([
	['the fake', setUpFake],
	['HealthKit', setUpHealthKit],
	['Health Connect', setUpHealthConnect],
])('HealthStore contract: %s', (_, setUp) => {
	let platform;
	let store;
	const listValues = () => platform.listSamples().map(({ value }) => value);

	beforeEach(async () => {
		platform = setUp();
		store = platform.store;
		await store.requestAccess();
	});

	test('reports whether the platform has a health store', async () => {
		expect(await store.isAvailable()).toBe(true);
		await platform.makeUnavailable();
		expect(await store.isAvailable()).toBe(false);
	});

	test('reports granted access', async () => {
		expect(await store.requestAccess()).toBe(true);
		expect(await store.getAccess()).toEqual({
			readableKinds: INTAKE_KINDS,
			writableKinds: INTAKE_KINDS,
		});
	});

	test('reports a denial without an error', async () => {
		await platform.denyAccess();
		expect(await store.requestAccess()).toBe(false);
		expect(await store.getAccess()).toEqual({ readableKinds: [], writableKinds: [] });
	});

	test('rejects a write without access', async () => {
		await platform.denyAccess();
		await expect(store.write('weight', 70, OPTIONS)).rejects.toThrow();
	});

	test.each(INTAKE_KINDS)('writes %s in its storage unit at the entry’s time', async (kind) => {
		const id = await store.write(kind, 70, OPTIONS);
		expect(platform.listSamples()).toEqual([{ id, value: 70, at: INSTANT }]);
	});

	test('keeps one sample when a write is retried', async () => {
		await store.write('weight', 70, OPTIONS);
		await store.write('weight', 70, OPTIONS);
		expect(listValues()).toEqual([70]);
	});

	test('replaces a sample with a greater version', async () => {
		await store.write('weight', 70, OPTIONS);
		await store.write('weight', 71, { ...OPTIONS, version: 2 });
		expect(listValues()).toEqual([71]);
	});

	test('ignores an older version', async () => {
		await store.write('weight', 71, { ...OPTIONS, version: 2 });
		await store.write('weight', 70, OPTIONS);
		expect(listValues()).toEqual([71]);
	});

	test('deletes only the sample of the given entry', async () => {
		await store.write('water', 250, OPTIONS);
		await store.write('water', 500, { ...OPTIONS, entryId: 'entry-2' });
		await store.delete('water', 'entry-1');
		expect(listValues()).toEqual([500]);
	});

	test('resolves deletions that match no sample', async () => {
		await expect(store.delete('water', 'entry-1')).resolves.toBeUndefined();
		await expect(store.deleteAll('water')).resolves.toBeUndefined();
	});

	test('deleteAll keeps other kinds and other apps’ samples', async () => {
		await store.write('water', 250, OPTIONS);
		await store.write('water', 500, { ...OPTIONS, entryId: 'entry-2' });
		await store.write('weight', 70, { ...OPTIONS, entryId: 'entry-3' });
		await platform.addExternalSample({ kind: 'water', value: 330, at: AT });
		await store.deleteAll('water');
		expect(listValues()).toEqual([70, 330]);
	});

	test.each(INTAKE_KINDS)('reads another app’s %s and not its own', async (kind) => {
		await store.write(kind, 70, OPTIONS);
		const id = await platform.addExternalSample({ kind, value: 80, at: AT });
		const samples = await store.read(kind, SINCE);
		expect(samples).toEqual([{ id, value: 80, at: expect.any(String) }]);
		expect(Date.parse(samples[0].at)).toBe(INSTANT);
	});

	test('reads every sample from `since` on', async () => {
		await platform.addExternalSample({ kind: 'water', value: 1, at: '2026-12-31T23:59:59Z' });
		for (const value of [2, 3, 4, 5, 6]) {
			await platform.addExternalSample({ kind: 'water', value, at: SINCE.toISOString() });
		}
		const samples = await store.read('water', SINCE);
		expect(samples.map(({ value }) => value)).toEqual([2, 3, 4, 5, 6]);
	});
});

describe('HealthKit', () => {
	test('asks for weight, dietary protein and water only', async () => {
		await setUpHealthKit().store.requestAccess();
		const types = Object.values(QUANTITY_TYPES);
		expect(healthKit.device.request).toEqual({ toShare: types, toRead: types });
	});

	test('links when only one kind is allowed', async () => {
		const { store } = setUpHealthKit();
		healthKit.device.deniedTypes = [QUANTITY_TYPES.protein, QUANTITY_TYPES.water];
		expect(await store.requestAccess()).toBe(true);
		expect((await store.getAccess()).writableKinds).toEqual(['weight']);
	});

	test('rejects a write that returns no sample', async () => {
		const { store } = setUpHealthKit();
		await store.requestAccess();
		healthKit.device.isSaveUnsuccessful = true;
		await expect(store.write('weight', 70, OPTIONS)).rejects.toThrow('did not save');
	});
});

describe('Health Connect', () => {
	let store;

	beforeEach(async () => {
		store = setUpHealthConnect().store;
		await store.requestAccess();
	});

	test('asks to read and write nutrition, hydration and weight only', () => {
		const names = healthConnect.device.requestedPermissions.map(
			({ accessType, recordType }) => `${accessType} ${recordType}`,
		);
		expect(names).toEqual(
			['Nutrition', 'Hydration', 'Weight'].flatMap((type) => [`read ${type}`, `write ${type}`]),
		);
	});

	test('links when only reading is allowed', async () => {
		healthConnect.device.isAllowed = ({ accessType }) => accessType === 'read';
		expect(await store.requestAccess()).toBe(true);
		expect(await store.getAccess()).toEqual({ readableKinds: INTAKE_KINDS, writableKinds: [] });
	});

	test('initializes the client after a restart', async () => {
		healthConnect.device.isInitialized = false;
		const restartedStore = createHealthConnectStore(healthConnect.PACKAGE_NAME);
		expect(await restartedStore.read('weight', SINCE)).toEqual([]);
	});

	test('skips a meal without protein', async () => {
		const meal = { recordType: 'Nutrition', startTime: SINCE.toISOString() };
		healthConnect.addRecord(meal, 'com.example');
		expect(await store.read('protein', SINCE)).toEqual([]);
	});

	test('rejects a deletion that failed while the record exists', async () => {
		await store.write('weight', 70, OPTIONS);
		healthConnect.device.isDeletionFailing = true;
		await expect(store.delete('weight', 'entry-1')).rejects.toThrow('UNDERLYING_ERROR');
	});
});
