import { Pressable, View } from 'react-native';

import IconCircle from '@/components/ui/IconCircle';
import Text from '@/components/ui/Text';
import { ENTRY_KIND_DETAILS } from '@/constants/entryKinds';
import { useLatestWeight } from '@/hooks/useEntryQueries';
import { useSettings } from '@/hooks/useRecords';
import { useTodaySummary } from '@/hooks/useTodaySummary';
import { useIsCompactWidth } from '@/hooks/useWindowSizeClass';
import { formatIntake } from '@/lib/units';

function SheetTile({ kind, summary, className, onPress }) {
	const { label, icon, color } = ENTRY_KIND_DETAILS[kind];
	const isCompact = useIsCompactWidth();
	return (
		<View className={className}>
			<Pressable
				role="button"
				aria-label={`Log ${label.toLowerCase()}, ${summary}`}
				onPress={onPress}
				className={`grow rounded-3xl bg-card px-3.5 active:opacity-70 ${isCompact ? 'gap-1 py-3' : 'flex-row items-center gap-2.5 py-2.5'}`}
			>
				<IconCircle name={icon} color={color} />
				<View className="shrink">
					<Text variant="strong">{label}</Text>
					<Text variant="secondary">{summary}</Text>
				</View>
			</Pressable>
		</View>
	);
}

export function SideEffectTile(props) {
	const summary = useTodaySummary('side_effect', (entries) => {
		const symptomCount = entries.flatMap(({ symptoms }) => symptoms).length;
		return `${symptomCount || 'None'} today`;
	});
	return <SheetTile kind="side_effect" summary={summary} {...props} />;
}

function describeLatestWeight({ data: entry, isPending, isError }, weightUnit) {
	if (isPending) {
		return '…';
	}
	if (isError) {
		return 'Couldn’t load';
	}
	return entry ? formatIntake(entry, weightUnit) : 'Optional';
}

export function WeightTile(props) {
	const summary = describeLatestWeight(useLatestWeight(), useSettings().weightUnit);
	return <SheetTile kind="weight" summary={summary} {...props} />;
}
