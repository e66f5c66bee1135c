import Button from '@/components/ui/Button';
import InlineError from '@/components/ui/InlineError';
import { goBack } from '@/hooks/navigation';
import { useEntryFeedback } from '@/hooks/useEntryFeedback';

/** The Save button of `sheetForm` (see useSheetForm), and Delete if it edits `entry`. */
export default function FormActions({ sheetForm, entry, isSaveDisabled = false }) {
	const { deleteWithUndo } = useEntryFeedback();

	async function deleteEntry() {
		if (await deleteWithUndo(entry)) {
			sheetForm.finishForm(goBack);
		}
	}

	return (
		<>
			<InlineError message={sheetForm.saveErrorMessage} className="pb-2" />
			<Button label="Save" isDisabled={isSaveDisabled} onPress={sheetForm.submitForm} />
			{entry && (
				<Button
					variant="destructiveText"
					label="Delete entry"
					className="min-h-11"
					onPress={deleteEntry}
				/>
			)}
		</>
	);
}
