import { withTimeout } from '@/lib/async';

const hasPrefix = (id, idPrefixes) => idPrefixes.some((prefix) => id.startsWith(prefix));

/**
 * Makes `notifications` the only scheduled ones among those whose id has one of `idPrefixes`.
 * Nothing is scheduled without permission. An id in `retainedIds` is left as it is.
 */
export function replaceScheduled(notifier, { idPrefixes, notifications, retainedIds = [] }) {
	async function applyChanges() {
		const isGranted = (await notifier.getPermission()) === 'granted';
		const targets = isGranted ? notifications : [];
		const targetIds = [...targets.map(({ id }) => id), ...retainedIds];
		const staleIds = (await notifier.getScheduledIds()).filter(
			(id) => hasPrefix(id, idPrefixes) && !targetIds.includes(id),
		);
		await Promise.all(staleIds.map((id) => notifier.cancel(id)));
		// Unchanged ones are scheduled again, because Android drops alarms on a force stop.
		await Promise.all(targets.map((notification) => notifier.schedule(notification)));
	}
	return withTimeout(applyChanges(), `Scheduling of ${idPrefixes.join(', ')} notifications`);
}

/** Removes delivered notifications whose id has `idPrefix` from the notification centre. */
export function dismissDelivered(notifier, idPrefix) {
	async function dismissMatches() {
		const ids = (await notifier.getDeliveredIds()).filter((id) => id.startsWith(idPrefix));
		await Promise.all(ids.map((id) => notifier.dismiss(id)));
	}
	return withTimeout(dismissMatches(), `Dismissal of ${idPrefix} notifications`);
}
