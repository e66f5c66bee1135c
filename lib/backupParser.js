import { BACKUP_FORMAT, BACKUP_VERSION, backupSchema } from '@/schemas/backup';
import { activeEntrySchema, tombstoneSchema } from '@/schemas/entries';

import { getEntryDate, isTombstone } from './entries';
import { mapInSlices, splitIntoChunks } from './timeSlicing';

export const MAX_BACKUP_BYTES = 50 * 1024 * 1024;

const CSV_HEADER_PATTERN = /^"?type"?[,;\t]"?datetime_iso/;

/** `reason` is 'tooLarge', 'empty', 'csv', 'truncated', 'notBackup', 'newerVersion' or 'invalidData'. */
export class InvalidBackupError extends Error {
	name = 'InvalidBackupError';

	constructor(reason, fieldPath) {
		super(`Invalid backup: reason "${reason}"${fieldPath ? ` at ${fieldPath}` : ''}`);
		this.reason = reason;
		this.fieldPath = fieldPath;
	}
}

function classifyUnparseableText(text, fileName) {
	if (text === '') {
		return 'empty';
	}
	if (text.includes(`"${BACKUP_FORMAT}"`)) {
		return 'truncated';
	}
	return CSV_HEADER_PATTERN.test(text) || /\.csv$/i.test(fileName) ? 'csv' : 'notBackup';
}

function parseJson(fileText, fileName) {
	// trim() also removes a byte order mark.
	const text = fileText.trim();
	try {
		return JSON.parse(text);
	} catch {
		throw new InvalidBackupError(classifyUnparseableText(text, fileName));
	}
}

function validateValue(schema, value, pathPrefix = []) {
	const { data, error } = schema.safeParse(value);
	if (error) {
		throw new InvalidBackupError('invalidData', [...pathPrefix, ...error.issues[0].path].join('.'));
	}
	return data;
}

async function validateEntries(values, onProgress) {
	const entries = [];
	const validateChunk = (chunk) => {
		for (const value of chunk) {
			const schema = value?.deletedAt ? tombstoneSchema : activeEntrySchema;
			entries.push(validateValue(schema, value, ['entries', entries.length]));
		}
	};
	await mapInSlices(splitIntoChunks(values), validateChunk, onProgress);
	return entries;
}

/**
 * Validates the whole `file` (`{ name, size, readText }`) and returns its backup. Rejects with
 * InvalidBackupError.
 */
export async function parseBackupFile(file, onProgress) {
	if (file.size > MAX_BACKUP_BYTES) {
		throw new InvalidBackupError('tooLarge');
	}
	const value = parseJson(await file.readText(), file.name);
	if (value?.format !== BACKUP_FORMAT) {
		throw new InvalidBackupError('notBackup');
	}
	if (value.version > BACKUP_VERSION) {
		throw new InvalidBackupError('newerVersion');
	}
	const backup = validateValue(backupSchema, value);
	return { ...backup, entries: await validateEntries(backup.entries, onProgress) };
}

/** Returns the count and date range of the non-deleted entries; the dates are null without any. */
export function summarizeBackup({ entries }) {
	const summary = { entryCount: 0, firstDate: null, lastDate: null };
	for (const entry of entries) {
		if (!isTombstone(entry)) {
			const date = getEntryDate(entry);
			summary.entryCount += 1;
			if (summary.firstDate === null || date < summary.firstDate) {
				summary.firstDate = date;
			}
			if (summary.lastDate === null || date > summary.lastDate) {
				summary.lastDate = date;
			}
		}
	}
	return summary;
}
