import { yieldToEventLoop } from './async';

const SLICE_MILLISECONDS = 8;
const CHUNK_LENGTH = 100;

export function splitIntoChunks(items) {
	return Array.from({ length: Math.ceil(items.length / CHUNK_LENGTH) }, (_, index) =>
		items.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
	);
}

/**
 * Maps `items` in order with the async `mapItem(item, index)`, and lets the screen respond between
 * slices of work. `onProgress` receives the completed fraction before each pause.
 */
export async function mapInSlices(items, mapItem, onProgress) {
	const results = [];
	let sliceStart = Date.now();
	for (const [index, item] of items.entries()) {
		results.push(await mapItem(item, index));
		if (Date.now() - sliceStart >= SLICE_MILLISECONDS) {
			onProgress?.((index + 1) / items.length);
			await yieldToEventLoop();
			sliceStart = Date.now();
		}
	}
	return results;
}

/** Returns a progress callback that maps 0–1 onto `start`–`end` of `onProgress`. */
export function scaleProgress(onProgress, start, end) {
	return (fraction) => onProgress?.(start + fraction * (end - start));
}

/** Groups `items` by `getKey(item)` in slices, and returns the groups in ascending key order. */
export async function groupInSlices(items, getKey) {
	const groups = new Map();
	await mapInSlices(splitIntoChunks(items), (chunk) => {
		for (const item of chunk) {
			const key = getKey(item);
			if (!groups.has(key)) {
				groups.set(key, []);
			}
			groups.get(key).push(item);
		}
	});
	const sortedKeys = [...groups.keys()].sort((first, second) => (first < second ? -1 : 1));
	return sortedKeys.map((key) => groups.get(key));
}
