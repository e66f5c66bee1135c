import { withTimeout } from '@/lib/async';

import { queueSampleDeletions } from './healthLink';

/**
 * Removes the user's data. The sync modules then clear the Live Activity, widgets and watch, because
 * they derive their state from storage. Rejects if storage fails; otherwise returns whether the
 * exported files and notifications were removed too.
 */
export async function deleteAllData({ services: { fileTransfer, notifier }, repositories }) {
	// Files go first: nothing would remove them after an interruption.
	const [fileResult] = await Promise.allSettled([
		withTimeout(fileTransfer.deleteTransferredFiles(), 'fileTransfer.deleteTransferredFiles'),
	]);
	await queueSampleDeletions({ repositories });
	await repositories.database.deleteUserData(new Date().toISOString());
	const [notificationResult] = await Promise.allSettled([
		withTimeout(notifier.cancelAll(), 'notifier.cancelAll'),
	]);
	return [fileResult, notificationResult].every(({ status }) => status === 'fulfilled');
}
