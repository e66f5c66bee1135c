import { createEmitter } from '@/lib/emitter';

/**
 * A repository for the one record stored under `key`, validated by the zod `schema`. Reads reject
 * with CorruptValueError while the stored value is invalid. Listeners receive each written record.
 */
export function createRecordRepository({ database, key, schema, defaultValue = null }) {
	const emitter = createEmitter();
	const parseValue = (value) => schema.nullable().parse(value);
	const readRecord = async (store) => (await store.read(key, parseValue)) ?? defaultValue;

	async function writeRecord(store, value) {
		const record = parseValue(value);
		await store.write(key, record);
		emitter.emit(record ?? defaultValue);
	}

	const isCorrupt = async (store) => Boolean((await store.readMany([key], parseValue))[0].error);

	return {
		subscribe: emitter.subscribe,

		read: () => database.runExclusive(readRecord),

		write: (value) =>
			database.runExclusive(async (store) => {
				// Loading the stored value lets the store quarantine it if it is corrupt.
				await store.readMany([key], parseValue);
				await writeRecord(store, value);
			}),

		/** Atomically replaces the record with `getNextValue(record)`, unless that is the same object. */
		update: (getNextValue) =>
			database.runExclusive(async (store) => {
				const record = await readRecord(store);
				const nextValue = getNextValue(record);
				if (nextValue !== record) {
					await writeRecord(store, nextValue);
				}
			}),

		/** Quarantines a corrupt record, so that it reads as `defaultValue`. */
		resetIfCorrupt: () =>
			database.runExclusive(async (store) => {
				if (await isCorrupt(store)) {
					await writeRecord(store, null);
				}
			}),
	};
}
