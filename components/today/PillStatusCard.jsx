import Button from '@/components/ui/Button';
import Icon from '@/components/ui/Icon';
import ProgressRing from '@/components/ui/ProgressRing';
import { useNow } from '@/context/ClockProvider';
import { useTheme } from '@/context/ThemeProvider';
import { formatTimestampTime } from '@/lib/format';
import { getCurrentPill } from '@/lib/pillTimer';

import PillWeekDots from './PillWeekDots';
import StatusCard from './StatusCard';

function describeStatus(pill, isLogComplete) {
	if (!pill) {
		return isLogComplete
			? { headline: 'Not logged today', detail: 'Starts a 30-minute timer' }
			: { headline: 'Not known', detail: 'Recent pills couldn’t be loaded' };
	}
	const timeText = formatTimestampTime(pill.takenAt);
	return pill.timerState === 'cancelled'
		? { headline: 'Logged today', detail: `${timeText} · timer cancelled` }
		: { headline: 'Wait time over', detail: `Logged today at ${timeText}` };
}

/** The daily card while no timer runs. `isLogComplete` is false if recent pills are unreadable. */
export default function PillStatusCard({ medName, pills, isLogComplete, onLogPill }) {
	const { colors } = useTheme();
	const pill = getCurrentPill(pills, useNow());
	return (
		<StatusCard
			caption={`Daily pill · ${medName}`}
			{...describeStatus(pill, isLogComplete)}
			renderRing={(size) => (
				<ProgressRing
					size={size}
					strokeWidth={size / 11.5}
					progress={pill ? 1 : 0}
					color={colors.gradientForeground}
				>
					<Icon name={pill ? 'check-bold' : 'pill'} color="gradientForeground" size={size * 0.33} />
				</ProgressRing>
			)}
		>
			{isLogComplete && <PillWeekDots pills={pills} />}
			<Button
				variant={pill ? 'onGradientMuted' : 'onGradient'}
				icon="pill"
				label="Log pill"
				onPress={onLogPill}
			/>
		</StatusCard>
	);
}
