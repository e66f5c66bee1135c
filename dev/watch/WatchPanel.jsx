import { useEffect, useReducer, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import RowGroup from '@/components/ui/RowGroup';
import SwitchRow from '@/components/ui/SwitchRow';
import { FREE_THEME_NAME, THEMES } from '@/constants/themes';
import { ThemeProvider } from '@/context/ThemeProvider';

import { getWatchDisplay } from './watchDisplay';
import WatchMessage from './WatchMessage';
import WatchPillScreen from './WatchPillScreen';
import WatchQuickLogScreen from './WatchQuickLogScreen';
import WatchScreen from './WatchScreen';
import WatchShotScreen from './WatchShotScreen';

const MAIN_SCREENS = { weekly_shot: WatchShotScreen, daily_pill: WatchPillScreen };

const STATUS_MESSAGES = {
	not_set_up: {
		icon: 'cellphone',
		title: 'Not set up',
		message: 'Open Weektide on your iPhone to set up your schedule.',
	},
	locked: {
		icon: 'lock',
		title: 'Needs Pro',
		message: 'Unlock Pro in Weektide on your iPhone. Nothing you logged is deleted.',
	},
	log_unreadable: {
		icon: 'alert-outline',
		title: 'No countdown',
		message: 'Your last shot couldn’t be loaded. Open Weektide on your iPhone.',
	},
};

/** Returns the time of the render, and re-renders its caller once a second. */
function useCurrentTime() {
	const [, requestRender] = useReducer((renderCount) => renderCount + 1, 0);
	useEffect(() => {
		const intervalId = setInterval(requestRender, 1000);
		return () => clearInterval(intervalId);
	}, []);
	return new Date();
}

/** The fake watch: its range switch, main screen and quick log. */
export default function WatchPanel({ watchBridge }) {
	const { subscribe, get } = watchBridge.state;
	const { isInRange, receivedState, queue } = useSyncExternalStore(subscribe, get);
	const now = useCurrentTime();
	const display = getWatchDisplay({ state: receivedState, queue, now });
	const accentColor = receivedState?.accentColor ?? THEMES[FREE_THEME_NAME].watchAccent;
	const MainScreen = MAIN_SCREENS[display.status];
	const canLog = !['not_set_up', 'locked'].includes(display.status);

	return (
		<View className="gap-3">
			<RowGroup>
				<SwitchRow
					title="Phone in range"
					subtitle={`${queue.length} waiting for phone`}
					value={isInRange}
					onValueChange={watchBridge.setInRange}
				/>
			</RowGroup>
			{/* The watch is always dark, whatever the phone's theme. */}
			<ThemeProvider themeName="night_dose" className="items-center gap-3">
				{MainScreen ? (
					<MainScreen
						watchBridge={watchBridge}
						display={display}
						now={now}
						title={receivedState.regimen.medName}
						accentColor={accentColor}
					/>
				) : (
					<WatchScreen title="Weektide" accentColor={accentColor}>
						<WatchMessage {...STATUS_MESSAGES[display.status]} />
					</WatchScreen>
				)}
				{canLog && (
					<WatchQuickLogScreen
						watchBridge={watchBridge}
						intakes={display.intakes}
						symptoms={receivedState.quickLog.symptoms}
						accentColor={accentColor}
					/>
				)}
			</ThemeProvider>
		</View>
	);
}
