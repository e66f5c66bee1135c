import Button from '@/components/ui/Button';
import Icon from '@/components/ui/Icon';
import SegmentRing from '@/components/ui/SegmentRing';
import { DAYS_PER_WEEK, WEEKDAY_NAMES } from '@/constants/weekdays';
import { useNow } from '@/context/ClockProvider';
import { useTheme } from '@/context/ThemeProvider';
import { useProNavigation } from '@/hooks/useProNavigation';
import { toDate } from '@/lib/dates';
import { getEntryDate } from '@/lib/entries';
import { DATE_PATTERNS, formatDate, formatTime } from '@/lib/format';
import {
	formatCountdown,
	getDaysLeft,
	getFilledSegmentCount,
	getNextShotDate,
} from '@/lib/schedule';

import StatusCard from './StatusCard';

function ShotCard({ regimen, headline, detail, filledCount, icon }) {
	const { colors } = useTheme();
	const openProRoute = useProNavigation();
	return (
		<StatusCard
			caption={`Next shot · ${regimen.medName}`}
			headline={headline}
			detail={detail}
			renderRing={(size) => (
				<SegmentRing
					shouldAnimate
					size={size}
					filledCount={filledCount}
					color={colors.gradientForeground}
				>
					<Icon name={icon} color="gradientForeground" size={size * 0.31} />
				</SegmentRing>
			)}
		>
			<Button
				variant="onGradient"
				icon="plus"
				label="Log shot"
				onPress={() => openProRoute('/log-shot')}
			/>
		</StatusCard>
	);
}

function describeNextShot({ regimen, nextShotDate, daysLeft, now }) {
	if (daysLeft > 0) {
		return `${formatDate(nextShotDate, now, DATE_PATTERNS.weekday)} · ${formatTime(regimen.shotTime)}`;
	}
	if (daysLeft === 0) {
		return `Usual time ${formatTime(regimen.shotTime)}`;
	}
	const isWithinWeek = -daysLeft < DAYS_PER_WEEK;
	return `Shot day was ${isWithinWeek ? WEEKDAY_NAMES[regimen.shotWeekday] : formatDate(nextShotDate, now)}`;
}

export default function CountdownCard({ regimen, lastShot }) {
	const now = useNow();
	const nextShotDate = getNextShotDate({ shotWeekday: regimen.shotWeekday, lastShot, now });
	const daysLeft = getDaysLeft(nextShotDate, now);
	const isLoggedToday = lastShot !== null && getEntryDate(lastShot) === toDate(now);
	return (
		<ShotCard
			regimen={regimen}
			headline={formatCountdown(daysLeft).replace('Overdue ', 'Overdue\n')}
			detail={describeNextShot({ regimen, nextShotDate, daysLeft, now })}
			filledCount={getFilledSegmentCount(daysLeft)}
			icon={isLoggedToday ? 'check-bold' : 'needle'}
		/>
	);
}

/** Replaces the countdown when the last shot may be in a damaged partition. */
export function UnknownCountdownCard({ regimen }) {
	return (
		<ShotCard
			regimen={regimen}
			headline="Not known"
			detail="Your last shot couldn’t be loaded"
			filledCount={0}
			icon="help"
		/>
	);
}
