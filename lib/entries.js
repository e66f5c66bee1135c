import { getMonth, getTimestampDate } from './dates';

/** Returns the name of the field that holds the timestamp of an entry of `kind`. */
export const getTimeField = (kind) => (kind === 'shot' || kind === 'pill' ? 'takenAt' : 'at');

export const getEntryTime = (entry) => entry.takenAt ?? entry.at;
export const getEntryInstant = (entry) => Date.parse(getEntryTime(entry));

/** Returns the calendar date at the place where `entry` was logged. */
export const getEntryDate = (entry) => getTimestampDate(getEntryTime(entry));

/** Returns the values that find `entry` in storage. */
export function getEntryLocator(entry) {
	return { id: entry.id, kind: entry.kind, month: getMonth(getEntryTime(entry)) };
}

export const isTombstone = (entry) => Boolean(entry.deletedAt);

/** Returns the tombstone of `entry`: its identity and time, without what the user recorded. */
export function toTombstone(entry, deletedAt) {
	const { id, kind, source, updatedAt } = entry;
	const tombstone = {
		id,
		kind,
		source,
		updatedAt,
		deletedAt,
		[getTimeField(kind)]: getEntryTime(entry),
	};
	return entry.origin ? { ...tombstone, origin: entry.origin } : tombstone;
}

/** Returns a copy of `entries` ordered by instant. Equal instants keep their order. */
export function sortOldestFirst(entries) {
	return entries
		.map((entry, index) => ({ entry, index, instant: getEntryInstant(entry) }))
		.sort((first, second) => first.instant - second.instant || first.index - second.index)
		.map(({ entry }) => entry);
}

export const sortNewestFirst = (entries) => sortOldestFirst(entries).reverse();

/** Returns the non-deleted entry with the latest instant, or null. */
export function getLatestEntry(entries) {
	let latestEntry = null;
	let latestInstant = -Infinity;
	for (const entry of entries) {
		const instant = getEntryInstant(entry);
		if (!isTombstone(entry) && instant >= latestInstant) {
			latestEntry = entry;
			latestInstant = instant;
		}
	}
	return latestEntry;
}

export const filterByKind = (entries, kind) => entries.filter((entry) => entry.kind === kind);

export function filterByDate(entries, date) {
	return entries.filter((entry) => getEntryDate(entry) === date);
}

export function sumValues(entries, kind) {
	return filterByKind(entries, kind).reduce((total, entry) => total + entry.value, 0);
}
