import { View } from 'react-native';

import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import { DAYS_PER_WEEK, WEEKDAY_NAMES } from '@/constants/weekdays';
import { useNow } from '@/context/ClockProvider';
import { addDaysToDate, getWeekday, listDates, toDate } from '@/lib/dates';
import { getEntryDate } from '@/lib/entries';

/** Marks which of the last seven days have a pill. */
export default function PillWeekDots({ pills }) {
	const todayDate = toDate(useNow());
	const loggedDates = new Set(pills.map(getEntryDate));
	return (
		<View className="flex-row justify-between">
			{listDates(addDaysToDate(todayDate, 1 - DAYS_PER_WEEK), DAYS_PER_WEEK).map((date) => {
				const isLogged = loggedDates.has(date);
				const weekdayName = WEEKDAY_NAMES[getWeekday(date)];
				const isToday = date === todayDate;
				return (
					<View
						key={date}
						accessible
						role="img"
						aria-label={`${isToday ? 'Today' : weekdayName}: ${isLogged ? 'logged' : 'not logged'}`}
						className="min-w-8 items-center gap-1"
					>
						<View
							className={`h-7 w-7 items-center justify-center rounded-full border-2 ${isLogged ? 'bg-gradient-foreground' : 'bg-white/15'} ${isToday ? 'border-gradient-foreground' : 'border-transparent'}`}
						>
							{isLogged && <Icon name="check-bold" color="gradientEnd" size={16} />}
						</View>
						<Text variant="label" maxFontSizeMultiplier={1.1} className="text-gradient-foreground">
							{weekdayName.slice(0, 3)}
						</Text>
					</View>
				);
			})}
		</View>
	);
}
