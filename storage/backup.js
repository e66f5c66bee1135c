import { toDate } from '@/lib/dates';
import { getEntryLocator } from '@/lib/entries';
import { groupInSlices, mapInSlices, scaleProgress, splitIntoChunks } from '@/lib/timeSlicing';
import { BACKUP_FORMAT, BACKUP_VERSION, backupSettingsSchema } from '@/schemas/backup';

import { getPartitionKey } from './keys';
import { readAllEntries } from './readAllEntries';

/** Returns `{ file, damagedPartitions }`, where `file` is the input of `FileTransfer.shareFile`. */
export async function createBackupFile(repositories, onProgress) {
	const now = new Date();
	const header = {
		format: BACKUP_FORMAT,
		version: BACKUP_VERSION,
		createdAt: now.toISOString(),
		regimen: await repositories.regimenRepository.read(),
		settings: backupSettingsSchema.parse(await repositories.settingsRepository.read()),
	};
	const { entries, damagedPartitions } = await readAllEntries(repositories.entryRepository, {
		shouldIncludeTombstones: true,
		onProgress: scaleProgress(onProgress, 0, 0.6),
	});
	// One JSON.stringify call on the whole log would block the screen.
	const entryChunks = await mapInSlices(
		splitIntoChunks(entries),
		(chunk) => JSON.stringify(chunk).slice(1, -1),
		scaleProgress(onProgress, 0.6, 1),
	);
	const file = {
		name: `weektide-backup-${toDate(now)}.json`,
		mimeType: 'application/json',
		content: `${JSON.stringify(header).slice(0, -1)},"entries":[${entryChunks.join(',')}]}`,
	};
	return { file, damagedPartitions };
}

async function readStoredMonthsById(entryRepository, onProgress) {
	const { entries } = await readAllEntries(entryRepository, {
		shouldIncludeTombstones: true,
		onProgress,
	});
	const storedMonthsById = new Map();
	await mapInSlices(splitIntoChunks(entries), (chunk) =>
		chunk.forEach((entry) => storedMonthsById.set(entry.id, getEntryLocator(entry).month)),
	);
	return storedMonthsById;
}

/**
 * Merges the entries of the validated `backup` and returns how many changed. It is idempotent, so an
 * interrupted restore completes when it runs again.
 */
export async function restoreEntries({ entryRepository }, backup, onProgress) {
	const storedMonthsById = await readStoredMonthsById(
		entryRepository,
		scaleProgress(onProgress, 0, 0.2),
	);
	const changeCounts = await mapInSlices(
		await groupInSlices(backup.entries, (entry) => getPartitionKey(getEntryLocator(entry))),
		async (entries) => {
			const changes = await entryRepository.saveEntries(entries, {
				writer: 'backup',
				storedMonthsById,
			});
			changes.forEach(({ current }) =>
				storedMonthsById.set(current.id, getEntryLocator(current).month),
			);
			return changes.length;
		},
		scaleProgress(onProgress, 0.2, 1),
	);
	return changeCounts.reduce((total, count) => total + count, 0);
}

/** Restores the settings and the regimen. The regimen is last, because storing it ends onboarding. */
export async function restoreRecords({ regimenRepository, settingsRepository }, backup) {
	await settingsRepository.update((settings) => ({
		...settings,
		...backup.settings,
		lastBackupAt: backup.createdAt,
	}));
	await regimenRepository.write(backup.regimen);
}
