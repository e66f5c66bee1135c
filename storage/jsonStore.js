import { CorruptValueError } from './errors';
import { createQuarantineKey } from './keys';

/**
 * A write-through cache of JSON values over `keyValueStore`, which has AsyncStorage's interface.
 * Callers serialize their calls and do not mutate returned values.
 */
export function createJsonStore(keyValueStore) {
	// Key → `{ value }`, or `{ corruptText, error }` if the stored text cannot be parsed.
	const cache = new Map();
	let storedKeys = null;

	function parseText(key, text, parseValue) {
		try {
			return { value: text === null ? null : parseValue(JSON.parse(text)) };
		} catch (error) {
			return { corruptText: text, error: new CorruptValueError(key, error) };
		}
	}

	/** Returns the stored keys: the same array until a key is added or removed. */
	async function listKeys() {
		storedKeys ??= await keyValueStore.getAllKeys();
		return storedKeys;
	}

	/**
	 * Returns `{ value }` or `{ error }` for each of `keys`; an absent key has the value null.
	 * `parseValue` validates a parsed value and throws to mark it corrupt. Rejects if a read fails.
	 */
	async function readMany(keys, parseValue = (value) => value) {
		const uncachedKeys = keys.filter((key) => !cache.has(key));
		if (uncachedKeys.length > 0) {
			for (const [key, text] of await keyValueStore.multiGet(uncachedKeys)) {
				cache.set(key, parseText(key, text, parseValue));
			}
		}
		return keys.map((key) => cache.get(key));
	}

	async function read(key, parseValue) {
		const [{ value, error }] = await readMany([key], parseValue);
		if (error) {
			throw error;
		}
		return value;
	}

	// A rejected write may or may not have reached the disk, so its keys are read again.
	async function runWrite(keys, writeToDisk) {
		try {
			await writeToDisk();
		} catch (error) {
			keys.forEach((key) => cache.delete(key));
			storedKeys = null;
			throw error;
		}
	}

	async function writeText(key, text) {
		await runWrite([key], () => keyValueStore.setItem(key, text));
		if (storedKeys && !storedKeys.includes(key)) {
			storedKeys = [...storedKeys, key];
		}
	}

	/** Stores `value`. A corrupt value that was read from `key` is quarantined first. */
	async function write(key, value) {
		const corruptText = cache.get(key)?.corruptText;
		if (corruptText !== undefined) {
			await writeText(createQuarantineKey(key), corruptText);
		}
		await writeText(key, JSON.stringify(value));
		cache.set(key, { value });
	}

	async function removeMany(keys) {
		if (keys.length === 0) {
			return;
		}
		await runWrite(keys, () => keyValueStore.multiRemove(keys));
		keys.forEach((key) => cache.delete(key));
		storedKeys = null;
	}

	return { listKeys, readMany, read, write, removeMany };
}
