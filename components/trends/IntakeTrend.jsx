import { useState } from 'react';

import { ENTRY_KIND_DETAILS } from '@/constants/entryKinds';
import { useNow } from '@/context/ClockProvider';
import { getBarTicks } from '@/lib/chartAxes';
import { formatCount, formatPeriod } from '@/lib/format';
import { formatIntake } from '@/lib/units';

import BarChart from './BarChart';
import TrendCard from './TrendCard';

export default function IntakeTrend({ kind, trend: { average, loggedDayCount, bars }, period }) {
	const now = useNow();
	const [selectedIndex, setSelectedIndex] = useState(null);
	if (average === null) {
		return <TrendCard kind={kind} />;
	}

	function describeBar(bar) {
		const perDayText = bar.startDate === bar.endDate ? '' : ' a day';
		const valueText =
			bar.value === null
				? 'nothing logged'
				: `${formatIntake({ kind, value: bar.value })}${perDayText}`;
		return `${formatPeriod(bar, now)} · ${valueText}`;
	}

	const { label, color } = ENTRY_KIND_DETAILS[kind];
	const averageText = `Average ${formatIntake({ kind, value: average })} a day`;
	const selectedBar = bars[selectedIndex];
	const latestBar = bars.findLast(({ value }) => value !== null);
	return (
		<TrendCard
			kind={kind}
			caption={selectedBar ? describeBar(selectedBar) : averageText}
			footnote={`Averages count only days with entries (${formatCount(loggedDayCount, 'day')}).`}
		>
			<BarChart
				summary={`${label} chart. ${averageText}. Latest: ${describeBar(latestBar)}.`}
				values={bars.map(({ value }) => value)}
				ticks={getBarTicks(bars, period)}
				color={color}
				selectedIndex={selectedIndex}
				onSelect={setSelectedIndex}
			/>
		</TrendCard>
	);
}
