import BodyMapContent from '@/components/body-map/BodyMapContent';
import ProScreen from '@/components/pro/ProScreen';
import QueryContent from '@/components/ui/QueryContent';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import { useShotLog } from '@/hooks/useEntryQueries';

export default function BodyMapScreen() {
	const shotLogQuery = useShotLog();
	return (
		<ProScreen title="Body Map">
			<Screen>
				<ScreenHeader title="Body Map" caption="As you see yourself in a mirror" />
				<QueryContent query={shotLogQuery} errorTitle="Couldn’t load your shots">
					{(shotLog) => <BodyMapContent shotLog={shotLog} />}
				</QueryContent>
			</Screen>
		</ProScreen>
	);
}
