import { ENTRY_KINDS } from '@/constants/entryKinds';
import { SITES } from '@/constants/sites';
import { SYMPTOM_LABELS } from '@/constants/symptoms';
import { getEntryLocator, getEntryTime, isTombstone } from '@/lib/entries';

import { getPartitionKey, STORAGE_KEYS } from './keys';

// A partition is an array of rows. A row is an entry, a tombstone, or the pointer
// `{ id, movedTo: month }` that replaces an entry whose month was edited.

export const isPointer = (row) => row.movedTo !== undefined;

function hasContent(entry) {
	switch (entry.kind) {
		case 'shot':
			return SITES.includes(entry.site);
		case 'pill':
			return typeof entry.timerEndsAt === 'string';
		case 'side_effect':
			return (
				entry.symptoms.length > 0 && entry.symptoms.every(({ kind }) => kind in SYMPTOM_LABELS)
			);
		default:
			return typeof entry.value === 'number';
	}
}

// A structural check: validating every row with zod would dominate launch time.
function isValidRow(row) {
	if (typeof row?.id !== 'string') {
		return false;
	}
	return (
		isPointer(row) ||
		(ENTRY_KINDS.includes(row.kind) &&
			!Number.isNaN(Date.parse(getEntryTime(row))) &&
			(isTombstone(row) || hasContent(row)))
	);
}

function parseRows(rows) {
	if (!Array.isArray(rows) || !rows.every(isValidRow)) {
		throw new TypeError('A partition must be an array of entry, tombstone and pointer rows');
	}
	return rows;
}

/** Returns each of `partitions` with `rows` and `isCorrupt`. A corrupt partition has no rows. */
export async function readPartitions(store, partitions) {
	const results = await store.readMany(partitions.map(getPartitionKey), parseRows);
	return partitions.map((partition, index) => ({
		...partition,
		rows: results[index].value ?? [],
		isCorrupt: Boolean(results[index].error),
	}));
}

async function readRows(store, partition) {
	const [{ rows }] = await readPartitions(store, [partition]);
	return rows;
}

/** Returns the entry or tombstone at `locator`, following pointers, or null. */
export async function findRow(store, { id, kind, month }) {
	const rows = await readRows(store, { kind, month });
	const row = rows.find((candidate) => candidate.id === id) ?? null;
	return row && isPointer(row) ? findRow(store, { id, kind, month: row.movedTo }) : row;
}

/** Adds `newRows` to `partition`, replacing the rows that have the same ids. */
export async function upsertRows(store, partition, newRows) {
	const rowsById = new Map();
	for (const row of [...(await readRows(store, partition)), ...newRows]) {
		rowsById.set(row.id, row);
	}
	await store.write(getPartitionKey(partition), [...rowsById.values()]);
}

/** Stores `entry` in its month and leaves a pointer in `previousMonth`. Survives interruption. */
export async function moveEntry(store, entry, previousMonth) {
	await store.write(STORAGE_KEYS.pendingMove, { entry, previousMonth });
	await finishPendingMove(store);
}

/** Returns whether a move was pending. */
export async function finishPendingMove(store) {
	const pendingMove = await store.read(STORAGE_KEYS.pendingMove);
	if (pendingMove === null) {
		return false;
	}
	const { entry, previousMonth } = pendingMove;
	const { id, kind, month } = getEntryLocator(entry);
	await upsertRows(store, { kind, month }, [entry]);
	await upsertRows(store, { kind, month: previousMonth }, [{ id, movedTo: month }]);
	await store.removeMany([STORAGE_KEYS.pendingMove]);
	return true;
}
