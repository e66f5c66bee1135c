import { useState } from 'react';

import { useNow } from '@/context/ClockProvider';
import { getBarFraction, getBarTicks } from '@/lib/chartAxes';
import { formatCount, formatNumber, formatPeriod } from '@/lib/format';

import BarChart from './BarChart';
import TrendCard from './TrendCard';

export function countSymptoms({ bars, otherCount }) {
	return bars.reduce((total, { value }) => total + value, otherCount);
}

const formatShotDay = (daysAfterShot) =>
	daysAfterShot === 0 ? 'Shot day' : `${formatCount(daysAfterShot, 'day')} after`;

function getShotDayTicks(bars) {
	return bars.map(({ daysAfterShot }) => ({
		fraction: getBarFraction(daysAfterShot, bars.length),
		label: daysAfterShot === 0 ? 'Shot' : `+${daysAfterShot}`,
	}));
}

export default function SideEffectTrend({ trend, period }) {
	const now = useNow();
	const [selectedIndex, setSelectedIndex] = useState(null);
	if (countSymptoms(trend) === 0) {
		return <TrendCard kind="side_effect" />;
	}

	const { bars, otherCount } = trend;
	const isByShotDay = 'daysAfterShot' in bars[0];
	const groupingText = isByShotDay ? 'By days after a shot' : 'By week';
	const describeBar = (bar) =>
		`${isByShotDay ? formatShotDay(bar.daysAfterShot) : formatPeriod(bar, now)} · ${formatNumber(bar.value)} logged`;
	const barSummaries = bars.filter(({ value }) => value > 0).map(describeBar);
	const selectedBar = bars[selectedIndex];

	return (
		<TrendCard
			kind="side_effect"
			caption={selectedBar ? describeBar(selectedBar) : groupingText}
			footnote={
				otherCount > 0 &&
				`Not shown: ${formatNumber(otherCount)} with no shot in the 6 days before.`
			}
		>
			<BarChart
				summary={['Side effects chart', groupingText, ...barSummaries].join('. ')}
				values={bars.map(({ value }) => value)}
				ticks={isByShotDay ? getShotDayTicks(bars) : getBarTicks(bars, period)}
				color="sideEffect"
				selectedIndex={selectedIndex}
				onSelect={setSelectedIndex}
			/>
		</TrendCard>
	);
}
