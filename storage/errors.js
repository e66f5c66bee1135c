export class CorruptValueError extends Error {
	name = 'CorruptValueError';

	constructor(key, cause) {
		super(`The value stored under key "${key}" cannot be parsed`, { cause });
	}
}

export class NewerSchemaError extends Error {
	name = 'NewerSchemaError';

	constructor(storedVersion, supportedVersion) {
		super(`Stored schemaVersion ${storedVersion} is newer than version ${supportedVersion}`);
	}
}

export class EntryNotFoundError extends Error {
	name = 'EntryNotFoundError';

	constructor({ id, kind, month }) {
		super(`No ${kind} entry with id "${id}" exists in month ${month}`);
	}
}
