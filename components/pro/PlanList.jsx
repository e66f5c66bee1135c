import { Pressable, View } from 'react-native';

import Badge from '@/components/ui/Badge';
import SelectionMark from '@/components/ui/SelectionMark';
import Text from '@/components/ui/Text';
import { PLAN_DETAILS } from '@/constants/plans';

export default function PlanList({ products, selectedId, isDisabled, onSelect }) {
	return (
		<View role="radiogroup" aria-label="Plan" className="gap-2">
			{products.map(({ id, price, hasTrial }) => (
				<Pressable
					key={id}
					role="radio"
					aria-checked={id === selectedId}
					disabled={isDisabled}
					onPress={() => onSelect(id)}
					className={`min-h-[66px] flex-row items-center gap-3 rounded-[18px] border-2 bg-card px-3.5 py-2 active:opacity-70 ${id === selectedId ? 'border-primary' : 'border-card'}`}
				>
					<SelectionMark isSelected={id === selectedId} />
					<View className="flex-1">
						<View className="flex-row flex-wrap items-center gap-x-2">
							<Text variant="strong">{PLAN_DETAILS[id].label}</Text>
							{hasTrial && <Badge label="7 days free" />}
						</View>
						<Text variant="secondary">{PLAN_DETAILS[id].periodLabel}</Text>
					</View>
					<Text variant="strong" className="text-lg">
						{price}
					</Text>
				</Pressable>
			))}
		</View>
	);
}
