import { View } from 'react-native';

/** A `DateTimePicker` that tests drive by firing `pick` with a Date. */
export default function DateTimePickerFake({ label, onChange, renderTrigger }) {
	return (
		<View testID={`picker-${label}`} onPick={onChange}>
			{renderTrigger()}
		</View>
	);
}
