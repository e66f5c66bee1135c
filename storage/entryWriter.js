import { getEntryLocator } from '@/lib/entries';

import { getPartitionKey } from './keys';
import { findRow, moveEntry, upsertRows } from './partitions';

function isNewerVersion(entry, storedEntry) {
	return !storedEntry || Date.parse(entry.updatedAt) > Date.parse(storedEntry.updatedAt);
}

/** Returns an `updatedAt` that supersedes `storedEntry` even if the clock was set back. */
export function getNextUpdatedAt(storedEntry) {
	const earliestInstant = storedEntry ? Date.parse(storedEntry.updatedAt) + 1 : 0;
	return new Date(Math.max(Date.now(), earliestInstant)).toISOString();
}

/** Returns `{ previous, current }` for each of `entries` that is newer than its stored version. */
export async function findChanges(store, entries, storedMonthsById) {
	const changesById = new Map();
	for (const entry of entries) {
		const earlierChange = changesById.get(entry.id);
		const locator = getEntryLocator(entry);
		const month = storedMonthsById?.get(entry.id) ?? locator.month;
		const previous = earlierChange
			? earlierChange.previous
			: await findRow(store, { ...locator, month });
		if (isNewerVersion(entry, earlierChange?.current ?? previous)) {
			changesById.set(entry.id, { previous, current: entry });
		}
	}
	return [...changesById.values()];
}

/**
 * Stores each `{ previous, current }` of `changes`, with one write per partition.
 * `onStored(changes)` is called after each write, so that it also covers a batch that fails midway.
 */
export async function writeChanges(store, changes, onStored) {
	const batchesByKey = new Map();
	for (const change of changes) {
		const partition = getEntryLocator(change.current);
		const previousMonth = change.previous
			? getEntryLocator(change.previous).month
			: partition.month;
		if (previousMonth !== partition.month) {
			await moveEntry(store, change.current, previousMonth);
			onStored([change]);
			continue;
		}
		const key = getPartitionKey(partition);
		if (!batchesByKey.has(key)) {
			batchesByKey.set(key, { partition, batch: [] });
		}
		batchesByKey.get(key).batch.push(change);
	}
	for (const { partition, batch } of batchesByKey.values()) {
		const rows = batch.map((change) => change.current);
		await upsertRows(store, partition, rows);
		onStored(batch);
	}
}
