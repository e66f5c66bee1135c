import DamagedPartitionsNotice from '@/components/app/DamagedPartitionsNotice';
import { useShotLog } from '@/hooks/useEntryQueries';
import { getLatestEntry } from '@/lib/entries';
import { suggestSite } from '@/lib/siteRotation';

import CountdownCard, { UnknownCountdownCard } from './CountdownCard';
import LoadFailureNotice from './LoadFailureNotice';
import LoggingPausedNotice from './LoggingPausedNotice';
import OffScheduleQuestion from './OffScheduleQuestion';
import PlaceholderCard from './PlaceholderCard';
import SuggestedSiteCard from './SuggestedSiteCard';

export default function WeeklyShotSection({ regimen }) {
	const { data: shotLog, isPending, isError, refetch } = useShotLog();

	if (isError) {
		return <LoadFailureNotice title="Couldn’t load your shots" onRetry={refetch} />;
	}
	if (isPending) {
		return <PlaceholderCard />;
	}

	const { shots, isLastShotKnown, corruptPartitions } = shotLog;
	const damageNotice = <DamagedPartitionsNotice partitions={corruptPartitions} />;
	if (!isLastShotKnown) {
		return (
			<>
				<UnknownCountdownCard regimen={regimen} />
				{damageNotice}
			</>
		);
	}

	const lastShot = getLatestEntry(shots);
	return (
		<>
			<CountdownCard regimen={regimen} lastShot={lastShot} />
			<OffScheduleQuestion shotWeekday={regimen.shotWeekday} lastShot={lastShot} />
			<LoggingPausedNotice hasCountdown={lastShot !== null} />
			{damageNotice}
			<SuggestedSiteCard suggestedSite={suggestSite(shots)} lastShot={lastShot} />
		</>
	);
}
