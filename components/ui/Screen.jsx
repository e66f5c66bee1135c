import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The background and top safe area of a screen that scrolls its own list. */
export function ScreenContainer({ children }) {
	const insets = useSafeAreaInsets();
	return (
		<View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
			{children}
		</View>
	);
}

/** A scrolling screen. Without a tab bar below it, its content ends above the home indicator. */
export default function Screen({ hasTabBar = true, children }) {
	const insets = useSafeAreaInsets();
	return (
		<ScreenContainer>
			<ScrollView contentContainerClassName="grow gap-3 px-5 pb-5 pt-3">
				{children}
				{!hasTabBar && <View style={{ height: insets.bottom }} />}
			</ScrollView>
		</ScreenContainer>
	);
}
