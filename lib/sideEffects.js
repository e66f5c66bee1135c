import { millisecondsInWeek } from 'date-fns/constants';

import { SYMPTOM_KINDS } from '@/constants/symptoms';

import { getEntryInstant, getLatestEntry } from './entries';

/** Returns the id of the latest shot in the 7 days up to the timestamp `at`, or null. */
export function findPrecedingShotId(shots, at) {
	const instant = Date.parse(at);
	const precedingShots = shots.filter((shot) => {
		const elapsedMilliseconds = instant - getEntryInstant(shot);
		return elapsedMilliseconds >= 0 && elapsedMilliseconds <= millisecondsInWeek;
	});
	return getLatestEntry(precedingShots)?.id ?? null;
}

export function getSymptomKinds(regimenType) {
	return regimenType === 'weekly_shot'
		? SYMPTOM_KINDS
		: SYMPTOM_KINDS.filter((kind) => kind !== 'injection_site_reaction');
}
