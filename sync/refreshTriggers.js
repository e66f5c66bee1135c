import { AppState } from 'react-native';

import { getNextMidnight } from '@/lib/dates';

/** Calls `listener` at each local midnight and on each return to the foreground. */
export function subscribeToRefreshTriggers(listener) {
	let midnightTimeoutId;

	function scheduleMidnightRefresh() {
		clearTimeout(midnightTimeoutId);
		midnightTimeoutId = setTimeout(runRefresh, getNextMidnight(new Date()) - Date.now());
	}

	function runRefresh() {
		scheduleMidnightRefresh();
		listener();
	}

	scheduleMidnightRefresh();
	const subscription = AppState.addEventListener('change', (appState) => {
		if (appState === 'active') {
			runRefresh();
		}
	});

	return () => {
		clearTimeout(midnightTimeoutId);
		subscription.remove();
	};
}
