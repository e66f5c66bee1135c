import { router } from 'expo-router';

import { useProGate } from './useProAccess';

/** Returns `openProRoute(href)`, which opens the paywall instead for a free user. */
export function useProNavigation() {
	const requirePro = useProGate();
	return function openProRoute(href) {
		if (requirePro()) {
			router.navigate(href);
		}
	};
}
