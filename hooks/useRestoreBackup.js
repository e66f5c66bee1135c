import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { useOverlays } from '@/context/OverlayProvider';
import { useRuntime } from '@/context/RuntimeProvider';
import { parseBackupFile, summarizeBackup } from '@/lib/backupParser';
import { formatCount } from '@/lib/format';
import { restoreEntries, restoreRecords } from '@/storage/backup';

import { useSingleFlight } from './useSingleFlight';

const INVALID_FILE_MESSAGES = {
	tooLarge: 'This file is over 50 MB, which is too large to be a Weektide backup.',
	empty: 'This file is empty.',
	csv: 'This is a CSV file, which can’t be restored. Choose a backup file ending in .json.',
	truncated: 'This backup is cut off or damaged. Try copying the file again.',
	notBackup: 'This file isn’t a Weektide backup.',
	newerVersion: 'This backup is from a newer version of Weektide. Update the app, then try again.',
};

function describeFileError({ reason, fieldPath }) {
	if (reason === 'invalidData') {
		return `This backup has a missing or invalid value (${fieldPath}). Nothing was restored.`;
	}
	return INVALID_FILE_MESSAGES[reason] ?? 'Couldn’t read this file. Please try again.';
}

function describeResult(changeCount) {
	return changeCount === 0
		? 'Your log already has everything in this backup'
		: `Backup restored · ${formatCount(changeCount, 'entry', 'entries')} updated`;
}

/**
 * Picks, previews and restores a backup file. `selection` is `{ fileName, backup, summary }` once a
 * valid file is chosen. `progress` is `{ label, fraction }` during work, and otherwise null.
 */
export function useRestoreBackup({ shouldRestoreRecords, onRestored }) {
	const { services, repositories } = useRuntime();
	const { showToast } = useOverlays();
	const navigation = useNavigation();
	const [selection, setSelection] = useState(null);
	const [progress, setProgress] = useState(null);
	const [errorMessage, setErrorMessage] = useState(null);

	async function runStep(label, runWork, describeError) {
		setErrorMessage(null);
		try {
			await runWork((fraction) => setProgress({ label, fraction }));
		} catch (error) {
			setErrorMessage(describeError(error));
		} finally {
			setProgress(null);
		}
	}

	async function readPickedFile(onProgress) {
		const file = await services.fileTransfer.pickFile();
		if (file) {
			setSelection(null);
			onProgress(0);
			const backup = await parseBackupFile(file, onProgress);
			setSelection({ fileName: file.name, backup, summary: summarizeBackup(backup) });
		}
	}

	async function mergeBackup(onProgress) {
		onProgress(0);
		const changeCount = await restoreEntries(repositories, selection.backup, onProgress);
		if (shouldRestoreRecords) {
			await restoreRecords(repositories, selection.backup);
		}
		showToast({
			message: shouldRestoreRecords ? 'Backup restored' : describeResult(changeCount),
			tone: 'success',
		});
		// The user can close the screen while the restore continues.
		if (navigation.isFocused()) {
			onRestored?.();
		}
	}

	function describeMergeError(error) {
		console.warn('Restoring the backup failed', error);
		const message = 'The restore stopped partway. Nothing was lost; run it again to finish.';
		if (!navigation.isFocused()) {
			showToast({ message, tone: 'error' });
		}
		return message;
	}

	return {
		selection,
		progress,
		errorMessage,
		chooseFile: useSingleFlight(() =>
			runStep('Checking the file', readPickedFile, describeFileError),
		),
		restoreBackup: useSingleFlight(() => runStep('Restoring', mergeBackup, describeMergeError)),
	};
}
