import { NOTIFICATION_ID_PREFIXES } from '@/constants/notifications';
import { combineSubscriptions } from '@/lib/emitter';
import { isTombstone } from '@/lib/entries';
import { buildReminders } from '@/lib/reminders';
import { readSnapshot, subscribeToSnapshot } from '@/storage/snapshot';

import { dismissDelivered, replaceScheduled } from './notifications';

const ID_PREFIXES_BY_KIND = {
	shot: NOTIFICATION_ID_PREFIXES.shotReminder,
	pill: NOTIFICATION_ID_PREFIXES.pillReminder,
};

/** Keeps the scheduled reminders current, and dismisses delivered ones when a dose is logged. */
export function createReminderSync({ services: { notifier }, repositories }) {
	const prefixesToDismiss = new Set();

	async function run() {
		await replaceScheduled(notifier, {
			idPrefixes: Object.values(ID_PREFIXES_BY_KIND),
			notifications: buildReminders(await readSnapshot(repositories)),
		});
		for (const idPrefix of prefixesToDismiss) {
			await dismissDelivered(notifier, idPrefix);
			prefixesToDismiss.delete(idPrefix);
		}
	}

	function recordLoggedDoses({ changes, writer }) {
		for (const { previous, current } of changes) {
			const isNewDose = !previous && !isTombstone(current) && current.kind in ID_PREFIXES_BY_KIND;
			if (isNewDose && writer !== 'backup') {
				prefixesToDismiss.add(ID_PREFIXES_BY_KIND[current.kind]);
			}
		}
	}

	const subscribe = (requestRun) =>
		combineSubscriptions([
			repositories.entryRepository.subscribe(recordLoggedDoses),
			subscribeToSnapshot(repositories, requestRun),
		]);

	return { name: 'reminders', run, subscribe };
}
