import { View } from 'react-native';

import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';
import { useNow } from '@/context/ClockProvider';
import { useOffScheduleAnswer } from '@/hooks/useOffScheduleAnswer';
import { getEntryDate } from '@/lib/entries';
import { DATE_PATTERNS, formatDate, formatDateInSentence, formatTimestampTime } from '@/lib/format';
import { getOffScheduleQuestion } from '@/lib/schedule';

export default function OffScheduleQuestion({ shotWeekday, lastShot }) {
	const now = useNow();
	const saveAnswer = useOffScheduleAnswer();
	const question = getOffScheduleQuestion({ shotWeekday, lastShot });
	if (!question) {
		return null;
	}
	const dateText = formatDateInSentence(getEntryDate(lastShot), now);
	return (
		<Card className="gap-3">
			<View>
				<Text variant="strong">
					{`Was this your shot for ${formatDate(question.yesDate, now, DATE_PATTERNS.weekday)}?`}
				</Text>
				<Text variant="secondary">
					{`You logged it ${dateText} at ${formatTimestampTime(lastShot.takenAt)}.`}
				</Text>
			</View>
			<View className="flex-row gap-3">
				{[
					['Yes', question.yesDate],
					['No', question.noDate],
				].map(([label, scheduledDate]) => (
					<Button
						key={label}
						label={label}
						variant="secondary"
						className="min-h-11 flex-1"
						onPress={() => saveAnswer(lastShot, scheduledDate)}
					/>
				))}
			</View>
		</Card>
	);
}
