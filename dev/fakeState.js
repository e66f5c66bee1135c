import { createEmitter } from '@/lib/emitter';

/**
 * The state of a fake, stored in `keyValueStore` so that it survives a reload as the platform's
 * does. A fake awaits `loaded` before its first `get()`. `get` and `subscribe` fit
 * `useSyncExternalStore`.
 */
export function createFakeState({ name, initialValue, keyValueStore }) {
	const key = `dev:${name}`;
	const emitter = createEmitter();
	let value = initialValue;

	const loaded = keyValueStore.multiGet([key]).then(([[, text]]) => {
		value = { ...initialValue, ...JSON.parse(text) };
		emitter.emit(value);
	});

	return {
		loaded,
		get: () => value,
		subscribe: emitter.subscribe,

		/** Merges `changes` into the state at once, and resolves when they are stored. */
		async update(changes) {
			value = { ...value, ...changes };
			emitter.emit(value);
			await keyValueStore.setItem(key, JSON.stringify(value));
		},
	};
}
