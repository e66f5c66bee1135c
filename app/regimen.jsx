import { Controller } from 'react-hook-form';

import RegimenFields from '@/components/regimen/RegimenFields';
import Button from '@/components/ui/Button';
import InlineError from '@/components/ui/InlineError';
import SegmentedControl from '@/components/ui/SegmentedControl';
import SheetFrame from '@/components/ui/SheetFrame';
import Text from '@/components/ui/Text';
import { REGIMEN_TYPE_OPTIONS } from '@/constants/regimenTypes';
import { goBack } from '@/hooks/navigation';
import { useRegimen } from '@/hooks/useRecords';
import { useSaveRegimen } from '@/hooks/useSaveRegimen';
import { useSheetForm } from '@/hooks/useSheetForm';
import { getRegimenFormValues, regimenFormSchema } from '@/schemas/forms';

export default function RegimenSheet() {
	const regimen = useRegimen();
	const { form, submitForm, saveErrorMessage } = useSheetForm({
		schema: regimenFormSchema,
		defaultValues: getRegimenFormValues(regimen),
		textFieldName: 'medName',
		saveValues: useSaveRegimen(),
		onSaved: goBack,
	});

	return (
		<SheetFrame
			title="Your schedule"
			footer={
				<>
					<InlineError message={saveErrorMessage} className="pb-2" />
					<Button label="Save" onPress={submitForm} />
				</>
			}
		>
			<Controller
				control={form.control}
				name="type"
				render={({ field }) => (
					<SegmentedControl
						label="What you take"
						options={REGIMEN_TYPE_OPTIONS}
						value={field.value}
						className="mb-2"
						onChange={field.onChange}
					/>
				)}
			/>
			<RegimenFields control={form.control} savedWeekday={regimen.shotWeekday} />
			<Text variant="secondary" className="px-1">
				Changing your schedule keeps everything you’ve logged.
			</Text>
		</SheetFrame>
	);
}
