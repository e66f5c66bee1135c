import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getRemainingSeconds } from '@/lib/pillTimer';

/** Returns the seconds left on the timer of `pill`, and re-renders its caller once a second. */
export function useRemainingSeconds(pill) {
	const [now, setNow] = useState(() => new Date());
	const remainingSeconds = getRemainingSeconds(pill, now);

	useEffect(() => {
		if (remainingSeconds === 0) {
			return undefined;
		}
		const updateNow = () => setNow(new Date());
		const delayToNextSecond = (Date.parse(pill.timerEndsAt) - Date.now()) % 1000 || 1000;
		const timeoutId = setTimeout(updateNow, delayToNextSecond);
		const subscription = AppState.addEventListener('change', updateNow);
		return () => {
			clearTimeout(timeoutId);
			subscription.remove();
		};
	}, [now, pill.timerEndsAt, remainingSeconds]);

	return remainingSeconds;
}
