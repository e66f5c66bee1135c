import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import GradientSurface from '@/components/ui/GradientSurface';
import Icon from '@/components/ui/Icon';
import SegmentRing from '@/components/ui/SegmentRing';
import Text from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeProvider';
import { useIsCompactHeight } from '@/hooks/useWindowSizeClass';

export default function WelcomeHeader() {
	const { colors } = useTheme();
	const insets = useSafeAreaInsets();
	const isFocused = useIsFocused();
	const isCompact = useIsCompactHeight();
	const ringSize = isCompact ? 64 : 150;
	return (
		<GradientSurface className="-mx-5 rounded-b-[36px] rounded-t-none px-5">
			{isFocused && <StatusBar style="light" />}
			<View style={{ height: insets.top }} />
			<View className={isCompact ? 'items-center py-4' : 'items-center pb-16 pt-10'}>
				<SegmentRing
					shouldAnimate
					size={ringSize}
					filledCount={6}
					color={colors.gradientForeground}
				>
					<Icon name="water" color="gradientForeground" size={ringSize * 0.38} />
				</SegmentRing>
				<Text
					variant="title"
					role="heading"
					className={`text-gradient-foreground ${isCompact ? 'pt-1' : 'pt-5 text-4xl'}`}
				>
					Weektide
				</Text>
				<Text className="pt-1 text-center text-gradient-foreground">
					Your weekly shot or daily pill, logged.
				</Text>
			</View>
		</GradientSurface>
	);
}
