/** Returns every stored entry in id order, so that two logs can be compared. */
export async function readLog({ entryRepository }, options) {
	const { entries } = await entryRepository.readEntries(options);
	return entries.sort((first, second) => (first.id < second.id ? -1 : 1));
}
