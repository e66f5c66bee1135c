import { router } from 'expo-router';

import DamagedPartitionsNotice from '@/components/app/DamagedPartitionsNotice';
import Badge from '@/components/ui/Badge';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import { SITE_LABELS } from '@/constants/sites';
import { useNow } from '@/context/ClockProvider';
import { useProNavigation } from '@/hooks/useProNavigation';
import { useRegimen } from '@/hooks/useRecords';
import { getEntryDate, getLatestEntry } from '@/lib/entries';
import { formatDaysAgo } from '@/lib/format';
import { getLastShotBySite, suggestSite } from '@/lib/siteRotation';

import BodyMap from './BodyMap';

const openSite = (site) => router.navigate(`/site/${site}`);

export default function BodyMapContent({ shotLog: { shots, isLastShotKnown, damagedPartitions } }) {
	const now = useNow();
	const openProRoute = useProNavigation();
	const isWeekly = useRegimen().type === 'weekly_shot';
	const suggestedSite = isWeekly && isLastShotKnown ? suggestSite(shots) : null;
	const lastShot = getLatestEntry(shots);
	const lastUse = getLastShotBySite(shots)[suggestedSite];

	return (
		<>
			<DamagedPartitionsNotice partitions={damagedPartitions} />
			<Card className="px-0 pb-3 pt-6">
				<BodyMap shots={shots} suggestedSite={suggestedSite} onPressSite={openSite} />
			</Card>
			<RowGroup>
				{suggestedSite && (
					<ListRow
						icon="target"
						title={SITE_LABELS[suggestedSite]}
						subtitle={
							lastUse ? `Used ${formatDaysAgo(getEntryDate(lastUse), now)}` : 'Not used yet'
						}
						onPress={() => openSite(suggestedSite)}
					>
						<Badge label="Suggested" />
					</ListRow>
				)}
				{isLastShotKnown && lastShot && (
					<ListRow
						icon="needle"
						iconColor="mutedForeground"
						title={SITE_LABELS[lastShot.site]}
						subtitle={`Last shot · ${formatDaysAgo(getEntryDate(lastShot), now)}`}
						onPress={() => openSite(lastShot.site)}
					/>
				)}
				{isLastShotKnown && !lastShot && (
					<ListRow
						icon="needle"
						iconColor="mutedForeground"
						title="No shots yet"
						subtitle={
							isWeekly ? 'Each site will show its last date' : 'The map is for weekly shots'
						}
					/>
				)}
			</RowGroup>
			{isWeekly && (
				<Button icon="plus" label="Log shot" onPress={() => openProRoute('/log-shot')} />
			)}
		</>
	);
}
