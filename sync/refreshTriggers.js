import { AppState } from 'react-native';

import { getNextMidnight } from '@/lib/dates';

/** Calls `listener` at each local midnight and on each return to the foreground. */
export function subscribeToRefreshTriggers(listener) {
	let midnightTimeoutId;

	function scheduleMidnightRefresh() {
		clearTimeout(midnightTimeoutId);
		midnightTimeoutId = setTimeout(refresh, getNextMidnight(new Date()) - Date.now());
	}

	function refresh() {
		scheduleMidnightRefresh();
		listener();
	}

	scheduleMidnightRefresh();
	const subscription = AppState.addEventListener('change', (appState) => {
		if (appState === 'active') {
			refresh();
		}
	});

	return () => {
		clearTimeout(midnightTimeoutId);
		subscription.remove();
	};
}
