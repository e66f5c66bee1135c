import { createFakeState } from './fakeState';

/** A `LiveTimer` whose `state.get().timer` is the started timer, or null. */
export function createLiveTimerFake(keyValueStore) {
	const state = createFakeState({
		name: 'liveTimer',
		initialValue: { timer: null, isEnabled: true },
		keyValueStore,
	});

	async function setTimer(timer) {
		await state.loaded;
		await state.update({ timer: state.get().isEnabled ? timer : null });
	}

	return {
		state,
		startTimer: setTimer,
		endTimer: () => setTimer(null),

		/** Switches Live Activities on or off, as the system setting does. Off ends the timer. */
		async setEnabled(isEnabled) {
			await state.loaded;
			await state.update({ isEnabled, timer: isEnabled ? state.get().timer : null });
		},
	};
}
