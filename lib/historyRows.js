import { getEntryDate, sortNewestFirst } from './entries';
import { formatDayTotals } from './entryText';

/**
 * Returns the list rows of `entries`, newest first: for each date a 'day' row, then its 'entry' rows.
 * `isFirst` and `isLast` give an entry's position within its day.
 */
export function buildHistoryRows(entries) {
	const entriesByDate = {};
	for (const entry of sortNewestFirst(entries)) {
		(entriesByDate[getEntryDate(entry)] ??= []).push(entry);
	}
	return Object.keys(entriesByDate)
		.sort()
		.reverse()
		.flatMap((date) => {
			const dayEntries = entriesByDate[date];
			return [
				{ type: 'day', key: date, date, totalsText: formatDayTotals(dayEntries) },
				...dayEntries.map((entry, index) => ({
					type: 'entry',
					key: entry.id,
					entry,
					isFirst: index === 0,
					isLast: index === dayEntries.length - 1,
				})),
			];
		});
}
