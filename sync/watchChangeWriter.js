import { getMonth } from '@/lib/dates';
import { buildWatchEntry, getPatchedFields, isPatch, PATCHED_KINDS } from '@/lib/watchChanges';
import { EntryNotFoundError } from '@/storage/errors';
import { readShotLog } from '@/storage/snapshot';

const WRITE_OPTIONS = { writer: 'watch' };

async function precedesDataDeletion({ deletionTimeRepository }, change) {
	const deletedAt = await deletionTimeRepository.read();
	return deletedAt !== null && Date.parse(change.updatedAt) <= Date.parse(deletedAt);
}

async function writeEntry(repositories, change) {
	const { entryRepository } = repositories;
	const shots =
		change.payload.type === 'side_effect' ? (await readShotLog(repositories)).shots : [];
	const entry = buildWatchEntry(change, shots);
	await entryRepository.saveEntries([entry], WRITE_OPTIONS);
	// Delete all data can be queued between the caller's check and the write.
	if (await precedesDataDeletion(repositories, change)) {
		await entryRepository.deleteEntry(entry, WRITE_OPTIONS);
	}
}

async function writePatch({ entryRepository, regimenRepository }, change) {
	const { type, entryId, at } = change.payload;
	const locator = { id: entryId, kind: PATCHED_KINDS[type], month: getMonth(at) };
	const regimen = await regimenRepository.read();
	const entry = await entryRepository.findEntry(locator);
	const fields = getPatchedFields(change, entry, regimen);
	if (!fields) {
		return;
	}
	try {
		await entryRepository.updateEntry(entry, fields, WRITE_OPTIONS);
	} catch (error) {
		// An entry that was deleted after the lookup needs no patch.
		if (!(error instanceof EntryNotFoundError)) {
			throw error;
		}
	}
}

/** Stores the validated `change`, unless a later write or Delete all data supersedes it. */
export async function writeWatchChange(repositories, change) {
	if (await precedesDataDeletion(repositories, change)) {
		return;
	}
	await (isPatch(change) ? writePatch(repositories, change) : writeEntry(repositories, change));
}
