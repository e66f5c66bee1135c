import { QUICK_LOG_VALUES } from '@/constants/entryKinds';
import { toTimestamp } from '@/lib/dates';
import { createEmitter } from '@/lib/emitter';

import { createFakeState } from './fakeState';
import { getWatchDisplay } from './watch/watchDisplay';

const MAX_ACKNOWLEDGED_ID_COUNT = 200;
const PATCH_LEAD_MILLISECONDS = 1000;

const INITIAL_VALUE = {
	isInRange: true,
	// On the watch.
	receivedState: null,
	queue: [],
	changeCount: 0,
	// On the phone.
	pendingChanges: [],
	acknowledgedIds: [],
	sentUpdate: null,
};

/**
 * A `WatchBridge` together with the watch at its other end. The watch queues changes while it is
 * out of range, and delivers each change twice.
 */
export function createWatchBridgeFake(keyValueStore) {
	const changeEmitter = createEmitter();
	const wakeEmitter = createEmitter();
	const state = createFakeState({ name: 'watch', initialValue: INITIAL_VALUE, keyValueStore });

	async function updateState(getChanges) {
		await state.loaded;
		await state.update(getChanges(state.get()));
	}

	function getDisplay(now = new Date()) {
		const { receivedState, queue } = state.get();
		return getWatchDisplay({ state: receivedState, queue, now });
	}

	function deliverToWatch() {
		return updateState(({ isInRange, sentUpdate, queue }) =>
			isInRange && sentUpdate
				? {
						receivedState: sentUpdate.state,
						queue: queue.filter(({ id }) => !sentUpdate.acknowledgedIds.includes(id)),
					}
				: {},
		);
	}

	async function deliverToPhone() {
		await state.loaded;
		const { isInRange, queue } = state.get();
		if (isInRange) {
			await updateState(({ pendingChanges }) => ({
				pendingChanges: [...pendingChanges, ...queue, ...queue],
			}));
			changeEmitter.emit();
			wakeEmitter.emit();
		}
	}

	/** Queues the payloads that `getPayloads(display)` returns. A patch names its `entry`. */
	async function queueChanges(getPayloads) {
		await updateState(({ queue, changeCount }) => {
			const now = new Date();
			const changes = getPayloads(getDisplay(now)).map(({ entry, ...fields }, index) => {
				const earliestInstant = entry ? Date.parse(entry.updatedAt) + PATCH_LEAD_MILLISECONDS : 0;
				const target = entry ? { entryId: entry.id, at: entry.takenAt } : { at: toTimestamp(now) };
				return {
					id: `watch-${now.getTime()}-${changeCount + index}`,
					updatedAt: new Date(Math.max(now, earliestInstant)).toISOString(),
					payload: { ...fields, ...target },
				};
			});
			return { queue: [...queue, ...changes], changeCount: changeCount + changes.length };
		});
		await deliverToPhone();
	}

	const getCancelPayloads = ({ currentPill, timerState }) =>
		timerState === 'running' ? [{ type: 'cancel_timer', entry: currentPill }] : [];

	return {
		state,
		getDisplay,
		onChange: changeEmitter.subscribe,
		onWake: wakeEmitter.subscribe,

		async sendState(watchState) {
			await updateState(({ acknowledgedIds }) => ({
				sentUpdate: { state: watchState, acknowledgedIds },
			}));
			await deliverToWatch();
		},

		async getPendingChanges() {
			await state.loaded;
			return state.get().pendingChanges;
		},

		acknowledgeChange: (id) =>
			updateState(({ pendingChanges, acknowledgedIds }) => ({
				pendingChanges: pendingChanges.filter((change) => change.id !== id),
				acknowledgedIds: [...new Set([...acknowledgedIds, id])].slice(-MAX_ACKNOWLEDGED_ID_COUNT),
			})),

		async setInRange(isInRange) {
			await updateState(() => ({ isInRange }));
			await deliverToWatch();
			await deliverToPhone();
		},

		/** Logs a shot at `site`, by default the suggested one. */
		logShot: (site) =>
			queueChanges(({ schedule }) => {
				const suggestedSite = schedule.sites[0].site;
				return [{ type: 'shot', site: site ?? suggestedSite, suggestedSite }];
			}),

		answerQuestion: (isYes) =>
			queueChanges(({ schedule: { lastShot, question } }) => [
				{
					type: 'answer_question',
					entry: lastShot,
					scheduledDate: isYes ? question.yesDate : question.noDate,
				},
			]),

		/** Logs a pill, replacing a running timer. */
		logPill: () => queueChanges((display) => [...getCancelPayloads(display), { type: 'pill' }]),

		cancelTimer: () => queueChanges(getCancelPayloads),

		/** Logs the one-tap amount of `kind`, 'protein' or 'water'. */
		logIntake: (kind) => queueChanges(() => [{ type: kind, value: QUICK_LOG_VALUES[kind] }]),

		logSymptom: (symptom) => queueChanges(() => [{ type: 'side_effect', symptom }]),
	};
}
