import { memo } from 'react';
import { View } from 'react-native';

import Text from '@/components/ui/Text';
import { useNow } from '@/context/ClockProvider';
import { DATE_PATTERNS, formatRelativeDate } from '@/lib/format';

export default memo(function DayHeader({ date, totalsText }) {
	const now = useNow();
	return (
		<View className="flex-row flex-wrap justify-between gap-x-3 px-1 pb-2 pt-3.5">
			<Text variant="label" role="heading" aria-level={2}>
				{formatRelativeDate(date, now, DATE_PATTERNS.long)}
			</Text>
			<Text variant="secondary" className="text-xs">
				{totalsText}
			</Text>
		</View>
	);
});
