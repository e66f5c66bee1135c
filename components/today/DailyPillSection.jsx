import DamagedPartitionsNotice from '@/components/app/DamagedPartitionsNotice';
import NotificationsOffNotice from '@/components/app/NotificationsOffNotice';
import { useNow } from '@/context/ClockProvider';
import { useRecentEntries } from '@/hooks/useEntryQueries';
import { usePillActions } from '@/hooks/usePillActions';
import { getRunningPill } from '@/lib/pillTimer';

import LoadFailureNotice from './LoadFailureNotice';
import LoggingPausedNotice from './LoggingPausedNotice';
import PillStatusCard from './PillStatusCard';
import PillTimerCard from './PillTimerCard';
import PlaceholderCard from './PlaceholderCard';

export default function DailyPillSection({ regimen }) {
	const { data, isPending, isError, refetch } = useRecentEntries(['pill']);
	const { logPill, cancelTimer } = usePillActions();
	const now = useNow();

	if (isError) {
		return <LoadFailureNotice title="Couldn’t load your pills" onRetry={refetch} />;
	}
	if (isPending) {
		return <PlaceholderCard />;
	}

	const { entries: pills, corruptPartitions } = data;
	const runningPill = getRunningPill(pills, now);
	return (
		<>
			{runningPill ? (
				<PillTimerCard
					medName={regimen.medName}
					pill={runningPill}
					onCancelTimer={() => cancelTimer(runningPill)}
					onLogPill={logPill}
				/>
			) : (
				<PillStatusCard
					medName={regimen.medName}
					pills={pills}
					isLogComplete={corruptPartitions.length === 0}
					onLogPill={logPill}
				/>
			)}
			{runningPill?.source === 'phone' && (
				<NotificationsOffNotice description="No alert will arrive when the timer ends" />
			)}
			<LoggingPausedNotice />
			<DamagedPartitionsNotice partitions={corruptPartitions} />
		</>
	);
}
