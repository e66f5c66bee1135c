import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import SheetFrame from '@/components/ui/SheetFrame';
import { useSaveEntry } from '@/hooks/useSaveEntry';
import { useSheetForm } from '@/hooks/useSheetForm';
import { pillFormSchema } from '@/schemas/forms';

import FormActions from './FormActions';
import WhenField from './WhenField';

export default function PillForm({ entry }) {
	const { savePill, closeWithToast } = useSaveEntry(entry);
	const sheetForm = useSheetForm({
		schema: pillFormSchema,
		defaultValues: { time: entry.takenAt },
		saveValues: savePill,
		onSaved: closeWithToast,
	});
	const isCancelled = entry.timerState === 'cancelled';
	return (
		<SheetFrame title="Edit pill" footer={<FormActions sheetForm={sheetForm} entry={entry} />}>
			<RowGroup>
				<ListRow
					icon="pill"
					title="Pill"
					subtitle={
						isCancelled ? 'Its timer was cancelled' : 'Its timer ends 30 minutes after this time'
					}
				/>
			</RowGroup>
			<WhenField control={sheetForm.form.control} />
		</SheetFrame>
	);
}
