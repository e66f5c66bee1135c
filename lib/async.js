export const SERVICE_TIMEOUT_MILLISECONDS = 15_000;

/** Rejects if `promise` has not settled in time. `operationName` appears in the error. */
export function withTimeout(
	promise,
	operationName,
	timeoutMilliseconds = SERVICE_TIMEOUT_MILLISECONDS,
) {
	let timeoutId;
	const timeout = new Promise((_, reject) => {
		timeoutId = setTimeout(
			() => reject(new Error(`${operationName} timed out after ${timeoutMilliseconds} ms`)),
			timeoutMilliseconds,
		);
	});
	return Promise.race([promise, timeout]).finally(() => clearTimeout(timeoutId));
}

/** Resolves in a later macrotask, so that pending input and rendering run first. */
export const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Returns a function that runs the tasks passed to it one at a time, in call order. */
export function createSerialQueue() {
	let lastResult = Promise.resolve();
	return function enqueueTask(task) {
		const result = lastResult.then(task);
		// The caller receives the rejection through `result`; the queue continues.
		lastResult = result.catch(() => {});
		return result;
	};
}
