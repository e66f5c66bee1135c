import { Pressable, View } from 'react-native';

import IconButton from '@/components/ui/IconButton';
import IconCircle from '@/components/ui/IconCircle';
import Text from '@/components/ui/Text';
import { ENTRY_KIND_DETAILS, QUICK_LOG_VALUES } from '@/constants/entryKinds';
import { useTheme } from '@/context/ThemeProvider';
import { useTodaySummary } from '@/hooks/useTodaySummary';
import { sumValues } from '@/lib/entries';
import { formatIntake } from '@/lib/units';

/** Logs the quick amount of protein or water with one tap; its pencil opens the amount sheet. */
export default function IntakeTile({ kind, className, onLog, onEnterAmount }) {
	const { colors } = useTheme();
	const { label, icon, color } = ENTRY_KIND_DETAILS[kind];
	const amountText = formatIntake({ kind, value: QUICK_LOG_VALUES[kind] });
	const totalText = useTodaySummary(
		kind,
		(entries) => `${formatIntake({ kind, value: sumValues(entries, kind) })} today`,
	);

	return (
		<View className={className}>
			<Pressable
				role="button"
				aria-label={`Log ${amountText} ${kind}, ${totalText}`}
				onPress={onLog}
				className="grow rounded-3xl bg-card px-3.5 py-3 active:opacity-70"
			>
				<View className="flex-row items-center justify-between pb-1">
					<IconCircle name={icon} color={color} />
					<Text variant="strong" className="text-lg" style={{ color: colors[color] }}>
						{`+${amountText}`}
					</Text>
				</View>
				<Text variant="strong">{label}</Text>
				<Text variant="secondary" className="pr-5">
					{totalText}
				</Text>
			</Pressable>
			<IconButton
				icon="pencil-outline"
				label={`Enter ${kind} amount`}
				color="mutedForeground"
				size={20}
				className="absolute bottom-0 right-0"
				onPress={onEnterAmount}
			/>
		</View>
	);
}
