import { useState } from 'react';

import DamagedPartitionsNotice from '@/components/app/DamagedPartitionsNotice';
import DeferredMount from '@/components/ui/DeferredMount';
import EmptyState from '@/components/ui/EmptyState';
import QueryContent from '@/components/ui/QueryContent';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { goBack, openToday } from '@/hooks/navigation';
import { useTrends } from '@/hooks/useTrends';

import IntakeTrend from './IntakeTrend';
import SideEffectTrend, { countSymptoms } from './SideEffectTrend';
import WeightTrend from './WeightTrend';

const RANGE_OPTIONS = [
	{ value: 'month', label: 'Month' },
	{ value: 'quarter', label: '3 months' },
	{ value: 'year', label: 'Year' },
];

function Charts({ trends: { period, weightPoints, shotDates, sideEffects, protein, water } }) {
	const hasData =
		weightPoints.length +
			countSymptoms(sideEffects) +
			protein.loggedDayCount +
			water.loggedDayCount >
		0;
	if (!hasData) {
		return (
			<EmptyState
				icon="chart-line"
				title="Nothing to chart yet"
				message="Weight, side effects, protein and water that you log in this period will appear here."
				actionLabel="Go to Today"
				onAction={openToday}
			/>
		);
	}
	// The key clears each chart's touched value when the range changes.
	return (
		<DeferredMount key={period.startDate}>
			<WeightTrend points={weightPoints} shotDates={shotDates} period={period} />
			<SideEffectTrend trend={sideEffects} period={period} />
			<IntakeTrend kind="protein" trend={protein} period={period} />
			<IntakeTrend kind="water" trend={water} period={period} />
		</DeferredMount>
	);
}

export default function TrendsContent() {
	const [range, setRange] = useState('quarter');
	const trendsQuery = useTrends(range);
	return (
		<Screen hasTabBar={false}>
			<ScreenHeader title="Trends" onBack={goBack} />
			<SegmentedControl label="Period" options={RANGE_OPTIONS} value={range} onChange={setRange} />
			<QueryContent query={trendsQuery} errorTitle="Couldn’t load your trends">
				{(trends) => (
					<>
						<DamagedPartitionsNotice partitions={trends.damagedPartitions} />
						<Charts trends={trends} />
					</>
				)}
			</QueryContent>
		</Screen>
	);
}
