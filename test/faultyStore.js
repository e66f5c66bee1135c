/**
 * Wraps `keyValueStore` so that its write number `failingWriteIndex` (from 0) fails. `fault` is:
 *   'reject'   the write rejects and changes nothing
 *   'lateError' the write reaches the disk and then rejects
 *   'crash'    that write and every later one rejects, and a multi-key removal stops halfway
 */
export function createFaultyStore(keyValueStore, { fault, failingWriteIndex }) {
	let writeCount = 0;

	async function runWrite(writeFully, writePartly) {
		const writeIndex = writeCount;
		writeCount += 1;
		const isFailing =
			fault === 'crash' ? writeIndex >= failingWriteIndex : writeIndex === failingWriteIndex;
		if (!isFailing || fault === 'lateError') {
			await writeFully();
		} else if (fault === 'crash' && writeIndex === failingWriteIndex) {
			await writePartly?.();
		}
		if (isFailing) {
			throw new Error(`Injected fault "${fault}" at write ${writeIndex}`);
		}
	}

	return {
		...keyValueStore,
		getWriteCount: () => writeCount,
		setItem: (key, text) => runWrite(() => keyValueStore.setItem(key, text)),
		multiRemove: (keys) =>
			runWrite(
				() => keyValueStore.multiRemove(keys),
				() => keyValueStore.multiRemove(keys.slice(0, keys.length / 2)),
			),
	};
}
