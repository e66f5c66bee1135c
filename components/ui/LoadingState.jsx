import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@/context/ThemeProvider';

export default function LoadingState({ label = 'Loading' }) {
	const { colors } = useTheme();
	return (
		<View className="grow items-center justify-center py-8">
			<ActivityIndicator aria-label={label} color={colors.primary} />
		</View>
	);
}
