import Button from '@/components/ui/Button';
import InlineError from '@/components/ui/InlineError';
import ListRow from '@/components/ui/ListRow';
import ProgressBar from '@/components/ui/ProgressBar';
import RowGroup from '@/components/ui/RowGroup';
import { toDate } from '@/lib/dates';
import { formatCount, formatFullDate } from '@/lib/format';

function BackupPreview({ selection: { fileName, backup, summary } }) {
	const { entryCount, firstDate, lastDate } = summary;
	return (
		<RowGroup>
			<ListRow
				icon="file-check-outline"
				title={`Saved ${formatFullDate(toDate(new Date(backup.createdAt)))}`}
				subtitle={fileName}
			/>
			<ListRow
				icon="history"
				title={formatCount(entryCount, 'entry', 'entries')}
				subtitle={firstDate && `${formatFullDate(firstDate)} to ${formatFullDate(lastDate)}`}
			/>
		</RowGroup>
	);
}

/** `restore` is the result of useRestoreBackup. */
export default function RestoreContent({ restore: { selection, progress } }) {
	return (
		<>
			{progress && <ProgressBar label={progress.label} progress={progress.fraction} />}
			{selection && <BackupPreview selection={selection} />}
			<RowGroup>
				{!selection && (
					<ListRow
						icon="file-search-outline"
						title="Choose your backup file"
						subtitle="You’ll see what’s in it before anything changes."
					/>
				)}
				<ListRow
					icon="call-merge"
					title="Merged with your log"
					subtitle="Entries that are only on this phone stay. Where both have an entry, the later change wins."
				/>
			</RowGroup>
		</>
	);
}

export function RestoreActions({ restore }) {
	const { selection, progress, errorMessage, chooseFile, restoreBackup } = restore;
	const isWorking = progress !== null;
	return (
		<>
			<InlineError message={errorMessage} className="pb-2" />
			{selection && <Button label="Restore" isBusy={isWorking} onPress={restoreBackup} />}
			<Button
				variant={selection ? 'text' : 'primary'}
				label={selection ? 'Choose another file' : 'Choose a file'}
				isDisabled={isWorking}
				onPress={chooseFile}
			/>
		</>
	);
}
