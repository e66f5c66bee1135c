import { ENTRY_KINDS } from '@/constants/entryKinds';
import { createEmitter } from '@/lib/emitter';
import { getEntryLocator, getLatestEntry, isTombstone, toTombstone } from '@/lib/entries';

import { findChanges, getNextUpdatedAt, writeChanges } from './entryWriter';
import { EntryNotFoundError } from './errors';
import { listPartitionMonths, listPartitions } from './partitionIndex';
import { findRow, isPointer, readPartitions } from './partitions';

const isActiveEntry = (row) => !isPointer(row) && !isTombstone(row);

/**
 * Listeners receive `{ changes: [{ previous, current }], writer }` after each stored write.
 * `writer` is 'user', 'watch', 'health' or 'backup'; `previous` is null for a new entry.
 */
export function createEntryRepository(database) {
	const emitter = createEmitter();

	const commitChanges = (store, changes, writer) =>
		writeChanges(store, changes, (storedChanges) =>
			emitter.emit({ changes: storedChanges, writer }),
		);

	/** Stores `getNextEntry(previous)` with a superseding `updatedAt`, unless it returns null. */
	function writeLocally(entry, writer, getNextEntry) {
		return database.runExclusive(async (store) => {
			const previous = await findRow(store, getEntryLocator(entry));
			const nextEntry = getNextEntry(previous);
			if (!nextEntry) {
				return null;
			}
			const change = { previous, current: { ...nextEntry, updatedAt: getNextUpdatedAt(previous) } };
			await commitChanges(store, [change], writer);
			return change;
		});
	}

	return {
		subscribe: emitter.subscribe,

		/**
		 * Stores each of the complete `entries` that is newer than its stored version, and returns the
		 * changes. The stored version is looked up from the entry's own month; `storedMonthsById`
		 * (a Map) supplies the month for entries whose time may have been edited elsewhere.
		 */
		saveEntries: (entries, { writer, storedMonthsById }) =>
			database.runExclusive(async (store) => {
				const changes = await findChanges(store, entries, storedMonthsById);
				await commitChanges(store, changes, writer);
				return changes;
			}),

		/** Stores `fields` as an active entry and returns it. Also restores a deleted entry. */
		async createEntry(fields, { writer = 'user' } = {}) {
			const change = await writeLocally(fields, writer, () => ({
				source: 'phone',
				...fields,
				deletedAt: null,
			}));
			return change.current;
		},

		/** Applies `fieldChanges` to the stored version of `entry`. Rejects if it is deleted. */
		async updateEntry(entry, fieldChanges, { writer = 'user' } = {}) {
			const change = await writeLocally(entry, writer, (previous) => {
				if (!previous || isTombstone(previous)) {
					throw new EntryNotFoundError(getEntryLocator(entry));
				}
				return { ...previous, ...fieldChanges };
			});
			return change.current;
		},

		/** Replaces `entry` with a tombstone. Returns the deleted version, or null if there was none. */
		async deleteEntry(entry, { writer = 'user' } = {}) {
			const change = await writeLocally(entry, writer, (previous) =>
				previous && !isTombstone(previous) ? toTombstone(previous, new Date().toISOString()) : null,
			);
			return change?.previous ?? null;
		},

		/**
		 * Sets `healthSampleId` without changing `updatedAt`, provided that `entry` is still the stored
		 * version. Returns whether it was.
		 */
		patchHealthSampleId: (entry, healthSampleId) =>
			database.runExclusive(async (store) => {
				const previous = await findRow(store, getEntryLocator(entry));
				if (previous?.updatedAt !== entry.updatedAt || isTombstone(previous)) {
					return false;
				}
				const current = { ...previous, healthSampleId };
				await commitChanges(store, [{ previous, current }], 'health');
				return true;
			}),

		/** Returns the entry or tombstone at `locator` (see getEntryLocator), or null. */
		findEntry: (locator) => database.runExclusive((store) => findRow(store, locator)),

		/** Returns the months that have a partition of one of `kinds`, oldest first. */
		listMonths: (kinds = ENTRY_KINDS) =>
			database.runExclusive((store) => listPartitionMonths(store, kinds)),

		/**
		 * Returns `{ entries, damagedPartitions }` for `kinds` in `months` (default: all), unordered.
		 * A damaged partition `{ kind, month, isCorrupt }` is corrupt now, or was and is quarantined.
		 */
		readEntries: ({ kinds = ENTRY_KINDS, months, shouldIncludeTombstones = false } = {}) =>
			database.runExclusive(async (store) => {
				const partitions = await readPartitions(store, await listPartitions(store, kinds, months));
				const isIncluded = shouldIncludeTombstones ? (row) => !isPointer(row) : isActiveEntry;
				return {
					entries: partitions.flatMap(({ rows }) => rows.filter(isIncluded)),
					damagedPartitions: partitions
						.filter(({ isCorrupt, isQuarantined }) => isCorrupt || isQuarantined)
						.map(({ kind, month, isCorrupt }) => ({ kind, month, isCorrupt })),
				};
			}),

		/** Returns the latest entry of `kind`, or null if there is none or it may be unreadable. */
		readLatestEntry: (kind) =>
			database.runExclusive(async (store) => {
				const partitions = await listPartitions(store, [kind]);
				for (const partition of partitions.reverse()) {
					const [{ rows, isCorrupt }] = await readPartitions(store, [partition]);
					const latestEntry = getLatestEntry(rows.filter(isActiveEntry));
					if (latestEntry || isCorrupt) {
						return latestEntry;
					}
				}
				return null;
			}),
	};
}
