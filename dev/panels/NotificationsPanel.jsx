import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import Button from '@/components/ui/Button';
import RowGroup from '@/components/ui/RowGroup';
import Section from '@/components/ui/Section';
import Text from '@/components/ui/Text';
import { QUERY_KEYS } from '@/context/queryClient';
import { buildReminders } from '@/lib/reminders';
import { readSnapshot } from '@/storage/snapshot';

import ChoiceSection from './ChoiceSection';

const PERMISSIONS = ['undetermined', 'granted', 'denied'];
const FIRE_DELAY_MILLISECONDS = 3000;

/** A phone uses the real adapter, which lists only ids; their content is built again here. */
async function readNotifications({ services: { notifier }, repositories }) {
	if (notifier.state) {
		return notifier.readState();
	}
	const scheduledIds = await notifier.getScheduledIds();
	const reminders = buildReminders(await readSnapshot(repositories));
	return { scheduled: reminders.filter(({ id }) => scheduledIds.includes(id)), delivered: [] };
}

function NotificationList({ title, notifications, getButtons }) {
	const sortedNotifications = [...notifications].sort((first, second) =>
		first.fireAt.localeCompare(second.fireAt),
	);
	return (
		<Section title={`${title} (${notifications.length})`}>
			<RowGroup>
				{sortedNotifications.map((notification) => (
					<View key={notification.id} className="gap-1 py-3">
						<Text variant="label">{new Date(notification.fireAt).toLocaleString()}</Text>
						<Text variant="strong">{notification.title}</Text>
						<Text variant="secondary">{notification.body}</Text>
						<View className="flex-row gap-2 pt-1">
							{getButtons(notification).map(({ label, onPress }) => (
								<Button
									key={label}
									variant="secondary"
									size="small"
									label={label}
									onPress={onPress}
								/>
							))}
						</View>
					</View>
				))}
			</RowGroup>
		</Section>
	);
}

export default function NotificationsPanel({ runtime, onResponded }) {
	const {
		services: { notifier },
		queryClient,
		sync,
	} = runtime;
	const { data, refetch } = useQuery({
		queryKey: ['developerNotifications'],
		queryFn: () => readNotifications(runtime),
		gcTime: 0,
	});

	async function setPermission(permission) {
		await notifier.state.update({ permission });
		queryClient.setQueryData(QUERY_KEYS.notificationPermission, permission);
		await sync.runAll();
		refetch();
	}

	async function fireNotification(notification) {
		if (notifier.deliver) {
			await notifier.deliver(notification.id);
		} else {
			const fireAt = new Date(Date.now() + FIRE_DELAY_MILLISECONDS).toISOString();
			await notifier.schedule({ ...notification, id: `${notification.id}:${fireAt}`, fireAt });
		}
		refetch();
	}

	const getResponseButtons = ({ id, actions }) =>
		[{ id: null, title: 'Tap' }, ...actions].map((action) => ({
			label: action.title,
			onPress: () => notifier.respond(id, action.id).then(onResponded),
		}));

	if (!data) {
		return null;
	}
	return (
		<>
			{data.permission && (
				<ChoiceSection
					title="Permission"
					options={PERMISSIONS}
					value={data.permission}
					onChange={setPermission}
				/>
			)}
			{data.delivered.length > 0 && (
				<NotificationList
					title="Delivered"
					notifications={data.delivered}
					getButtons={getResponseButtons}
				/>
			)}
			<NotificationList
				title="Scheduled"
				notifications={data.scheduled}
				getButtons={(notification) => [
					{ label: 'Fire now', onPress: () => fireNotification(notification) },
				]}
			/>
		</>
	);
}
