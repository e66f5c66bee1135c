import { DAYS_PER_WEEK } from '@/constants/weekdays';
import { addDaysToDate, getMonth, toDate } from '@/lib/dates';
import { combineSubscriptions } from '@/lib/emitter';
import { getEntryDate, getEntryLocator, getLatestEntry } from '@/lib/entries';

const RECENT_KINDS = ['pill', 'side_effect', 'protein', 'water'];

// A quarantined partition is damaged but readable again, so it does not make current data uncertain.
const filterCorrupt = (damagedPartitions) => damagedPartitions.filter(({ isCorrupt }) => isCorrupt);

/**
 * Returns `{ shots, isLastShotKnown, damagedPartitions, corruptPartitions }`. `isLastShotKnown` is
 * false when a corrupt partition could hold the last shot; no countdown or suggestion is shown then.
 */
export async function readShotLog({ entryRepository }) {
	const { entries: shots, damagedPartitions } = await entryRepository.readEntries({
		kinds: ['shot'],
	});
	const lastShot = getLatestEntry(shots);
	const lastShotMonth = lastShot ? getEntryLocator(lastShot).month : '';
	const corruptPartitions = filterCorrupt(damagedPartitions);
	const isLastShotKnown = !corruptPartitions.some(({ month }) => month >= lastShotMonth);
	return { shots, isLastShotKnown, damagedPartitions, corruptPartitions };
}

/** Returns `{ entries, corruptPartitions }` of `kinds` for the seven days that end on `todayDate`. */
export async function readRecentEntries({ entryRepository }, todayDate, kinds = RECENT_KINDS) {
	const firstDate = addDaysToDate(todayDate, 1 - DAYS_PER_WEEK);
	// After westward travel, a running timer's pill can be dated tomorrow.
	const months = [getMonth(firstDate), getMonth(addDaysToDate(todayDate, 1))];
	const { entries, damagedPartitions } = await entryRepository.readEntries({ kinds, months });
	return {
		entries: entries.filter((entry) => getEntryDate(entry) >= firstDate),
		corruptPartitions: filterCorrupt(damagedPartitions),
	};
}

/**
 * Returns the stored data from which the sync modules derive their target state:
 * `{ regimen, settings, entitlement, shots, isLastShotKnown, pills, now }`. `pills` covers the last
 * seven days. `regimen` is null before onboarding and `entitlement` before the first store answer.
 */
export async function readSnapshot(repositories, now = new Date()) {
	const [regimen, settings, entitlement, { shots, isLastShotKnown }, { entries: pills }] =
		await Promise.all([
			repositories.regimenRepository.read(),
			repositories.settingsRepository.read(),
			repositories.entitlementRepository.read(),
			readShotLog(repositories),
			readRecentEntries(repositories, toDate(now), ['pill']),
		]);
	return { regimen, settings, entitlement, shots, isLastShotKnown, pills, now };
}

/** Calls `listener` when the regimen, settings, entitlement or an entry of `kinds` changes. */
export function subscribeToSnapshot(repositories, listener, kinds = ['shot', 'pill']) {
	return combineSubscriptions([
		repositories.regimenRepository.subscribe(listener),
		repositories.settingsRepository.subscribe(listener),
		repositories.entitlementRepository.subscribe(listener),
		repositories.entryRepository.subscribe(({ changes }) => {
			if (changes.some(({ current }) => kinds.includes(current.kind))) {
				listener();
			}
		}),
	]);
}
