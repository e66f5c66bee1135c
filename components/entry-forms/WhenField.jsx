import { useController } from 'react-hook-form';
import { View } from 'react-native';

import Card from '@/components/ui/Card';
import InlineError from '@/components/ui/InlineError';
import PickerChip from '@/components/ui/PickerChip';
import Text from '@/components/ui/Text';
import { useNow } from '@/context/ClockProvider';
import {
	changeTimestamp,
	getTimestampDate,
	getTimestampTime,
	toDate,
	toDateObject,
	toTime,
} from '@/lib/dates';
import { formatRelativeDate, formatTime } from '@/lib/format';

/** Edits the form's `time` field, a timestamp. */
export default function WhenField({ control }) {
	const { field, fieldState } = useController({ control, name: 'time' });
	const now = useNow();
	const date = getTimestampDate(field.value);
	const time = getTimestampTime(field.value);
	const pickerValue = toDateObject(date, time);

	return (
		<View className="gap-2">
			<Card className="min-h-14 flex-row flex-wrap items-center gap-x-1.5 py-1.5">
				<Text className="grow">When</Text>
				<PickerChip
					label="Date"
					mode="date"
					text={formatRelativeDate(date, now)}
					value={pickerValue}
					onChange={(value) =>
						field.onChange(changeTimestamp(field.value, { date: toDate(value) }))
					}
				/>
				<PickerChip
					label="Time"
					mode="time"
					text={formatTime(time)}
					value={pickerValue}
					onChange={(value) =>
						field.onChange(changeTimestamp(field.value, { time: toTime(value) }))
					}
				/>
			</Card>
			<InlineError message={fieldState.error?.message} />
		</View>
	);
}
