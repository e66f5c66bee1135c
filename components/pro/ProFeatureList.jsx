import { View } from 'react-native';

import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeProvider';

const FEATURES = [
	{ icon: 'human', text: 'Body map and site rotation' },
	{ icon: 'watch', text: 'Watch app, countdown and widgets' },
	{ icon: 'timer-outline', text: '30-minute pill timer' },
	{ icon: 'history', text: 'Full history, trends and CSV export' },
	{ icon: 'palette-outline', text: 'Night Dose and Clay themes' },
];

/** `color` is a theme token. */
export default function ProFeatureList({ color }) {
	const { colors } = useTheme();
	return (
		<View className="gap-2 pt-3.5">
			{FEATURES.map(({ icon, text }) => (
				<View key={icon} className="flex-row items-center gap-3">
					<Icon name={icon} color={color} size={20} />
					<Text className="flex-1 text-[15px] leading-[22px]" style={{ color: colors[color] }}>
						{text}
					</Text>
				</View>
			))}
		</View>
	);
}
