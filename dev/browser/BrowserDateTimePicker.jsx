import { View } from 'react-native';

import { toDate, toDateObject, toTime } from '@/lib/dates';

const INPUT_STYLE = {
	position: 'absolute',
	inset: 0,
	width: '100%',
	opacity: 0,
	cursor: 'pointer',
};

/** A `DateTimePicker` whose transparent HTML input covers the app's trigger. */
export default function BrowserDateTimePicker({ label, mode, value, onChange, renderTrigger }) {
	const isDateMode = mode === 'date';

	function reportInput({ target: { value: text } }) {
		if (text) {
			onChange(isDateMode ? toDateObject(text, toTime(value)) : toDateObject(toDate(value), text));
		}
	}

	return (
		<View>
			<div inert>{renderTrigger()}</div>
			<input
				type={mode}
				aria-label={label}
				value={isDateMode ? toDate(value) : toTime(value)}
				style={INPUT_STYLE}
				onChange={reportInput}
				onClick={({ target }) => target.showPicker()}
			/>
		</View>
	);
}
