import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { ENTRY_KINDS } from '@/constants/entryKinds';
import { useNow } from '@/context/ClockProvider';
import { getEntryQueryKey } from '@/context/queryClient';
import { useRepositories } from '@/context/RuntimeProvider';
import { toDate } from '@/lib/dates';
import { isTombstone } from '@/lib/entries';
import { readAllEntries } from '@/storage/readAllEntries';
import { readRecentEntries, readShotLog } from '@/storage/snapshot';

/** Loads the result of readShotLog. */
export function useShotLog() {
	const repositories = useRepositories();
	return useQuery({
		queryKey: getEntryQueryKey({ name: 'shotLog', kinds: ['shot'] }),
		queryFn: () => readShotLog(repositories),
	});
}

/** Loads `{ entries, corruptPartitions }` of `kinds` for the last seven days. */
export function useRecentEntries(kinds) {
	const repositories = useRepositories();
	const todayDate = toDate(useNow());
	return useQuery({
		queryKey: getEntryQueryKey({ name: 'recent', kinds, parameters: [todayDate] }),
		queryFn: () => readRecentEntries(repositories, todayDate, kinds),
		placeholderData: keepPreviousData,
	});
}

export function useLatestWeight() {
	const { entryRepository } = useRepositories();
	return useQuery({
		queryKey: getEntryQueryKey({ name: 'latest', kinds: ['weight'] }),
		queryFn: () => entryRepository.readLatestEntry('weight'),
	});
}

/** Loads the number of entries. It reads every month, so only a rare screen uses it. */
export function useEntryCount() {
	const { entryRepository } = useRepositories();
	return useQuery({
		queryKey: getEntryQueryKey({ name: 'count', kinds: ENTRY_KINDS }),
		queryFn: async () => (await readAllEntries(entryRepository)).entries.length,
	});
}

/** Loads the entry at `locator` once, as the initial value of an editor; null if it is deleted. */
export function useEntryForEditing(locator) {
	const { entryRepository } = useRepositories();
	return useQuery({
		queryKey: ['entryForEditing', locator],
		async queryFn() {
			const entry = await entryRepository.findEntry(locator);
			return entry && !isTombstone(entry) ? entry : null;
		},
		gcTime: 0,
	});
}

/** Loads the months that have entries of `kinds`, newest first. */
export function useEntryMonths(kinds) {
	const { entryRepository } = useRepositories();
	return useQuery({
		queryKey: getEntryQueryKey({ name: 'months', kinds }),
		queryFn: async () => (await entryRepository.listMonths(kinds)).reverse(),
	});
}
