import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { THEMES } from '@/constants/themes';

import DateTimePicker from '../DateTimePicker';

// The library's Android entry needs its native modules at import.
jest.mock('@react-native-community/datetimepicker', () =>
	require('react-native').Platform.OS === 'android'
		? { DateTimePickerAndroid: { open: jest.fn() } }
		: jest.requireActual('@react-native-community/datetimepicker'),
);

const PICKED_DATE = new Date('2027-01-04T08:00:00Z');

function pickInAndroidDialog() {
	fireEvent.press(screen.getByText('Today'));
	DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, PICKED_DATE);
}

function pickInIosControl() {
	fireEvent(screen.getByLabelText('Date'), 'change', {
		nativeEvent: { timestamp: PICKED_DATE.getTime() },
	});
}

test('the native picker reports the picked Date', () => {
	const onChange = jest.fn();
	render(
		<DateTimePicker
			label="Date"
			mode="date"
			value={new Date()}
			theme={{ colorScheme: 'light', colors: THEMES.morning_water }}
			onChange={onChange}
			renderTrigger={(openPicker) => <Text onPress={openPicker}>Today</Text>}
		/>,
	);

	Platform.select({ android: pickInAndroidDialog, ios: pickInIosControl })();

	expect(onChange.mock.calls).toEqual([[PICKED_DATE]]);
});
