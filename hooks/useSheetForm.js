import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useOverlays } from '@/context/OverlayProvider';

import { playSuccessHaptic } from './haptics';
import { useSingleFlight } from './useSingleFlight';

const DISCARD_CONFIRMATION = {
	title: 'Discard what you typed?',
	description: 'It hasn’t been saved yet.',
	confirmLabel: 'Discard',
	cancelLabel: 'Keep editing',
	isDestructive: true,
};

/**
 * A validated form in a sheet. `saveValues(values)` resolves to the saved record, or to null if the
 * user backed out; `onSaved(record)` then leaves the sheet. The form saves at most once, keeps its
 * input when saving fails, and asks before the sheet closes with a changed `textFieldName`.
 */
export function useSheetForm({ schema, defaultValues, textFieldName, saveValues, onSaved }) {
	const form = useForm({ resolver: zodResolver(schema), defaultValues, mode: 'onChange' });
	const navigation = useNavigation();
	const { requestConfirmation } = useOverlays();
	const [saveErrorMessage, setSaveErrorMessage] = useState(null);
	const isFinishedRef = useRef(false);

	usePreventRemove(Boolean(form.formState.dirtyFields[textFieldName]), async ({ data }) => {
		if (isFinishedRef.current || (await requestConfirmation(DISCARD_CONFIRMATION))) {
			navigation.dispatch(data.action);
		}
	});

	/** Runs `leaveSheet` without the discard question, and ignores any later submit. */
	function finishForm(leaveSheet) {
		// The user can swipe the sheet away while a save is in progress.
		if (!isFinishedRef.current && navigation.isFocused()) {
			isFinishedRef.current = true;
			leaveSheet();
		}
	}

	async function saveValidValues(values) {
		setSaveErrorMessage(null);
		try {
			const record = await saveValues(values);
			if (record) {
				playSuccessHaptic();
				finishForm(() => onSaved(record));
			}
		} catch (error) {
			console.warn('saveValues rejected', error);
			setSaveErrorMessage('Couldn’t save. What you entered is still here, so please try again.');
		}
	}

	const submitForm = useSingleFlight(async () => {
		if (!isFinishedRef.current) {
			await form.handleSubmit(saveValidValues)();
		}
	});

	return { form, submitForm, finishForm, saveErrorMessage };
}
