import { useState } from 'react';
import { View } from 'react-native';

import ConfirmationDialog from '@/components/ui/ConfirmationDialog';
import TextField from '@/components/ui/TextField';
import { useDeleteAllData } from '@/hooks/useDeleteAllData';
import { useEntryCount } from '@/hooks/useEntryQueries';
import { useHealthLink } from '@/hooks/useHealthLink';
import { formatNumber } from '@/lib/format';

const CONFIRMATION_WORD = 'DELETE';

function ConfirmationField({ errorMessage, onMatchChange }) {
	// The text is local state: a value passed through the dialog's portal would arrive a render late.
	const [text, setText] = useState('');

	function updateText(nextText) {
		setText(nextText);
		onMatchChange(nextText.trim().toUpperCase() === CONFIRMATION_WORD);
	}

	return (
		<View className="pt-1">
			<TextField
				label={`Type ${CONFIRMATION_WORD} to confirm`}
				value={text}
				errorMessage={errorMessage}
				autoCapitalize="characters"
				autoCorrect={false}
				autoComplete="off"
				onChangeText={updateText}
			/>
		</View>
	);
}

export default function DeleteAllDialog({ onClose }) {
	const [isConfirmed, setIsConfirmed] = useState(false);
	const { data: entryCount } = useEntryCount();
	const { isLinked, storeName } = useHealthLink();
	const { mutate, isPending, isError } = useDeleteAllData();

	const entriesText = entryCount > 1 ? `all ${formatNumber(entryCount)} entries` : 'entries';
	const healthText = isLinked ? `, and what Weektide added to ${storeName}` : '';
	return (
		<ConfirmationDialog
			isDestructive
			title="Delete all data?"
			description={`This removes your schedule, settings and ${entriesText}${healthText}. It can’t be undone. Your Pro purchase stays.`}
			confirmLabel="Delete all data"
			isConfirmDisabled={!isConfirmed}
			isBusy={isPending}
			onConfirm={mutate}
			onCancel={onClose}
		>
			<ConfirmationField
				errorMessage={isError ? 'Couldn’t finish deleting. Please try again.' : null}
				onMatchChange={setIsConfirmed}
			/>
		</ConfirmationDialog>
	);
}
