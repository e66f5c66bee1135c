import { useEffect } from 'react';
import { View } from 'react-native';

import Button from '@/components/ui/Button';
import GradientSurface from '@/components/ui/GradientSurface';
import ProgressRing from '@/components/ui/ProgressRing';
import Text from '@/components/ui/Text';
import { useRefreshClock } from '@/context/ClockProvider';
import { useTheme } from '@/context/ThemeProvider';
import { useRemainingSeconds } from '@/hooks/useRemainingSeconds';
import { formatDuration, formatTimestampTime } from '@/lib/format';
import { PILL_TIMER_SECONDS } from '@/lib/pillTimer';

/** The only component that re-renders each second. */
function TimerRing({ pill }) {
	const { colors } = useTheme();
	const refreshClock = useRefreshClock();
	const remainingSeconds = useRemainingSeconds(pill);

	useEffect(() => {
		if (remainingSeconds === 0) {
			refreshClock();
		}
	}, [remainingSeconds, refreshClock]);

	return (
		<ProgressRing
			size={196}
			progress={remainingSeconds / PILL_TIMER_SECONDS}
			color={colors.gradientForeground}
		>
			<Text
				variant="display"
				role="timer"
				maxFontSizeMultiplier={1.1}
				className="text-[48px] leading-[56px] text-gradient-foreground"
			>
				{formatDuration(remainingSeconds)}
			</Text>
			<Text maxFontSizeMultiplier={1.2} className="text-sm text-gradient-foreground">
				{`Wait ends ${formatTimestampTime(pill.timerEndsAt)}`}
			</Text>
		</ProgressRing>
	);
}

export default function PillTimerCard({ medName, pill, onCancelTimer, onLogPill }) {
	return (
		<GradientSurface className="items-center gap-4 p-5">
			<Text variant="strong" className="text-center text-sm text-gradient-foreground">
				{`${medName} · logged at ${formatTimestampTime(pill.takenAt)}`}
			</Text>
			<TimerRing key={pill.timerEndsAt} pill={pill} />
			<View className="flex-row flex-wrap gap-3 self-stretch">
				<Button
					variant="onGradientMuted"
					label="Cancel timer"
					className="grow basis-[130px] px-3"
					onPress={onCancelTimer}
				/>
				<Button
					variant="onGradient"
					icon="pill"
					label="Log pill"
					className="grow basis-[130px] px-3"
					onPress={onLogPill}
				/>
			</View>
		</GradientSurface>
	);
}
