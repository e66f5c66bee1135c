import { useController } from 'react-hook-form';

import Button from '@/components/ui/Button';
import Notice from '@/components/ui/Notice';
import SheetFrame from '@/components/ui/SheetFrame';
import { SITE_LABELS } from '@/constants/sites';
import { SYMPTOM_KINDS } from '@/constants/symptoms';
import { goBack, openToday } from '@/hooks/navigation';
import { useRegimen } from '@/hooks/useRecords';
import { useSaveEntry } from '@/hooks/useSaveEntry';
import { useSheetForm } from '@/hooks/useSheetForm';
import { toTimestamp } from '@/lib/dates';
import { getSymptomKinds } from '@/lib/sideEffects';
import { sideEffectFormSchema } from '@/schemas/forms';

import FormActions from './FormActions';
import SymptomList from './SymptomList';
import WhenField from './WhenField';

/** The check-in, or the editor of `entry`. `loggedSite` is set when it follows a saved shot. */
export default function SideEffectForm({ entry, loggedSite }) {
	const regimen = useRegimen();
	const { saveSideEffect, closeWithToast } = useSaveEntry(entry);
	const leaveSheet = entry ? goBack : openToday;
	const sheetForm = useSheetForm({
		schema: sideEffectFormSchema,
		defaultValues: { symptoms: entry?.symptoms ?? [], time: entry?.at ?? toTimestamp(new Date()) },
		saveValues: saveSideEffect,
		onSaved: (savedEntry) => closeWithToast(savedEntry, leaveSheet),
	});
	const { control } = sheetForm.form;
	const { field } = useController({ control, name: 'symptoms' });

	const footer = (
		<>
			<FormActions sheetForm={sheetForm} entry={entry} isSaveDisabled={field.value.length === 0} />
			{!entry && (
				<Button variant="text" label="Skip" onPress={() => sheetForm.finishForm(leaveSheet)} />
			)}
		</>
	);
	return (
		<SheetFrame title={entry ? 'Edit side effects' : 'How are you feeling?'} footer={footer}>
			{loggedSite && (
				<Notice icon="check-circle" title={`Shot logged · ${SITE_LABELS[loggedSite]}`} />
			)}
			<SymptomList
				kinds={entry ? SYMPTOM_KINDS : getSymptomKinds(regimen.type)}
				symptoms={field.value}
				onChange={field.onChange}
			/>
			{!loggedSite && <WhenField control={control} />}
		</SheetFrame>
	);
}
