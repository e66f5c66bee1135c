import { SITES } from '@/constants/sites';

import { getEntryInstant, getLatestEntry } from './entries';

/** Returns `{ [site]: latest shot at that site, or null }`. */
export function getLastShotBySite(shots) {
	return Object.fromEntries(
		SITES.map((site) => [site, getLatestEntry(shots.filter((shot) => shot.site === site))]),
	);
}

/** Returns the six sites, least recently used first. Ties keep the order of SITES. */
export function rankSites(shots) {
	const lastShotBySite = getLastShotBySite(shots);
	const getLastUse = (site) =>
		lastShotBySite[site] ? getEntryInstant(lastShotBySite[site]) : Number.MIN_SAFE_INTEGER;
	return [...SITES].sort(
		(first, second) =>
			getLastUse(first) - getLastUse(second) || SITES.indexOf(first) - SITES.indexOf(second),
	);
}

export const suggestSite = (shots) => rankSites(shots)[0];
