import { Pressable, View } from 'react-native';

import { useServices } from '@/context/RuntimeProvider';
import { useTheme } from '@/context/ThemeProvider';

import Text from './Text';

/** Shows `text` and opens the platform's picker. `mode` is 'date' or 'time'; `value` is a Date. */
export default function PickerChip({ label, text, mode, value, onChange }) {
	const { DateTimePicker } = useServices();
	const theme = useTheme();
	return (
		<DateTimePicker
			label={label}
			mode={mode}
			value={value}
			theme={theme}
			onChange={onChange}
			renderTrigger={(openPicker) => (
				<Pressable
					role="button"
					aria-label={`${label}, ${text}`}
					onPress={openPicker}
					className="min-h-11 justify-center active:opacity-60"
				>
					<View className="rounded-xl bg-muted px-3 py-1.5">
						<Text variant="strong" maxFontSizeMultiplier={1.4}>
							{text}
						</Text>
					</View>
				</Pressable>
			)}
		/>
	);
}
