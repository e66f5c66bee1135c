import { createLiveActivity } from 'expo-widgets';
import { AppState } from 'react-native';

import { buildLiveTimerProps } from '@/lib/widgetContent';
import PillTimerActivity from '@/widgets/ios/PillTimerActivity';

const ACTIVITY_NAME = 'PillTimer';

// An activity's props cannot be read back, so the id of its timer is stored.
const TIMER_ID_KEY = 'platform:liveTimerId';

// The user switched Live Activities off, or dismissed the activity during the call.
const EXPECTED_ERROR_CODES = ['ERR_LIVE_ACTIVITIES_NOT_SUPPORTED', 'ERR_LIVE_ACTIVITY_NOT_FOUND'];

function rethrowIfUnexpected(error) {
	if (!EXPECTED_ERROR_CODES.includes(error.code)) {
		throw error;
	}
}

/** @returns {import('./liveTimer').LiveTimer} */
export function createLiveActivityTimer(keyValueStore) {
	const activityFactory = createLiveActivity(ACTIVITY_NAME, PillTimerActivity);

	const applyToActivities = (applyChange) =>
		Promise.all(
			activityFactory
				.getInstances()
				.map((activity) => applyChange(activity).catch(rethrowIfUnexpected)),
		);

	async function endTimer() {
		await keyValueStore.multiRemove([TIMER_ID_KEY]);
		await applyToActivities((activity) => activity.end('immediate'));
	}

	async function startTimer(timer) {
		const props = buildLiveTimerProps(timer);
		const staleDate = new Date(timer.endsAt);
		const [[, startedTimerId]] = await keyValueStore.multiGet([TIMER_ID_KEY]);
		if (startedTimerId === timer.id) {
			// An activity that the user dismissed has no instance, and stays dismissed.
			await applyToActivities((activity) => activity.update(props, staleDate));
			return;
		}
		await endTimer();
		// iOS refuses a start from the background. The sync run on the next foreground repeats the call.
		if (AppState.currentState !== 'background') {
			activityFactory.start(props, props.url, staleDate);
			await keyValueStore.setItem(TIMER_ID_KEY, timer.id);
		}
	}

	return {
		startTimer: (timer) => startTimer(timer).catch(rethrowIfUnexpected),
		endTimer: () => endTimer().catch(rethrowIfUnexpected),
	};
}
