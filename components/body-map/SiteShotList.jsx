import { View } from 'react-native';

import DamagedPartitionsNotice from '@/components/app/DamagedPartitionsNotice';
import Card from '@/components/ui/Card';
import EmptyState from '@/components/ui/EmptyState';
import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import Text from '@/components/ui/Text';
import { useNow } from '@/context/ClockProvider';
import { openEntry } from '@/hooks/navigation';
import { getEntryDate, sortNewestFirst } from '@/lib/entries';
import {
	DATE_PATTERNS,
	formatCount,
	formatDaysAgo,
	formatRelativeDate,
	formatTimestampTime,
} from '@/lib/format';

import BodyFigure from './BodyFigure';

export default function SiteShotList({ site, shotLog }) {
	const now = useNow();
	const shots = sortNewestFirst(shotLog.shots.filter((shot) => shot.site === site));
	const damageNotice = <DamagedPartitionsNotice partitions={shotLog.damagedPartitions} />;

	if (shots.length === 0) {
		return (
			<>
				{damageNotice}
				<EmptyState icon="needle" message="No shots logged at this site yet." />
			</>
		);
	}
	return (
		<>
			{damageNotice}
			<Card className="flex-row items-center gap-4 py-2">
				<BodyFigure scale={0.28} highlightedSite={site} />
				<View className="flex-1">
					<Text variant="heading">{formatCount(shots.length, 'shot')}</Text>
					<Text variant="secondary">{`Last used ${formatDaysAgo(getEntryDate(shots[0]), now)}`}</Text>
				</View>
			</Card>
			<RowGroup>
				{shots.map((shot) => (
					<ListRow
						key={shot.id}
						icon="needle"
						title={formatRelativeDate(getEntryDate(shot), now, DATE_PATTERNS.weekday)}
						subtitle={formatTimestampTime(shot.takenAt) + (shot.notes ? ` · “${shot.notes}”` : '')}
						onPress={() => openEntry(shot)}
					/>
				))}
			</RowGroup>
		</>
	);
}
