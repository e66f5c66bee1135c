import {
	deleteRecordsByTimeRange,
	deleteRecordsByUuids,
	getGrantedPermissions,
	getSdkStatus,
	initialize,
	insertRecords,
	MealType,
	readRecords,
	RecordingMethod,
	requestPermission,
	SdkAvailabilityStatus,
} from 'react-native-health-connect';

import { INTAKE_KINDS } from '@/constants/entryKinds';
import { hasAnyAccess } from '@/lib/health';

// The library parses times with Instant.parse, which accepts only UTC on older Android versions.
// An interval must end after it starts.
const toInterval = (date) => ({
	startTime: date.toISOString(),
	endTime: new Date(date.getTime() + 1).toISOString(),
});

const RECORD_FORMATS = {
	protein: {
		recordType: 'Nutrition',
		buildFields: (value, date) => ({
			...toInterval(date),
			protein: { value, unit: 'grams' },
			mealType: MealType.UNKNOWN,
		}),
		getValue: (record) => record.protein.inGrams,
	},
	water: {
		recordType: 'Hydration',
		buildFields: (value, date) => ({ ...toInterval(date), volume: { value, unit: 'milliliters' } }),
		getValue: (record) => record.volume.inMilliliters,
	},
	weight: {
		recordType: 'Weight',
		buildFields: (value, date) => ({
			time: date.toISOString(),
			weight: { value, unit: 'kilograms' },
		}),
		getValue: (record) => record.weight.inKilograms,
	},
};

const getRecordType = (kind) => RECORD_FORMATS[kind].recordType;

const PERMISSIONS = INTAKE_KINDS.flatMap((kind) =>
	['read', 'write'].map((accessType) => ({ accessType, recordType: getRecordType(kind) })),
);

const toTimeRangeFilter = (since) => ({ operator: 'after', startTime: since.toISOString() });

const ALL_TIME_FILTER = toTimeRangeFilter(new Date(0));

function toAccess(permissions) {
	const listKinds = (accessType) =>
		INTAKE_KINDS.filter((kind) =>
			permissions.some(
				(permission) =>
					permission.accessType === accessType && permission.recordType === getRecordType(kind),
			),
		);
	return { readableKinds: listKinds('read'), writableKinds: listKinds('write') };
}

async function readAllPages(kind, options) {
	const records = [];
	let pageToken;
	do {
		const pageOptions = pageToken ? { ...options, pageToken } : options;
		const page = await readRecords(getRecordType(kind), pageOptions);
		records.push(...page.records);
		pageToken = page.pageToken;
	} while (pageToken);
	return records;
}

/**
 * @param {string} packageName This app's package, which is the `dataOrigin` of its records.
 * @returns {import('./healthStore').HealthStore}
 */
export function createHealthConnectStore(packageName) {
	let isInitialized = false;

	async function initializeClient() {
		isInitialized ||= await initialize();
	}

	async function hasOwnRecord(kind, entryId) {
		const records = await readAllPages(kind, {
			timeRangeFilter: ALL_TIME_FILTER,
			dataOriginFilter: [packageName],
		});
		return records.some(({ metadata }) => metadata.clientRecordId === entryId);
	}

	return {
		name: 'Health Connect',

		isAvailable: async () => (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE,

		async requestAccess() {
			await initializeClient();
			return hasAnyAccess(toAccess(await requestPermission(PERMISSIONS)));
		},

		async getAccess() {
			await initializeClient();
			return toAccess(await getGrantedPermissions());
		},

		async write(kind, value, { at, entryId, version }) {
			await initializeClient();
			const { recordType, buildFields } = RECORD_FORMATS[kind];
			const metadata = {
				clientRecordId: entryId,
				clientRecordVersion: version,
				recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
			};
			const [recordId] = await insertRecords([
				{ recordType, metadata, ...buildFields(value, new Date(at)) },
			]);
			return recordId;
		},

		async delete(kind, entryId) {
			await initializeClient();
			try {
				await deleteRecordsByUuids(getRecordType(kind), [], [entryId]);
			} catch (error) {
				// Health Connect reports an unknown id with the same error as an IPC failure.
				if (error.code !== 'UNDERLYING_ERROR' || (await hasOwnRecord(kind, entryId))) {
					throw error;
				}
			}
		},

		async deleteAll(kind) {
			await initializeClient();
			// Health Connect limits a deletion to the records of the calling app.
			await deleteRecordsByTimeRange(getRecordType(kind), ALL_TIME_FILTER);
		},

		async read(kind, since) {
			await initializeClient();
			const records = await readAllPages(kind, { timeRangeFilter: toTimeRangeFilter(since) });
			const samples = records
				.filter(({ metadata }) => metadata.dataOrigin !== packageName)
				.map((record) => ({
					id: record.metadata.id,
					value: RECORD_FORMATS[kind].getValue(record),
					at: new Date(record.time ?? record.startTime).toISOString(),
				}));
			// The library reports a meal without protein as 0 g.
			return samples.filter(({ value }) => value > 0);
		},
	};
}
