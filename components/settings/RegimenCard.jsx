import { router } from 'expo-router';

import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import { REGIMEN_TYPE_DETAILS } from '@/constants/regimenTypes';
import { WEEKDAY_NAMES } from '@/constants/weekdays';
import { useRegimen } from '@/hooks/useRecords';
import { formatTime } from '@/lib/format';

export default function RegimenCard() {
	const { type, medName, shotWeekday, shotTime } = useRegimen();
	const { label, icon } = REGIMEN_TYPE_DETAILS[type];
	const scheduleText =
		type === 'weekly_shot' ? ` · ${WEEKDAY_NAMES[shotWeekday]}s at ${formatTime(shotTime)}` : '';
	return (
		<RowGroup>
			<ListRow
				icon={icon}
				title={medName}
				subtitle={`${label}${scheduleText}`}
				onPress={() => router.navigate('/regimen')}
			/>
		</RowGroup>
	);
}
