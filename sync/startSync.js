import { combineSubscriptions, createEmitter } from '@/lib/emitter';

import { createEntitlementSync } from './entitlementSync';
import { createHealthImportSync } from './healthImportSync';
import { createHealthOutboxSync } from './healthOutboxSync';
import { createPillTimerSync } from './pillTimerSync';
import { subscribeToRefreshTriggers } from './refreshTriggers';
import { createReminderSync } from './reminderSync';
import { createSyncTask } from './syncTask';
import { createWatchSync } from './watchSync';
import { createWidgetSync } from './widgetSync';

// Each factory takes `{ services, repositories }` and returns a sync module:
//   name                   identifies the module in `getFailedModuleNames()`
//   run()                  derives the target state from storage and applies it idempotently
//   subscribe(requestRun)  calls `requestRun` after each relevant change; returns the unsubscriber
const MODULE_FACTORIES = [
	createEntitlementSync,
	createReminderSync,
	createPillTimerSync,
	createWidgetSync,
	createWatchSync,
	createHealthOutboxSync,
	createHealthImportSync,
];

/** Runs every sync module now, after its own triggers, at midnight, on foreground and when the watch wakes the app. */
export function startSync({ services, repositories }) {
	const statusEmitter = createEmitter();
	let failedModuleNames = [];

	function recordResult(name, error) {
		if (error) {
			console.warn(`Sync module "${name}" failed`, error);
		}
		if (Boolean(error) !== failedModuleNames.includes(name)) {
			const otherNames = failedModuleNames.filter((failedName) => failedName !== name);
			failedModuleNames = error ? [...otherNames, name] : otherNames;
			statusEmitter.emit();
		}
	}

	const tasks = MODULE_FACTORIES.map((createModule) => {
		const { name, run, subscribe } = createModule({ services, repositories });
		const requestRun = createSyncTask(run, (error) => recordResult(name, error));
		return { name, requestRun, unsubscribe: subscribe(requestRun) };
	});

	const runAll = () => Promise.all(tasks.map(({ requestRun }) => requestRun()));
	runAll();

	return {
		runAll,
		runModule: (moduleName) => tasks.find(({ name }) => name === moduleName).requestRun(),
		getFailedModuleNames: () => failedModuleNames,
		subscribeToStatus: statusEmitter.subscribe,
		stop: combineSubscriptions([
			...tasks.map(({ unsubscribe }) => unsubscribe),
			subscribeToRefreshTriggers(runAll),
			services.watchBridge.onWake(runAll),
			repositories.database.subscribeToInvalidation(runAll),
		]),
	};
}
