import { millisecondsInWeek } from 'date-fns/constants';

import { formatCsv } from '@/lib/csv';
import { toDate } from '@/lib/dates';
import { getEntryInstant } from '@/lib/entries';
import { groupInSlices, mapInSlices, scaleProgress } from '@/lib/timeSlicing';

import { readAllEntries } from './readAllEntries';

const getWeekIndex = (entry) => Math.floor(getEntryInstant(entry) / millisecondsInWeek);

/** Returns `{ file, damagedPartitions }`, where `file` is the input of `FileTransfer.shareFile`. */
export async function createCsvFile({ entryRepository, settingsRepository }, onProgress) {
	const { weightUnit } = await settingsRepository.read();
	const { entries, damagedPartitions } = await readAllEntries(entryRepository, {
		onProgress: scaleProgress(onProgress, 0, 0.4),
	});
	// Chunks are ranges of instants, because months overlap across time zones.
	const rowChunks = await mapInSlices(
		await groupInSlices(entries, getWeekIndex),
		(weekEntries) => formatCsv(weekEntries, weightUnit, { hasHeader: false }),
		scaleProgress(onProgress, 0.4, 1),
	);
	const file = {
		name: `log-${toDate(new Date())}.csv`,
		mimeType: 'text/csv',
		content: [formatCsv([], weightUnit), ...rowChunks].join(''),
	};
	return { file, damagedPartitions };
}
