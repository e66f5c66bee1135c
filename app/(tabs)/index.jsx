import SyncFailureNotices from '@/components/app/SyncFailureNotices';
import DailyPillSection from '@/components/today/DailyPillSection';
import QuickLogSection from '@/components/today/QuickLogSection';
import WeeklyShotSection from '@/components/today/WeeklyShotSection';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import { useNow } from '@/context/ClockProvider';
import { useRegimen } from '@/hooks/useRecords';
import { toDate } from '@/lib/dates';
import { DATE_PATTERNS, formatDate } from '@/lib/format';

export default function TodayScreen() {
	const regimen = useRegimen();
	const now = useNow();
	return (
		<Screen>
			<ScreenHeader title="Today" caption={formatDate(toDate(now), now, DATE_PATTERNS.long)} />
			{regimen.type === 'weekly_shot' ? (
				<WeeklyShotSection regimen={regimen} />
			) : (
				<DailyPillSection regimen={regimen} />
			)}
			<SyncFailureNotices moduleNames={['reminders', 'pillTimer']} />
			<QuickLogSection regimenType={regimen.type} />
		</Screen>
	);
}
