import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import Card from '@/components/ui/Card';
import InlineError from '@/components/ui/InlineError';
import Text from '@/components/ui/Text';
import { MAX_NOTES_LENGTH } from '@/constants/limits';
import { useTheme } from '@/context/ThemeProvider';

export default function NotesField({ control }) {
	const { colors } = useTheme();
	const { field, fieldState } = useController({ control, name: 'notes' });
	return (
		<Card className={`border-2 p-0 ${fieldState.error ? 'border-destructive' : 'border-card'}`}>
			<TextInput
				multiline
				aria-label="Notes"
				placeholder="Notes (optional)"

				selectionColor={colors.primary}
				maxFontSizeMultiplier={2}
				textAlignVertical="top"
				value={field.value}
				onChangeText={field.onChange}
				className="min-h-14 px-3.5 pb-1 pt-3.5 font-body text-[16px] text-foreground outline-none placeholder:text-muted-foreground web:[field-sizing:content] web:placeholder-shown:text-foreground"
			/>
			<View className="flex-row items-center justify-end gap-2 pb-2 pl-2.5 pr-3.5">
				<InlineError message={fieldState.error?.message} className="flex-1" />
				<Text variant="secondary" className="text-xs">
					{`${field.value.length}/${MAX_NOTES_LENGTH}`}
				</Text>
			</View>
		</Card>
	);
}
