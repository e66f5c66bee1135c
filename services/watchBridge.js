import { WatchBridgeModule } from '@/modules/watch-bridge';

/**
 * @typedef {object} WatchBridge
 * @property {(state: object) => Promise<void>} sendState Replaces the state on the watch, at once or
 *   when it is next in reach. Acknowledgements travel with it.
 * @property {() => Promise<Array<{ id: string }>>} getPendingChanges Returns the received changes
 *   that are not acknowledged: unvalidated, in any order, possibly repeated. They survive a restart.
 * @property {(id: string) => Promise<void>} acknowledgeChange Removes the change from the pending
 *   ones, and from the watch's queue with the next state.
 * @property {(listener: () => void) => () => void} onChange Reports that changes have arrived.
 * @property {(listener: () => void) => () => void} onWake Reports that the watch app is in use,
 *   which gives a suspended phone app background execution time.
 */

function createInertBridge() {
	return {
		sendState: async () => {},
		getPendingChanges: async () => [],
		acknowledgeChange: async () => {},
		onChange: () => () => {},
		onWake: () => () => {},
	};
}

// Unparseable text becomes a change without a payload, which validation refuses.
function parseChange([id, changeJson]) {
	try {
		return { ...JSON.parse(changeJson), id };
	} catch {
		return { id };
	}
}

/** @returns {WatchBridge} The WatchConnectivity adapter. On Android it does nothing. */
export function createWatchBridge(nativeModule = WatchBridgeModule) {
	if (!nativeModule) {
		return createInertBridge();
	}

	function subscribeToEvent(eventName, listener) {
		const subscription = nativeModule.addListener(eventName, () => listener());
		return () => subscription.remove();
	}

	return {
		sendState: (state) => nativeModule.sendState(JSON.stringify(state)),
		getPendingChanges: async () =>
			Object.entries(await nativeModule.getPendingChanges()).map(parseChange),
		acknowledgeChange: (id) => nativeModule.acknowledgeChange(id),
		onChange: (listener) => subscribeToEvent('onChange', listener),
		onWake: (listener) => subscribeToEvent('onWake', listener),
	};
}
