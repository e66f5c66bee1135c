import { View } from 'react-native';

import GradientSurface from '@/components/ui/GradientSurface';
import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import { useRegimen } from '@/hooks/useRecords';
import { useSheetTopInset } from '@/hooks/useSheetTopInset';

const HEADLINES = {
	weekly_shot: 'Log every shot\nin two taps',
	daily_pill: 'Log every pill\nin one tap',
};

const FEATURES = [
	{ icon: 'human', text: 'Body map and site rotation' },
	{ icon: 'watch', text: 'Watch app, countdown and widgets' },
	{ icon: 'timer-outline', text: '30-minute pill timer' },
	{ icon: 'history', text: 'Full history, trends and CSV export' },
	{ icon: 'palette-outline', text: 'Night Dose and Clay themes' },
];

export default function PaywallHeader() {
	const topInset = useSheetTopInset();
	const { type } = useRegimen();
	return (
		<GradientSurface
			className="-mx-5 mb-1 rounded-none px-5 pb-5"
			style={{ paddingTop: topInset + 24 }}
		>
			<Text variant="strong" className="text-sm text-gradient-foreground">
				Weektide Pro
			</Text>
			<Text variant="title" role="heading" className="pb-3.5 pr-11 pt-2 text-gradient-foreground">
				{HEADLINES[type]}
			</Text>
			<View className="gap-2">
				{FEATURES.map(({ icon, text }) => (
					<View key={icon} className="flex-row items-center gap-3">
						<Icon name={icon} color="gradientForeground" size={20} />
						<Text className="flex-1 text-[15px] text-gradient-foreground">{text}</Text>
					</View>
				))}
			</View>
		</GradientSurface>
	);
}
