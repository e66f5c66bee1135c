import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { startOfSecond } from 'date-fns/startOfSecond';

import { MAX_FUTURE_MINUTES } from '@/constants/limits';

import { addDaysToDate, getMonth, listDates, toDate, toTimestamp } from './dates';
import { getEntryInstant, isTombstone, toTombstone } from './entries';
import { buildIntakeFields } from './entryFields';

const IMPORT_DAY_COUNT = 30;
const MARGIN_DAY_COUNT = 2;

/** Returns the Date from which samples are read. Like a timestamp, it has no milliseconds. */
export const getImportStart = (now) => startOfSecond(now - IMPORT_DAY_COUNT * millisecondsInDay);

/** Returns the months that can hold an import of the period, whichever zone it was dated in. */
export function getImportMonths(now) {
	const firstDate = addDaysToDate(toDate(getImportStart(now)), -MARGIN_DAY_COUNT);
	const dates = listDates(firstDate, IMPORT_DAY_COUNT + 2 * MARGIN_DAY_COUNT + 1);
	return [...new Set(dates.map(getMonth))];
}

// An import's `updatedAt` starts at its sample's time and grows by 1 ms per change. A deletion by
// the user is therefore newer, even if it is concurrent or arrives in a backup.
const incrementUpdatedAt = (entry) => new Date(Date.parse(entry.updatedAt) + 1).toISOString();

function buildImport(kind, { id, value, at }) {
	return {
		...buildIntakeFields({ kind, at: toTimestamp(new Date(at)), value }),
		id: `health:${id}`,
		healthSampleId: id,
		origin: 'health',
		source: 'phone',
		updatedAt: new Date(at).toISOString(),
		deletedAt: null,
	};
}

// Unlike an import that the user deleted, this one returns if its sample does.
function buildMissingSampleTombstone(entry, now) {
	const tombstone = toTombstone(entry, now.toISOString());
	return { ...tombstone, updatedAt: incrementUpdatedAt(entry), isSampleMissing: true };
}

function shouldReplace(storedEntry, entry) {
	if (isTombstone(storedEntry)) {
		return Boolean(storedEntry.isSampleMissing);
	}
	return (
		storedEntry.value !== entry.value || getEntryInstant(storedEntry) !== getEntryInstant(entry)
	);
}

/**
 * Returns the entries and tombstones to save so that the imports of `kind` match `samples`, a
 * complete read from getImportStart(now). `storedEntries` covers getImportMonths(now) and includes
 * tombstones.
 */
export function reconcileImports({ kind, samples, storedEntries, now }) {
	const startInstant = getImportStart(now).getTime();
	const endInstant = now.getTime() + MAX_FUTURE_MINUTES * millisecondsInMinute;
	const isInPeriod = (entry) =>
		getEntryInstant(entry) >= startInstant && getEntryInstant(entry) <= endInstant;

	const imports = samples.map((sample) => buildImport(kind, sample)).filter(isInPeriod);
	// HealthKit reports a read denial as an empty result.
	if (imports.length === 0) {
		return [];
	}

	const storedEntriesById = new Map(storedEntries.map((entry) => [entry.id, entry]));
	const changedImports = imports.flatMap((entry) => {
		const storedEntry = storedEntriesById.get(entry.id);
		if (!storedEntry) {
			return [entry];
		}
		const updatedAt = incrementUpdatedAt(storedEntry);
		return shouldReplace(storedEntry, entry) ? [{ ...entry, updatedAt }] : [];
	});

	const importIds = new Set(imports.map(({ id }) => id));
	const tombstones = storedEntries
		.filter((entry) => entry.origin === 'health' && !isTombstone(entry))
		.filter((entry) => isInPeriod(entry) && !importIds.has(entry.id))
		.map((entry) => buildMissingSampleTombstone(entry, now));

	return [...changedImports, ...tombstones];
}
