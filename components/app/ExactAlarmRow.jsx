import ListRow from '@/components/ui/ListRow';
import { useServices } from '@/context/RuntimeProvider';
import { useErrorToast } from '@/hooks/useErrorToast';

/** Links to Android's exact alarm setting. Render it only if `notifier.openExactAlarmSettings` is set. */
export default function ExactAlarmRow() {
	const { notifier } = useServices();
	const runWithErrorToast = useErrorToast();
	return (
		<ListRow
			title="Exact timing"
			subtitle="Allow Alarms & reminders so alerts aren’t late"
			onPress={() =>
				runWithErrorToast('Couldn’t open system settings.', notifier.openExactAlarmSettings)
			}
		/>
	);
}
