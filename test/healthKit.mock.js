// A stand-in for @kingstinct/react-native-healthkit that follows its Swift source. `device` is the
// state of HealthKit.

const UNITS = {
	HKQuantityTypeIdentifierBodyMass: 'kg',
	HKQuantityTypeIdentifierDietaryProtein: 'g',
	HKQuantityTypeIdentifierDietaryWater: 'mL',
};
const APP_SOURCE = { bundleIdentifier: 'app.weektide' };

export const AuthorizationStatus = { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 };

export const device = {};

export function resetDevice() {
	Object.assign(device, {
		samples: [],
		sampleCount: 0,
		request: null,
		deniedTypes: [],
		isAvailable: true,
		isSaveUnsuccessful: false,
	});
}

export function addSample(fields) {
	device.sampleCount += 1;
	const sample = { uuid: `UUID-${device.sampleCount}`, metadata: {}, ...fields };
	device.samples.push(sample);
	return sample;
}

export const isHealthDataAvailableAsync = async () => device.isAvailable;
export const currentAppSource = () => APP_SOURCE;

export async function requestAuthorization(request) {
	device.request = request;
	return true;
}

export function authorizationStatusFor(type) {
	if (!device.request?.toShare.includes(type)) {
		return AuthorizationStatus.notDetermined;
	}
	const isDenied = device.deniedTypes.includes(type);
	return isDenied ? AuthorizationStatus.sharingDenied : AuthorizationStatus.sharingAuthorized;
}

function checkUnit(type, unit) {
	if (UNITS[type] !== unit) {
		throw new Error(`Unit "${unit}" is not the storage unit of type "${type}"`);
	}
}

function checkSharing(type) {
	if (authorizationStatusFor(type) !== AuthorizationStatus.sharingAuthorized) {
		throw new Error('Not authorized');
	}
}

function isMatch(sample, { date, metadata, sources, NOT }) {
	return (
		(!date || sample.startDate >= date.startDate) &&
		(!metadata || sample.metadata[metadata.withMetadataKey] === metadata.value) &&
		(!sources || sources.includes(sample.source)) &&
		(!NOT || !NOT.every((filter) => isMatch(sample, filter)))
	);
}

const findSamples = (type, filter) =>
	device.samples.filter((sample) => sample.quantityType === type && isMatch(sample, filter));

function removeSamples(samples) {
	device.samples = device.samples.filter((sample) => !samples.includes(sample));
}

export async function saveQuantitySample(type, unit, quantity, startDate, endDate, metadata) {
	checkSharing(type);
	checkUnit(type, unit);
	if (device.isSaveUnsuccessful) {
		return undefined;
	}
	const syncIdentifier = metadata.HKMetadataKeySyncIdentifier;
	const [storedSample] = syncIdentifier
		? findSamples(type, {
				metadata: { withMetadataKey: 'HKMetadataKeySyncIdentifier', value: syncIdentifier },
			})
		: [];
	const fields = { quantityType: type, quantity, startDate, endDate, metadata, source: APP_SOURCE };
	const sample = addSample(fields);
	const isOutdated =
		storedSample?.metadata.HKMetadataKeySyncVersion >= metadata.HKMetadataKeySyncVersion;
	removeSamples([isOutdated ? sample : storedSample]);
	return sample;
}

export async function queryQuantitySamples(type, { filter, unit, limit }) {
	checkUnit(type, unit);
	return findSamples(type, filter).slice(0, limit > 0 ? limit : undefined);
}

export async function deleteObjects(type, filter) {
	checkSharing(type);
	const samples = findSamples(type, filter).filter(({ source }) => source === APP_SOURCE);
	if (samples.length === 0) {
		throw new Error('No data available for the specified predicate');
	}
	removeSamples(samples);
	return samples.length;
}
