import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { LOG_ACTION } from '@/constants/notifications';

/**
 * @typedef {'granted'|'denied'|'undetermined'} Permission 'undetermined' means that the app can ask.
 *
 * @typedef {object} Notifier Local notifications only.
 * @property {(notification: { id: string, fireAt: string, title: string, body: string, actions: object[] }) => Promise<void>} schedule
 *   Replaces a scheduled notification with the same `id`. One whose `fireAt` has passed is skipped.
 * @property {(id: string) => Promise<void>} cancel
 * @property {() => Promise<void>} cancelAll Also dismisses delivered notifications.
 * @property {() => Promise<string[]>} getScheduledIds
 * @property {() => Promise<string[]>} getDeliveredIds
 * @property {(id: string) => Promise<void>} dismiss
 * @property {() => Promise<Permission>} getPermission
 * @property {() => Promise<Permission>} requestPermission
 * @property {(listener: (response: { notificationId: string, actionId: ?string }) => void) => () => void} onResponse
 *   Also reports the tap that launched the app. `actionId` is null for a tap on the notification.
 * @property {?() => Promise<void>} openExactAlarmSettings Null where alarms are always exact.
 */

const CHANNEL_ID = 'reminders';
const LOG_CATEGORY_ID = 'log';
const MIN_EXACT_ALARM_API_LEVEL = 31;

// Android drops a past trigger and iOS rejects it.
const MIN_LEAD_MILLISECONDS = 2000;

function toPermission({ granted, canAskAgain }) {
	if (granted) {
		return 'granted';
	}
	return canAskAgain ? 'undetermined' : 'denied';
}

async function registerChannelAndCategory() {
	if (Platform.OS === 'android') {
		await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
			name: 'Reminders and timers',
			importance: Notifications.AndroidImportance.HIGH,
		});
	}
	await Notifications.setNotificationCategoryAsync(LOG_CATEGORY_ID, [
		{
			identifier: LOG_ACTION.id,
			buttonTitle: LOG_ACTION.title,
			// Without this, iOS does not launch a killed app for the action.
			options: { opensAppToForeground: true },
		},
	]);
}

function subscribeToResponses(listener) {
	function reportResponse({ actionIdentifier, notification }) {
		const notificationId = notification.request.identifier;
		Notifications.clearLastNotificationResponse();
		// Android keeps a notification after one of its actions is tapped.
		Notifications.dismissNotificationAsync(notificationId).catch((error) =>
			console.warn(`Dismissing notification "${notificationId}" failed`, error),
		);
		listener({
			notificationId,
			actionId: actionIdentifier === LOG_ACTION.id ? LOG_ACTION.id : null,
		});
	}

	const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
	const launchResponse = Notifications.getLastNotificationResponse();
	if (launchResponse) {
		reportResponse(launchResponse);
	}
	return () => subscription.remove();
}

async function openExactAlarmSettings() {
	await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM);
}

/** @returns {Notifier} */
export function createNotifier() {
	let registration = null;

	function ensureRegistration() {
		registration ??= registerChannelAndCategory().catch((error) => {
			registration = null;
			throw error;
		});
		return registration;
	}

	Notifications.setNotificationHandler({
		handleNotification: async () => ({
			shouldShowBanner: true,
			shouldShowList: true,
			shouldPlaySound: true,
			shouldSetBadge: false,
		}),
	});

	const hasExactAlarmSetting =
		Platform.OS === 'android' && Platform.Version >= MIN_EXACT_ALARM_API_LEVEL;

	return {
		cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
		dismiss: (id) => Notifications.dismissNotificationAsync(id),
		getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
		onResponse: subscribeToResponses,
		openExactAlarmSettings: hasExactAlarmSetting ? openExactAlarmSettings : null,

		async schedule({ id, fireAt, title, body, actions }) {
			await ensureRegistration();
			const date = new Date(fireAt);
			if (date - Date.now() < MIN_LEAD_MILLISECONDS) {
				return;
			}
			const category = actions.length > 0 ? { categoryIdentifier: LOG_CATEGORY_ID } : {};
			await Notifications.scheduleNotificationAsync({
				identifier: id,
				content: { title, body, sound: true, ...category },
				trigger: {
					type: Notifications.SchedulableTriggerInputTypes.DATE,
					date,
					channelId: CHANNEL_ID,
				},
			});
		},

		async cancelAll() {
			await Notifications.cancelAllScheduledNotificationsAsync();
			await Notifications.dismissAllNotificationsAsync();
		},

		async getScheduledIds() {
			const requests = await Notifications.getAllScheduledNotificationsAsync();
			return requests.map(({ identifier }) => identifier);
		},

		async getDeliveredIds() {
			const notifications = await Notifications.getPresentedNotificationsAsync();
			return notifications.map(({ request }) => request.identifier);
		},

		async requestPermission() {
			// Android 13 shows its prompt only after a channel exists.
			await ensureRegistration();
			const response = await Notifications.requestPermissionsAsync({
				ios: { allowAlert: true, allowSound: true },
			});
			return toPermission(response);
		},
	};
}
