import { Pressable, View } from 'react-native';

import InlineError from '@/components/ui/InlineError';
import Text from '@/components/ui/Text';
import { WEEKDAY_NAMES } from '@/constants/weekdays';

export default function WeekdayPicker({ value, errorMessage, onChange }) {
	return (
		<View className="gap-2">
			<Text variant="label" className="px-1">
				Shot day
			</Text>
			<View role="radiogroup" aria-label="Shot day" className="-mx-0.5 flex-row">
				{WEEKDAY_NAMES.map((name, weekday) => {
					const isSelected = weekday === value;
					return (
						<Pressable
							key={name}
							role="radio"
							aria-label={name}
							aria-checked={isSelected}
							onPress={() => onChange(weekday)}
							className="flex-1 px-0.5 active:opacity-60"
						>
							<View
								className={`h-[54px] items-center justify-center rounded-2xl ${isSelected ? 'bg-primary' : 'bg-card'}`}
							>
								<Text
									variant="strong"
									maxFontSizeMultiplier={1.15}
									className={`text-sm ${isSelected ? 'text-primary-foreground' : ''}`}
								>
									{name.slice(0, 3)}
								</Text>
							</View>
						</Pressable>
					);
				})}
			</View>
			<InlineError message={errorMessage} />
		</View>
	);
}
