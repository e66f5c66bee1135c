import { Image, View } from 'react-native';

import ExactAlarmRow from '@/components/app/ExactAlarmRow';
import GradientSurface from '@/components/ui/GradientSurface';
import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import Text from '@/components/ui/Text';
import { useNow } from '@/context/ClockProvider';
import { useServices } from '@/context/RuntimeProvider';
import { useSettings } from '@/hooks/useRecords';
import { toTimestamp } from '@/lib/dates';
import { buildPillFields } from '@/lib/entryFields';
import { buildEndNotification } from '@/lib/pillTimer';
import { buildReminders } from '@/lib/reminders';

/** Shows the notification that the regimen being set up would produce. */
export default function NotificationPreview({ type, shotWeekday }) {
	const { notifier } = useServices();
	const settings = useSettings();
	const now = useNow();
	const isWeekly = type === 'weekly_shot';
	const { title, body, actions } = isWeekly
		? buildReminders({ regimen: { type, shotWeekday }, settings, shots: [], now })[0]
		: buildEndNotification(buildPillFields({ takenAt: toTimestamp(now) }));

	return (
		<>
			<GradientSurface accessible className="gap-2 px-4 py-9">
				<View className="flex-row items-center gap-3 rounded-3xl bg-card p-3.5">
					<View aria-hidden className="rounded-[10px] bg-primary p-1.5">
						<Image
							alt=""
							source={require('../../assets/images/logo.png')}
							style={{ width: 28, height: 28 }}
						/>
					</View>
					<View className="flex-1">
						<Text variant="strong">{title}</Text>
						<Text variant="secondary">{body}</Text>
					</View>
				</View>
				{actions.map((action) => (
					<View key={action.id} className="self-end rounded-full bg-card px-6 py-2">
						<Text variant="strong" className="text-primary">
							{action.title}
						</Text>
					</View>
				))}
			</GradientSurface>
			<RowGroup>
				<ListRow
					icon="eye-off-outline"
					title="Discreet"
					subtitle="Your medication’s name is never shown."
				/>
				<ListRow
					icon="clock-outline"
					title={isWeekly ? 'At times you choose' : 'Add a daily reminder'}
					subtitle={isWeekly ? 'Change them in Settings.' : 'It’s optional, in Settings.'}
				/>
				{!isWeekly && notifier.openExactAlarmSettings && <ExactAlarmRow />}
			</RowGroup>
		</>
	);
}
