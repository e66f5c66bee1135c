import { useQueries } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { getEntryQueryKey } from '@/context/queryClient';
import { useRepositories } from '@/context/RuntimeProvider';
import { buildHistoryRows } from '@/lib/historyRows';

import { useEntryMonths } from './useEntryQueries';

// Further months load until the list has enough rows to scroll.
const MIN_ROW_COUNT = 20;

function combinePages(pageQueries) {
	const firstMissingIndex = pageQueries.findIndex((query) => !query.data || query.isError);
	const loadedQueries =
		firstMissingIndex === -1 ? pageQueries : pageQueries.slice(0, firstMissingIndex);
	return {
		rows: loadedQueries.flatMap(({ data }) => data.rows),
		damagedPartitions: loadedQueries.flatMap(({ data }) => data.damagedPartitions),
		isLoadingPage: firstMissingIndex !== -1,
		retryPage: pageQueries.find((query) => query.isError)?.refetch,
	};
}

/** Loads the History rows of `kinds`. Each month is one query, so a change reloads only its month. */
export function useHistory(kinds) {
	const { entryRepository } = useRepositories();
	const isFocused = useIsFocused();
	const monthsQuery = useEntryMonths(kinds);
	const [pageCount, setPageCount] = useState(1);
	const months = monthsQuery.data ?? [];

	const { rows, damagedPartitions, isLoadingPage, retryPage } = useQueries({
		queries: months.slice(0, pageCount).map((month) => ({
			queryKey: getEntryQueryKey({ name: 'historyPage', kinds, months: [month] }),
			async queryFn() {
				const page = await entryRepository.readEntries({ kinds, months: [month] });
				return { rows: buildHistoryRows(page.entries), damagedPartitions: page.damagedPartitions };
			},
			// While another screen is in front, a change only marks its month stale.
			enabled: isFocused,
			// Rows shift when an entry is added, so comparing them by index would copy each one.
			structuralSharing: false,
		})),
		combine: combinePages,
	});

	const isLoading = monthsQuery.isPending || isLoadingPage;
	const canLoadMore = !isLoading && pageCount < months.length;
	if (canLoadMore && rows.length < MIN_ROW_COUNT) {
		setPageCount(pageCount + 1);
	}

	return {
		rows,
		damagedPartitions,
		isLoading,
		retryLoad: monthsQuery.isError ? monthsQuery.refetch : retryPage,
		loadMore: () => canLoadMore && setPageCount(pageCount + 1),
	};
}
