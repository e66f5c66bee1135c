import { createWatchBridge } from '@/services/watchBridge';
import changes from '@/test/fixtures/watch/changes.json';

// As on Android, where the native module does not exist.
jest.mock('expo', () => ({ requireOptionalNativeModule: () => null }));

test('without the native module the bridge has no changes and accepts a state', async () => {
	const bridge = createWatchBridge();
	await expect(bridge.getPendingChanges()).resolves.toEqual([]);
	await expect(bridge.sendState({})).resolves.toBeUndefined();
	expect(bridge.onChange(jest.fn())).not.toThrow();
});

test('sends the state as JSON, because a property list cannot hold null', async () => {
	const sendState = jest.fn();
	await createWatchBridge({ sendState }).sendState({ regimen: null });
	expect(sendState).toHaveBeenCalledWith('{"regimen":null}');
});

test('parses pending changes, and keeps the id of an unparseable one', async () => {
	const getPendingChanges = async () => ({
		[changes.water.id]: JSON.stringify(changes.water),
		truncated: '{"id":',
	});
	expect(await createWatchBridge({ getPendingChanges }).getPendingChanges()).toEqual([
		changes.water,
		{ id: 'truncated' },
	]);
});

test.each(['onChange', 'onWake'])(
	'%s forwards the native event until unsubscribed',
	(eventName) => {
		const listenersByEventName = new Map();
		function addListener(name, listener) {
			listenersByEventName.set(name, listener);
			return { remove: () => listenersByEventName.delete(name) };
		}
		const listener = jest.fn();

		const unsubscribe = createWatchBridge({ addListener })[eventName](listener);
		listenersByEventName.get(eventName)({});
		unsubscribe();

		expect(listener.mock.calls).toEqual([[]]);
		expect(listenersByEventName.size).toBe(0);
	},
);
