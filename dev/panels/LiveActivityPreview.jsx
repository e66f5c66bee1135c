import { View } from 'react-native';

import GradientSurface from '@/components/ui/GradientSurface';
import Icon from '@/components/ui/Icon';
import { ThemeProvider } from '@/context/ThemeProvider';
import { useRemainingSeconds } from '@/hooks/useRemainingSeconds';
import { formatDuration } from '@/lib/format';
import { PILL_TIMER_SECONDS } from '@/lib/pillTimer';
import { buildLiveTimerProps } from '@/lib/widgetContent';

import { PreviewText } from './WidgetPreview';

/** Approximates the Lock Screen banner and the compact Dynamic Island of `timer`. */
export default function LiveActivityPreview({ timer }) {
	const { running, done, foregroundColor: color, accentColor } = buildLiveTimerProps(timer);
	const remainingSeconds = Math.min(
		useRemainingSeconds({ timerEndsAt: timer.endsAt }),
		PILL_TIMER_SECONDS,
	);
	const isDone = remainingSeconds === 0;
	const { title, subtitle } = isDone ? done : running;
	const countdown = formatDuration(remainingSeconds);
	const remainingPercent = (100 * remainingSeconds) / PILL_TIMER_SECONDS;
	return (
		<ThemeProvider themeName={timer.themeName} className="gap-3">
			<GradientSurface
				accessible
				aria-label={`Live Activity: ${isDone ? title : countdown}`}
				hasWaves={false}
				className="gap-3 rounded-3xl p-4"
			>
				<View className="flex-row items-center gap-3">
					<Icon name="pill" color="gradientForeground" size={28} />
					<View className="flex-1">
						<PreviewText size={17} isStrong color={color}>
							{title}
						</PreviewText>
						<PreviewText size={13} color={color}>
							{subtitle}
						</PreviewText>
					</View>
					{isDone ? (
						<Icon name="check-circle" color="gradientForeground" size={36} />
					) : (
						<PreviewText size={36} isStrong color={color}>
							{countdown}
						</PreviewText>
					)}
				</View>
				<View className="h-1.5 overflow-hidden rounded-full bg-white/25">
					<View
						className="h-full rounded-full bg-gradient-foreground"
						style={{ width: `${remainingPercent}%` }}
					/>
				</View>
			</GradientSurface>
			<View
				aria-hidden
				className="h-9 w-56 flex-row items-center justify-between self-center rounded-full bg-black px-3"
			>
				<Icon name="pill" color="watchAccent" size={18} />
				<PreviewText size={15} isStrong color={accentColor}>
					{isDone ? 'Over' : countdown}
				</PreviewText>
			</View>
		</ThemeProvider>
	);
}
