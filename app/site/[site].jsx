import { Redirect, useLocalSearchParams } from 'expo-router';

import SiteShotList from '@/components/body-map/SiteShotList';
import ProSheet from '@/components/pro/ProSheet';
import QueryContent from '@/components/ui/QueryContent';
import SheetFrame from '@/components/ui/SheetFrame';
import { SITE_LABELS, SITES } from '@/constants/sites';
import { useShotLog } from '@/hooks/useEntryQueries';

export default function SiteSheet() {
	const { site } = useLocalSearchParams();
	const shotLogQuery = useShotLog();
	if (!SITES.includes(site)) {
		return <Redirect href="/+not-found" />;
	}
	return (
		<ProSheet>
			<SheetFrame title={SITE_LABELS[site]}>
				<QueryContent query={shotLogQuery} errorTitle="Couldn’t load your shots">
					{(shotLog) => <SiteShotList site={site} shotLog={shotLog} />}
				</QueryContent>
			</SheetFrame>
		</ProSheet>
	);
}
