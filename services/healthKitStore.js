import {
	AuthorizationStatus,
	authorizationStatusFor,
	currentAppSource,
	deleteObjects,
	isHealthDataAvailableAsync,
	queryQuantitySamples,
	requestAuthorization,
	saveQuantitySample,
} from '@kingstinct/react-native-healthkit';

import { INTAKE_KINDS } from '@/constants/entryKinds';
import { hasAnyAccess } from '@/lib/health';

const QUANTITY_TYPES = {
	protein: { identifier: 'HKQuantityTypeIdentifierDietaryProtein', unit: 'g' },
	water: { identifier: 'HKQuantityTypeIdentifierDietaryWater', unit: 'mL' },
	weight: { identifier: 'HKQuantityTypeIdentifierBodyMass', unit: 'kg' },
};

// The raw values of HealthKit's constants. The library passes metadata keys through unchanged, and
// the `HKSyncIdentifier` of its type declarations is not a key that HealthKit knows.
const SYNC_IDENTIFIER_KEY = 'HKMetadataKeySyncIdentifier';
const SYNC_VERSION_KEY = 'HKMetadataKeySyncVersion';

const UNLIMITED = 0;

const getOwnSourceFilter = () => ({ sources: [currentAppSource()] });

function querySamples(kind, filter, limit = UNLIMITED) {
	const { identifier, unit } = QUANTITY_TYPES[kind];
	return queryQuantitySamples(identifier, { filter, unit, limit });
}

async function deleteOwnSamples(kind, additionalFilter) {
	const filter = { ...getOwnSourceFilter(), ...additionalFilter };
	// deleteObjects can reject with HealthKit's "no data" error when nothing matches.
	const matches = await querySamples(kind, filter, 1);
	if (matches.length > 0) {
		await deleteObjects(QUANTITY_TYPES[kind].identifier, filter);
	}
}

const isWritable = (kind) =>
	authorizationStatusFor(QUANTITY_TYPES[kind].identifier) === AuthorizationStatus.sharingAuthorized;

// HealthKit hides a read denial, so reading counts as allowed when any write is.
async function getAccess() {
	const writableKinds = INTAKE_KINDS.filter(isWritable);
	return { readableKinds: writableKinds.length > 0 ? INTAKE_KINDS : [], writableKinds };
}

/** @returns {import('./healthStore').HealthStore} */
export function createHealthKitStore() {
	return {
		name: 'Apple Health',
		isAvailable: () => isHealthDataAvailableAsync(),
		getAccess,

		async requestAccess() {
			const identifiers = INTAKE_KINDS.map((kind) => QUANTITY_TYPES[kind].identifier);
			await requestAuthorization({ toShare: identifiers, toRead: identifiers });
			return hasAnyAccess(await getAccess());
		},

		async write(kind, value, { at, entryId, version }) {
			const { identifier, unit } = QUANTITY_TYPES[kind];
			const date = new Date(at);
			const sample = await saveQuantitySample(identifier, unit, value, date, date, {
				[SYNC_IDENTIFIER_KEY]: entryId,
				[SYNC_VERSION_KEY]: version,
				HKWasUserEntered: true,
			});
			if (!sample) {
				throw new Error(`HealthKit did not save the ${kind} sample of entryId "${entryId}"`);
			}
			return sample.uuid;
		},

		delete: (kind, entryId) =>
			deleteOwnSamples(kind, {
				metadata: { withMetadataKey: SYNC_IDENTIFIER_KEY, value: entryId },
			}),

		deleteAll: (kind) => deleteOwnSamples(kind),

		async read(kind, since) {
			const samples = await querySamples(kind, {
				date: { startDate: since, strictStartDate: true },
				NOT: [getOwnSourceFilter()],
			});
			return samples.map(({ uuid, quantity, startDate }) => ({
				id: uuid,
				value: quantity,
				at: startDate.toISOString(),
			}));
		},
	};
}
