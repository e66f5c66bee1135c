import Notice from '@/components/ui/Notice';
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
			<WhenField control={sheetForm.form.control} />
			<Notice
				icon="timer-outline"
				title={
					isCancelled
						? 'This pill’s timer was cancelled'
						: 'The timer ends 30 minutes after this time'
				}
			/>
		</SheetFrame>
	);
}
