import RestoreContent, { RestoreActions } from '@/components/backup/RestoreContent';
import SheetFrame from '@/components/ui/SheetFrame';
import { goBack } from '@/hooks/navigation';
import { useRestoreBackup } from '@/hooks/useRestoreBackup';

export default function RestoreSheet() {
	const restore = useRestoreBackup({ shouldRestoreRecords: false, onRestored: goBack });
	return (
		<SheetFrame title="Restore a backup" footer={<RestoreActions restore={restore} />}>
			<RestoreContent restore={restore} />
		</SheetFrame>
	);
}
