import NativeDateTimePicker, {
	DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

/**
 * The platform's date or time picker.
 *
 * @param {object} props
 * @param {'date'|'time'} props.mode
 * @param {Date} props.value
 * @param {(value: Date) => void} props.onChange
 * @param {(openPicker: () => void) => React.ReactNode} props.renderTrigger Draws the control where
 *   the picker is a dialog. The iOS picker draws its own.
 */
export default function DateTimePicker({ label, mode, value, theme, onChange, renderTrigger }) {
	const pickerProps = { mode, value, onValueChange: (_event, nextValue) => onChange(nextValue) };
	if (Platform.OS === 'android') {
		return renderTrigger(() => DateTimePickerAndroid.open(pickerProps));
	}
	return (
		<NativeDateTimePicker
			{...pickerProps}
			accessibilityLabel={label}
			display="compact"
			accentColor={theme.colors.primary}
			themeVariant={theme.colorScheme}
		/>
	);
}
