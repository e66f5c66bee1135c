import { useState } from 'react';

import Text from '@/components/ui/Text';
import { useNow } from '@/context/ClockProvider';
import { useSettings } from '@/hooks/useRecords';
import { DATE_PATTERNS, formatCount, formatDate, formatNumber } from '@/lib/format';
import { roundToTenth } from '@/lib/units';

import TrendCard from './TrendCard';
import WeightChart from './WeightChart';

function describeChange(points, weightUnit, now) {
	const sinceText = formatDate(points[0].date, now);
	if (points.length === 1) {
		return `Logged ${sinceText}`;
	}
	const change = roundToTenth(points.at(-1).value - points[0].value);
	if (change === 0) {
		return `No change since ${sinceText}`;
	}
	return `${change > 0 ? '+' : '−'}${formatNumber(Math.abs(change))} ${weightUnit} since ${sinceText}`;
}

export default function WeightTrend({ points, shotDates, period }) {
	const { weightUnit } = useSettings();
	const now = useNow();
	const [selectedIndex, setSelectedIndex] = useState(null);
	if (points.length === 0) {
		return <TrendCard kind="weight" />;
	}

	const formatPoint = ({ value }) => `${formatNumber(value)} ${weightUnit}`;
	const changeText = describeChange(points, weightUnit, now);
	const selectedPoint = points[selectedIndex];
	const shotsText =
		shotDates.length > 0 ? ` ${formatCount(shotDates.length, 'shot day')} marked.` : '';
	const selectionText =
		selectedPoint &&
		formatDate(selectedPoint.date, now, DATE_PATTERNS.shortWeekday) +
			(shotDates.includes(selectedPoint.date) ? ' · shot day' : '');

	return (
		<TrendCard kind="weight" caption={selectionText ?? changeText}>
			<>
				<Text variant="title" className="-mb-2 text-2xl">
					{formatPoint(selectedPoint ?? points.at(-1))}
				</Text>
				<WeightChart
					summary={`Weight chart. Latest ${formatPoint(points.at(-1))}. ${changeText}.${shotsText}`}
					points={points}
					shotDates={shotDates}
					period={period}
					markedIndex={selectedPoint ? selectedIndex : points.length - 1}
					onSelect={setSelectedIndex}
				/>
			</>
		</TrendCard>
	);
}
