import { createSerialQueue } from '@/lib/async';
import { createEmitter } from '@/lib/emitter';

import { NewerSchemaError } from './errors';
import { createJsonStore } from './jsonStore';
import { isUserDataKey, STORAGE_KEYS } from './keys';
import { finishPendingMove } from './partitions';

const SCHEMA_VERSION = 1;

/** Serializes all access to `keyValueStore` and completes interrupted multi-key writes. */
export function createDatabase(keyValueStore) {
	const store = createJsonStore(keyValueStore);
	const enqueueTask = createSerialQueue();
	const invalidationEmitter = createEmitter();
	let isOpen = false;

	async function checkSchemaVersion() {
		const storedVersion = await store.read(STORAGE_KEYS.schemaVersion);
		if (storedVersion > SCHEMA_VERSION) {
			throw new NewerSchemaError(storedVersion, SCHEMA_VERSION);
		}
		if (storedVersion === null) {
			await store.write(STORAGE_KEYS.schemaVersion, SCHEMA_VERSION);
		}
	}

	async function finishPendingDeletion() {
		const deletedAt = await store.read(STORAGE_KEYS.pendingDeletion);
		if (deletedAt === null) {
			return;
		}
		await store.write(STORAGE_KEYS.dataDeletedAt, deletedAt);
		await store.removeMany((await store.listKeys()).filter(isUserDataKey));
		await store.removeMany([STORAGE_KEYS.pendingDeletion]);
		invalidationEmitter.emit();
	}

	async function openDatabase() {
		await checkSchemaVersion();
		await finishPendingDeletion();
		if (await finishPendingMove(store)) {
			invalidationEmitter.emit();
		}
		isOpen = true;
	}

	/** Runs `task(store)` after every earlier task has settled. */
	function runExclusive(task) {
		return enqueueTask(async () => {
			if (!isOpen) {
				await openDatabase();
			}
			try {
				return await task(store);
			} catch (error) {
				// The task may have left a pending operation, which the next openDatabase() completes.
				isOpen = false;
				throw error;
			}
		});
	}

	return {
		runExclusive,

		/** Removes the regimen, settings and entries, and records `deletedAt`. */
		deleteUserData: (deletedAt) =>
			runExclusive(async () => {
				await store.write(STORAGE_KEYS.pendingDeletion, deletedAt);
				await finishPendingDeletion();
			}),

		/** Calls `listener` when any stored value may have changed: after a deletion or a recovery. */
		subscribeToInvalidation: invalidationEmitter.subscribe,
	};
}
