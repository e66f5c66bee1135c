import { mapInSlices } from '@/lib/timeSlicing';

/** Like `readEntries` for the whole log, without blocking the screen while it is parsed. */
export async function readAllEntries(
	entryRepository,
	{ shouldIncludeTombstones, onProgress } = {},
) {
	// Each month is parsed into the cache first. The one read that follows is a consistent snapshot.
	await mapInSlices(
		await entryRepository.listMonths(),
		(month) => entryRepository.readEntries({ months: [month] }),
		onProgress,
	);
	return entryRepository.readEntries({ shouldIncludeTombstones });
}
