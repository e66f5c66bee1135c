import { useNow } from '@/context/ClockProvider';
import { getMonth, toDate } from '@/lib/dates';
import { filterByDate } from '@/lib/entries';

import { useRecentEntries } from './useEntryQueries';

/** Returns `formatEntries(entries)` for today's entries of `kind`, or the text of the load state. */
export function useTodaySummary(kind, formatEntries) {
	const { data, isPending, isError } = useRecentEntries([kind]);
	const todayDate = toDate(useNow());
	if (isPending) {
		return '…';
	}
	const isUnreadable =
		isError || data.corruptPartitions.some(({ month }) => month === getMonth(todayDate));
	return isUnreadable ? 'Couldn’t load' : formatEntries(filterByDate(data.entries, todayDate));
}
