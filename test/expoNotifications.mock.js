// Follows the JavaScript API of expo-notifications 57, with the platform's state in `device`.

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

export const device = {
	reset() {
		Object.assign(device, {
			permission: { granted: false, canAskAgain: true },
			requests: new Map(),
			listeners: new Set(),
			lastResponse: null,
			calls: [],
		});
	},

	respond(identifier, actionIdentifier) {
		device.lastResponse = {
			actionIdentifier: actionIdentifier ?? DEFAULT_ACTION_IDENTIFIER,
			notification: { request: { identifier } },
		};
		const response = device.lastResponse;
		device.listeners.forEach((listener) => listener(response));
	},
};

const isDelivered = ({ trigger }) => trigger.date <= Date.now();
const isScheduled = (request) => !isDelivered(request);
const listRequests = (isMatch) => [...device.requests.values()].filter(isMatch);

function removeRequests(isMatch, identifier) {
	listRequests(isMatch)
		.filter((request) => identifier === undefined || request.identifier === identifier)
		.forEach((request) => device.requests.delete(request.identifier));
}

const recordCall =
	(name) =>
	async (...callArguments) => {
		device.calls.push([name, ...callArguments]);
	};

export const setNotificationHandler = recordCall('setNotificationHandler');
export const setNotificationChannelAsync = recordCall('setNotificationChannelAsync');
export const setNotificationCategoryAsync = recordCall('setNotificationCategoryAsync');

export const getPermissionsAsync = async () => device.permission;

export async function requestPermissionsAsync() {
	device.calls.push(['requestPermissionsAsync']);
	if (device.permission.canAskAgain) {
		device.permission = { granted: true, canAskAgain: true };
	}
	return device.permission;
}

export async function scheduleNotificationAsync(request) {
	if (isDelivered(request)) {
		throw new Error('iOS rejects a trigger whose date has passed');
	}
	device.requests.set(request.identifier, request);
}

export const getAllScheduledNotificationsAsync = async () => listRequests(isScheduled);
export const getPresentedNotificationsAsync = async () =>
	listRequests(isDelivered).map((request) => ({ request }));
export const cancelScheduledNotificationAsync = async (id) => removeRequests(isScheduled, id);
export const cancelAllScheduledNotificationsAsync = async () => removeRequests(isScheduled);
export const dismissNotificationAsync = async (id) => removeRequests(isDelivered, id);
export const dismissAllNotificationsAsync = async () => removeRequests(isDelivered);

export const getLastNotificationResponse = () => device.lastResponse;

export function clearLastNotificationResponse() {
	device.lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
	device.listeners.add(listener);
	return { remove: () => device.listeners.delete(listener) };
}
