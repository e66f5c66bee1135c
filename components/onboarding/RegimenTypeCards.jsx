import { Pressable, View } from 'react-native';

import GradientSurface from '@/components/ui/GradientSurface';
import Icon from '@/components/ui/Icon';
import ProgressRing from '@/components/ui/ProgressRing';
import SegmentRing from '@/components/ui/SegmentRing';
import SelectionMark from '@/components/ui/SelectionMark';
import Text from '@/components/ui/Text';
import { REGIMEN_TYPE_OPTIONS } from '@/constants/regimenTypes';
import { useTheme } from '@/context/ThemeProvider';
import { useIsCompactWidth } from '@/hooks/useWindowSizeClass';

function RegimenIllustration({ type, icon, size }) {
	const { colors } = useTheme();
	const ringProps = { size, strokeWidth: size / 12, color: colors.gradientForeground };
	const iconElement = <Icon name={icon} color="gradientForeground" size={size * 0.36} />;
	return (
		<GradientSurface hasWaves={false} className="rounded-[18px] p-3.5">
			{type === 'weekly_shot' ? (
				<SegmentRing {...ringProps} filledCount={4}>
					{iconElement}
				</SegmentRing>
			) : (
				<ProgressRing {...ringProps} progress={0.72}>
					{iconElement}
				</ProgressRing>
			)}
		</GradientSurface>
	);
}

export default function RegimenTypeCards({ value, onChange }) {
	const isCompact = useIsCompactWidth();
	return (
		<View role="radiogroup" aria-label="What you take" className="gap-3">
			{REGIMEN_TYPE_OPTIONS.map(({ value: type, label, icon, description }) => (
				<Pressable
					key={type}
					role="radio"
					aria-checked={type === value}
					onPress={() => onChange(type)}
					className={`flex-row items-center gap-4 rounded-4xl border-2 bg-card p-3 active:opacity-70 ${type === value ? 'border-primary' : 'border-card'}`}
				>
					<RegimenIllustration type={type} icon={icon} size={isCompact ? 56 : 84} />
					<View className="flex-1">
						<Text variant="heading" className={isCompact ? 'pr-6 text-lg' : 'pr-6'}>
							{label}
						</Text>
						<Text variant="secondary" className="pr-3">
							{description}
						</Text>
					</View>
					<View className="absolute right-3 top-3">
						<SelectionMark isSelected={type === value} />
					</View>
				</Pressable>
			))}
		</View>
	);
}
