import { millisecondsInDay } from 'date-fns/constants';

import { ENTITLEMENT_GRACE_DAYS } from '@/constants/limits';
import { FREE_THEME_NAME } from '@/constants/themes';

/**
 * Returns the Date at which the cached `entitlement` stops granting access unless the store answers
 * first, or null if it has no expiry.
 */
export function getProAccessEnd(entitlement) {
	if (!entitlement?.expiresAt) {
		return null;
	}
	return new Date(Date.parse(entitlement.expiresAt) + ENTITLEMENT_GRACE_DAYS * millisecondsInDay);
}

export function hasProAccess(entitlement, now) {
	if (!entitlement?.isPro) {
		return false;
	}
	const accessEnd = getProAccessEnd(entitlement);
	return accessEnd === null || now <= accessEnd;
}

/** Returns the theme to display. The stored choice is kept while Pro is inactive. */
export function getActiveThemeName({ settings, entitlement, now }) {
	return hasProAccess(entitlement, now) ? settings.theme : FREE_THEME_NAME;
}
