/** Returns whether the result of `HealthStore.getAccess` allows anything. */
export function hasAnyAccess({ readableKinds, writableKinds }) {
	return readableKinds.length > 0 || writableKinds.length > 0;
}

/** Awaits `runTask(item)` for each of `items` in turn, then throws the first error, if any. */
export async function attemptEach(items, runTask) {
	const errors = [];
	for (const item of items) {
		await runTask(item).catch((error) => errors.push(error));
	}
	if (errors.length > 0) {
		throw errors[0];
	}
}
