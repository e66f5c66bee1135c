import { createSerialQueue, yieldToEventLoop } from '@/lib/async';

/**
 * Returns `requestRun`, which runs `run` soon and resolves when it has finished. Runs never overlap,
 * and requests that arrive during a run share one further run. `onSettled` receives the run's error
 * or null.
 */
export function createSyncTask(run, onSettled) {
	const enqueueTask = createSerialQueue();
	let queuedRun = null;

	async function startRun() {
		// The screen renders a saved change before its side effects are computed.
		await yieldToEventLoop();
		queuedRun = null;
		await run().then(() => onSettled(null), onSettled);
	}

	return function requestRun() {
		queuedRun ??= enqueueTask(startRun);
		return queuedRun;
	};
}
