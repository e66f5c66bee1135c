import { yieldToEventLoop } from '@/lib/async';

/**
 * Returns `requestRun`, which runs `run` soon and resolves when it has finished. Runs never overlap,
 * and requests that arrive during a run share one further run. `onSettled` receives the run's error
 * or null.
 */
export function createSyncTask(run, onSettled) {
	let activeRun = Promise.resolve();
	let queuedRun = null;

	async function runAfterActiveRun() {
		await activeRun;
		// The screen renders a saved change before its side effects are computed.
		await yieldToEventLoop();
		queuedRun = null;
		activeRun = run().then(() => onSettled(null), onSettled);
		await activeRun;
	}

	return function requestRun() {
		queuedRun ??= runAfterActiveRun();
		return queuedRun;
	};
}
