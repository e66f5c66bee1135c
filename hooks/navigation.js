import { router } from 'expo-router';

import { getEntryLocator } from '@/lib/entries';

/** Closes every sheet and pushed screen, and selects the Today tab. */
export function openToday() {
	if (router.canDismiss()) {
		router.dismissAll();
	}
	router.navigate('/');
}

/** Leaves the current screen. A screen that a link opened may have none below it. */
export function goBack() {
	if (router.canGoBack()) {
		router.back();
	} else {
		router.replace('/');
	}
}

export const openPaywall = () => router.navigate('/paywall');

export const openLegalDocument = (name) => router.navigate(`/legal/${name}`);

export function openEntry(entry) {
	router.navigate({ pathname: '/edit-entry', params: getEntryLocator(entry) });
}
