import { createFakeState } from '@/dev/fakeState';
import { createEmitter } from '@/lib/emitter';

/**
 * A `Notifier` that records scheduled notifications and delivers them when the clock reaches them.
 * Tests advance the clock with fake timers.
 */
export function createNotifierFake(keyValueStore) {
	const responseEmitter = createEmitter();
	let listenerCount = 0;
	let launchResponses = [];
	const state = createFakeState({
		name: 'notifier',
		initialValue: {
			permission: 'undetermined',
			requestResult: 'granted',
			scheduled: [],
			delivered: [],
		},
		keyValueStore,
	});

	const omitById = (notifications, id) => notifications.filter((item) => item.id !== id);

	function deliverMatches(isMatch) {
		const { scheduled, delivered } = state.get();
		return state.update({
			scheduled: scheduled.filter((notification) => !isMatch(notification)),
			delivered: [...delivered, ...scheduled.filter(isMatch)],
		});
	}

	/** Delivers every notification that is due, and returns the state. */
	async function readState() {
		await state.loaded;
		const isDue = ({ fireAt }) => Date.parse(fireAt) <= Date.now();
		if (state.get().scheduled.some(isDue)) {
			await deliverMatches(isDue);
		}
		return state.get();
	}

	async function updateState(getChanges) {
		await readState();
		await state.update(getChanges(state.get()));
	}

	const dismiss = (id) => updateState(({ delivered }) => ({ delivered: omitById(delivered, id) }));

	return {
		state,
		readState,
		dismiss,
		getPermission: async () => (await readState()).permission,
		getScheduledIds: async () => (await readState()).scheduled.map(({ id }) => id),
		getDeliveredIds: async () => (await readState()).delivered.map(({ id }) => id),
		cancel: (id) => updateState(({ scheduled }) => ({ scheduled: omitById(scheduled, id) })),
		cancelAll: () => updateState(() => ({ scheduled: [], delivered: [] })),
		openExactAlarmSettings: null,

		async schedule(notification) {
			if (Date.parse(notification.fireAt) > Date.now()) {
				await updateState(({ scheduled }) => ({
					scheduled: [...omitById(scheduled, notification.id), notification],
				}));
			}
		},

		async requestPermission() {
			await updateState(({ permission, requestResult }) => ({
				permission: permission === 'undetermined' ? requestResult : permission,
			}));
			return state.get().permission;
		},

		onResponse(listener) {
			const unsubscribe = responseEmitter.subscribe(listener);
			listenerCount += 1;
			launchResponses.forEach((response) => listener(response));
			launchResponses = [];
			return () => {
				listenerCount -= 1;
				unsubscribe();
			};
		},

		/** Delivers the scheduled notification `id` ahead of its time. */
		deliver: (id) => deliverMatches((notification) => notification.id === id),

		/** Taps `actionId`, or the notification itself. Without a listener this is a cold start. */
		async respond(notificationId, actionId = null) {
			await dismiss(notificationId);
			const response = { notificationId, actionId };
			if (listenerCount === 0) {
				launchResponses.push(response);
			} else {
				responseEmitter.emit(response);
			}
		},
	};
}
