import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import Notice from '@/components/ui/Notice';
import RowGroup from '@/components/ui/RowGroup';
import TextField from '@/components/ui/TextField';
import TimeRow from '@/components/ui/TimeRow';

import NextShotPreview from './NextShotPreview';
import WeekdayPicker from './WeekdayPicker';

/** The fields of regimenFormSchema other than `type`. `savedWeekday` is the stored shot day. */
export default function RegimenFields({ control, savedWeekday = null }) {
	const type = useWatch({ control, name: 'type' });
	const name = useController({ control, name: 'medName' });
	const weekday = useController({ control, name: 'shotWeekday' });
	const time = useController({ control, name: 'shotTime' });

	return (
		<View className="gap-5">
			<TextField
				label="Medication name"
				value={name.field.value}
				errorMessage={name.fieldState.error?.message}
				autoCapitalize="words"
				autoCorrect={false}
				autoComplete="off"
				returnKeyType="done"
				onChangeText={name.field.onChange}
			/>
			{type === 'weekly_shot' ? (
				<>
					<WeekdayPicker
						value={weekday.field.value}
						errorMessage={weekday.fieldState.error?.message}
						onChange={weekday.field.onChange}
					/>
					<RowGroup>
						<TimeRow title="Usual time" value={time.field.value} onChange={time.field.onChange} />
					</RowGroup>
					{weekday.field.value !== null && (
						<NextShotPreview shotWeekday={weekday.field.value} savedWeekday={savedWeekday} />
					)}
				</>
			) : (
				<Notice icon="timer-outline" title="Logging your pill starts a 30-minute timer" />
			)}
		</View>
	);
}
