// A stand-in for react-native-health-connect that follows its Kotlin source. `device` is the state
// of Health Connect.

export const PACKAGE_NAME = 'app.weektide';

const PAGE_SIZE = 2;

export const MealType = { UNKNOWN: 0 };
export const RecordingMethod = { RECORDING_METHOD_MANUAL_ENTRY: 3 };
export const SdkAvailabilityStatus = {
	SDK_UNAVAILABLE: 1,
	SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2,
	SDK_AVAILABLE: 3,
};

export const device = {};

export function resetDevice() {
	Object.assign(device, {
		records: [],
		recordCount: 0,
		requestedPermissions: [],
		isAllowed: () => true,
		sdkStatus: SdkAvailabilityStatus.SDK_AVAILABLE,
		isInitialized: false,
		isDeletionFailing: false,
	});
}

const createError = (code) => Object.assign(new Error(code), { code });

function checkInitialization() {
	if (!device.isInitialized) {
		throw createError('CLIENT_NOT_INITIALIZED');
	}
}

function checkPermission(accessType, recordType) {
	checkInitialization();
	const isGranted = device.requestedPermissions
		.filter(device.isAllowed)
		.some((other) => other.accessType === accessType && other.recordType === recordType);
	if (!isGranted) {
		throw createError('PERMISSION_ERROR');
	}
}

function parseInstant(text) {
	if (!text.endsWith('Z')) {
		throw createError('UNKNOWN_ERROR');
	}
	return Date.parse(text);
}

const getInstant = (record) => parseInstant(record.time ?? record.startTime);

// An unknown unit is read as grams or litres, and an absent mass as 0.
function toMass({ value, unit } = { value: 0 }) {
	const inGrams = unit === 'kilograms' ? value * 1000 : value;
	return { inGrams, inKilograms: inGrams / 1000 };
}

const toVolume = ({ value, unit }) => ({
	inMilliliters: unit === 'milliliters' ? value : value * 1000,
});

const QUANTITY_CONVERTERS = {
	Weight: ({ weight }) => ({ weight: toMass(weight) }),
	Nutrition: ({ protein }) => ({ protein: toMass(protein) }),
	Hydration: ({ volume }) => ({ volume: toVolume(volume) }),
};

function removeRecords(isMatch) {
	device.records = device.records.filter((record) => !isMatch(record));
}

/** Stores `record`, which has the shape that insertRecords takes, and returns its id. */
export function addRecord(record, dataOrigin, id = `record-${++device.recordCount}`) {
	removeRecords(({ metadata }) => metadata.id === id);
	const quantityFields = QUANTITY_CONVERTERS[record.recordType](record);
	device.records.push({
		...record,
		...quantityFields,
		metadata: { ...record.metadata, id, dataOrigin },
	});
	return id;
}

const isOwnRecord = (record, recordType) =>
	record.recordType === recordType && record.metadata.dataOrigin === PACKAGE_NAME;

const findOwnRecord = (recordType, clientRecordId) =>
	device.records.find(
		(record) =>
			isOwnRecord(record, recordType) && record.metadata.clientRecordId === clientRecordId,
	);

export const getSdkStatus = async () => device.sdkStatus;

export async function initialize() {
	device.isInitialized = true;
	return true;
}

export async function getGrantedPermissions() {
	checkInitialization();
	return device.requestedPermissions.filter(device.isAllowed);
}

export function requestPermission(permissions) {
	device.requestedPermissions = permissions;
	return getGrantedPermissions();
}

export async function insertRecords(records) {
	return records.map((record) => {
		checkPermission('write', record.recordType);
		const startInstant = getInstant(record);
		if (record.startTime && parseInstant(record.endTime) <= startInstant) {
			throw createError('ARGUMENT_VALIDATION_ERROR');
		}
		const stored = findOwnRecord(record.recordType, record.metadata.clientRecordId)?.metadata;
		const isOutdated = stored?.clientRecordVersion > record.metadata.clientRecordVersion;
		return isOutdated ? stored.id : addRecord(record, PACKAGE_NAME, stored?.id);
	});
}

export async function readRecords(recordType, { timeRangeFilter, dataOriginFilter, pageToken }) {
	checkPermission('read', recordType);
	const matches = device.records.filter(
		(record) =>
			record.recordType === recordType &&
			getInstant(record) >= parseInstant(timeRangeFilter.startTime) &&
			(dataOriginFilter?.includes(record.metadata.dataOrigin) ?? true),
	);
	const startIndex = Number(pageToken ?? 0);
	const endIndex = startIndex + PAGE_SIZE;
	return {
		records: matches.slice(startIndex, endIndex),
		pageToken: endIndex < matches.length ? String(endIndex) : null,
	};
}

export async function deleteRecordsByUuids(recordType, recordIds, clientRecordIds) {
	checkPermission('write', recordType);
	const records = clientRecordIds.map((id) => findOwnRecord(recordType, id));
	if (device.isDeletionFailing || records.includes(undefined)) {
		throw createError('UNDERLYING_ERROR');
	}
	removeRecords((record) => records.includes(record));
}

export async function deleteRecordsByTimeRange(recordType, { startTime }) {
	checkPermission('write', recordType);
	removeRecords(
		(record) => isOwnRecord(record, recordType) && getInstant(record) >= parseInstant(startTime),
	);
}
