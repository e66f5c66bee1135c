import { useState } from 'react';
import { View } from 'react-native';

import ProgressRing from '@/components/ui/ProgressRing';
import Text from '@/components/ui/Text';
import { formatDuration, formatTimestampTime } from '@/lib/format';
import { getRemainingSeconds, PILL_TIMER_SECONDS } from '@/lib/pillTimer';

import WatchButton from './WatchButton';
import WatchMessage from './WatchMessage';
import WatchScreen from './WatchScreen';

const HEADLINES = { done: 'Wait time over', cancelled: 'Timer cancelled' };

function PillStatus({ display: { currentPill, timerState }, now, accentColor }) {
	if (!currentPill) {
		return <WatchMessage icon="pill" title="Not logged today" />;
	}
	if (timerState !== 'running') {
		const message = `Logged at ${formatTimestampTime(currentPill.takenAt)}`;
		return <WatchMessage icon="check" title={HEADLINES[timerState]} message={message} />;
	}
	const remainingSeconds = getRemainingSeconds(currentPill, now);
	return (
		<View className="items-center">
			<ProgressRing size={164} progress={remainingSeconds / PILL_TIMER_SECONDS} color={accentColor}>
				<Text variant="strong" className="text-4xl" style={{ fontVariant: ['tabular-nums'] }}>
					{formatDuration(remainingSeconds)}
				</Text>
			</ProgressRing>
		</View>
	);
}

export default function WatchPillScreen({ watchBridge, display, now, title, accentColor }) {
	const [confirmation, setConfirmation] = useState(null);
	const { currentPill, timerState } = display;
	const isRunning = timerState === 'running';

	function requestPill() {
		if (!currentPill) {
			watchBridge.logPill();
			return;
		}
		setConfirmation({
			title: isRunning ? 'Replace the timer?' : 'Log another pill?',
			message: `You logged a pill at ${formatTimestampTime(currentPill.takenAt)}.`,
			confirmTitle: isRunning ? 'Replace' : 'Log another',
			dismissTitle: 'Cancel',
			onConfirm: watchBridge.logPill,
		});
	}

	function requestCancellation() {
		setConfirmation({
			title: 'Cancel the timer?',
			message: 'The pill stays logged.',
			confirmTitle: 'Cancel timer',
			dismissTitle: 'Keep timer',
			onConfirm: watchBridge.cancelTimer,
		});
	}

	function confirmAction() {
		setConfirmation(null);
		confirmation.onConfirm();
	}

	return (
		<WatchScreen title={title} accentColor={accentColor}>
			{confirmation ? (
				<WatchMessage title={confirmation.title} message={confirmation.message}>
					<WatchButton
						title={confirmation.confirmTitle}
						fillColor={accentColor}
						onPress={confirmAction}
					/>
					<WatchButton title={confirmation.dismissTitle} onPress={() => setConfirmation(null)} />
				</WatchMessage>
			) : (
				<>
					<PillStatus display={display} now={now} accentColor={accentColor} />
					{isRunning && <WatchButton title="Cancel timer" onPress={requestCancellation} />}
					<WatchButton
						title="Log pill"
						fillColor={currentPill ? undefined : accentColor}
						onPress={requestPill}
					/>
				</>
			)}
		</WatchScreen>
	);
}
