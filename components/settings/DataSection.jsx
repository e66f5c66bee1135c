import { router } from 'expo-router';
import { useState } from 'react';

import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import Section from '@/components/ui/Section';
import { useNow } from '@/context/ClockProvider';
import { useBackupExport } from '@/hooks/useExports';
import { useSettings } from '@/hooks/useRecords';
import { toDate } from '@/lib/dates';
import { formatDateInSentence } from '@/lib/format';

import DeleteAllDialog from './DeleteAllDialog';

function describeBackupState({ progress, lastBackupAt, now }) {
	if (progress !== null) {
		return `Preparing… ${Math.round(progress * 100)}%`;
	}
	return lastBackupAt
		? `Last saved ${formatDateInSentence(toDate(new Date(lastBackupAt)), now)}`
		: 'None saved yet';
}

export default function DataSection() {
	const { lastBackupAt } = useSettings();
	const { startExport, progress } = useBackupExport();
	const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
	const now = useNow();

	return (
		<Section
			title="Your data"
			footer="Your log isn’t in your phone’s cloud backup. Save a backup before you change phones."
		>
			<RowGroup>
				<ListRow
					title="Save a backup"
					subtitle={describeBackupState({ progress, lastBackupAt, now })}
					onPress={startExport}
				/>
				<ListRow title="Restore a backup" onPress={() => router.navigate('/restore')} />
				<ListRow
					title="Delete all data"
					titleClassName="text-destructive"
					onPress={() => setIsDeleteDialogOpen(true)}
				/>
			</RowGroup>
			{isDeleteDialogOpen && <DeleteAllDialog onClose={() => setIsDeleteDialogOpen(false)} />}
		</Section>
	);
}
