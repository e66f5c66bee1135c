import { useWatch } from 'react-hook-form';

import SheetFrame from '@/components/ui/SheetFrame';
import { useSettings } from '@/hooks/useRecords';
import { useSaveEntry } from '@/hooks/useSaveEntry';
import { useSheetForm } from '@/hooks/useSheetForm';
import { formatAmountInput } from '@/lib/amount';
import { toTimestamp } from '@/lib/dates';
import { getDisplayUnit, toDisplayValue } from '@/lib/units';
import { createIntakeFormSchema } from '@/schemas/forms';

import AmountField from './AmountField';
import FormActions from './FormActions';
import WhenField from './WhenField';

const DEFAULT_VALUES = { protein: 20, water: 250 };

/** Logs an amount of `kind`, or edits `entry`. A new weight starts at the `latestWeight` entry. */
export default function IntakeForm({ kind, entry, latestWeight }) {
	const unit = getDisplayUnit(kind, useSettings().weightUnit);
	const { saveIntake, closeWithToast } = useSaveEntry(entry);
	const schema = createIntakeFormSchema(kind, unit);
	const initialValue = entry?.value ?? DEFAULT_VALUES[kind] ?? latestWeight?.value;
	const initialText = initialValue ? formatAmountInput(toDisplayValue(initialValue, unit)) : '';

	const sheetForm = useSheetForm({
		schema,
		defaultValues: { amount: initialText, time: entry?.at ?? toTimestamp(new Date()) },
		textFieldName: 'amount',
		saveValues({ amount, time }) {
			// The displayed amount is rounded, so an untouched one must not replace the stored value.
			const isAmountUntouched = entry && sheetForm.form.getValues('amount') === initialText;
			return saveIntake({ kind, value: isAmountUntouched ? entry.value : amount, time });
		},
		onSaved: closeWithToast,
	});
	const { control } = sheetForm.form;
	const isAmountValid = schema.shape.amount.safeParse(
		useWatch({ control, name: 'amount' }),
	).success;

	return (
		<SheetFrame
			title={`${entry ? 'Edit' : 'Log'} ${kind}`}
			footer={<FormActions sheetForm={sheetForm} entry={entry} isSaveDisabled={!isAmountValid} />}
		>
			<AmountField
				control={control}
				kind={kind}
				unit={unit}
				shouldAutoFocus={!entry && kind === 'weight'}
			/>
			<WhenField control={control} />
		</SheetFrame>
	);
}
