import { useState } from 'react';

import { useOverlays } from '@/context/OverlayProvider';
import { useRuntime } from '@/context/RuntimeProvider';
import { formatPartitions } from '@/lib/entryText';
import { createBackupFile } from '@/storage/backup';
import { createCsvFile } from '@/storage/csvExport';

import { useErrorToast } from './useErrorToast';
import { useProGate } from './useProAccess';
import { useSingleFlight } from './useSingleFlight';
import { useUpdateSettings } from './useUpdateSettings';

/** `progress` is 0 to 1 while the file is being built, and otherwise null. */
function useFileExport({ createFile, errorMessage, onShared }) {
	const { services, repositories } = useRuntime();
	const { showToast } = useOverlays();
	const runWithErrorToast = useErrorToast();
	const requirePro = useProGate();
	const [progress, setProgress] = useState(null);

	const buildFile = useSingleFlight(() => {
		setProgress(0);
		return createFile(repositories, setProgress).finally(() => setProgress(null));
	});

	async function exportFile() {
		const result = await buildFile();
		if (!result) {
			return;
		}
		await services.fileTransfer.shareFile(result.file);
		await onShared?.();
		if (result.damagedPartitions.length > 0) {
			const partitionsText = formatPartitions(result.damagedPartitions);
			showToast({
				message: `The file leaves out damaged entries: ${partitionsText}.`,
				tone: 'error',
			});
		}
	}

	const startExport = () => requirePro() && runWithErrorToast(errorMessage, exportFile);

	return { startExport, progress };
}

export function useCsvExport() {
	return useFileExport({
		createFile: createCsvFile,
		errorMessage: 'Couldn’t export your log. Check your free storage and try again.',
	});
}

export function useBackupExport() {
	const updateSettings = useUpdateSettings();
	return useFileExport({
		createFile: createBackupFile,
		errorMessage: 'Couldn’t save a backup. Check your free storage and try again.',
		onShared: () => updateSettings({ lastBackupAt: new Date().toISOString() }),
	});
}
