import { withTimeout } from '@/lib/async';
import { toDate } from '@/lib/dates';
import { combineSubscriptions } from '@/lib/emitter';
import { buildWatchState } from '@/lib/watchState';
import { watchChangeSchema } from '@/schemas/watchChange';
import { readRecentEntries, readSnapshot, subscribeToSnapshot } from '@/storage/snapshot';

import { writeWatchChange } from './watchChangeWriter';

const TOTALLED_KINDS = ['protein', 'water'];
const DISPLAYED_KINDS = ['shot', 'pill', ...TOTALLED_KINDS];

const compareByUpdatedAt = (first, second) =>
	Date.parse(first.updatedAt) - Date.parse(second.updatedAt);

/** Stores and acknowledges the watch's pending changes, then sends the watch the current state. */
export function createWatchSync({ services: { watchBridge }, repositories }) {
	const acknowledgeChange = ({ id }) =>
		withTimeout(watchBridge.acknowledgeChange(id), 'watchBridge.acknowledgeChange');

	/** Returns the valid pending changes. An invalid one is acknowledged, to leave the queue. */
	async function readValidChanges() {
		const changes = await withTimeout(
			watchBridge.getPendingChanges(),
			'watchBridge.getPendingChanges',
		);
		const validChanges = [];
		for (const change of changes) {
			const { data, error } = watchChangeSchema.safeParse(change);
			if (error) {
				console.warn(`Watch change "${change.id}" is invalid and was refused`, error);
				await acknowledgeChange(change);
			} else {
				validChanges.push(data);
			}
		}
		return validChanges;
	}

	// A patch follows the change that logs its entry, so a failed write also defers the later ones.
	async function storePendingChanges() {
		for (const change of (await readValidChanges()).sort(compareByUpdatedAt)) {
			await writeWatchChange(repositories, change);
			await acknowledgeChange(change);
		}
	}

	async function sendState() {
		const snapshot = await readSnapshot(repositories);
		const { entries } = await readRecentEntries(repositories, toDate(snapshot.now), TOTALLED_KINDS);
		const state = buildWatchState(snapshot, entries);
		await withTimeout(watchBridge.sendState(state), 'watchBridge.sendState');
	}

	const run = () => storePendingChanges().finally(sendState);

	const subscribe = (requestRun) =>
		combineSubscriptions([
			watchBridge.onChange(requestRun),
			subscribeToSnapshot(repositories, requestRun, DISPLAYED_KINDS),
		]);

	return { name: 'watch', run, subscribe };
}
