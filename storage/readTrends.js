import { INTAKE_KINDS } from '@/constants/entryKinds';
import { DAYS_PER_WEEK } from '@/constants/weekdays';
import { addDaysToDate } from '@/lib/dates';
import { getRangePeriod, listMonths } from '@/lib/trendPeriods';
import { buildTrends } from '@/lib/trends';

/** Returns the result of buildTrends with `damagedPartitions`, reading only the months in range. */
export async function readTrends(
	{ entryRepository },
	{ range, todayDate, regimenType, weightUnit },
) {
	const period = getRangePeriod(range, todayDate);
	// A side effect early in the period can follow a shot before it.
	const shotPeriod = { ...period, startDate: addDaysToDate(period.startDate, 1 - DAYS_PER_WEEK) };
	const [entryResult, shotResult] = await Promise.all([
		entryRepository.readEntries({
			kinds: ['side_effect', ...INTAKE_KINDS],
			months: listMonths(period),
		}),
		entryRepository.readEntries({ kinds: ['shot'], months: listMonths(shotPeriod) }),
	]);
	return {
		...buildTrends({
			entries: entryResult.entries,
			shots: shotResult.entries,
			period,
			range,
			regimenType,
			weightUnit,
		}),
		damagedPartitions: [...shotResult.damagedPartitions, ...entryResult.damagedPartitions],
	};
}
