import { useState } from 'react';
import {
	KeyboardAvoidingView,
	Platform,
	ScrollView,
	useWindowDimensions,
	View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardScroll } from '@/hooks/useKeyboardScroll';

const MIN_BOTTOM_PADDING = 16;
const FOOTER_KEYBOARD_GAP = 12;

/** Scrolling content between a fixed `header` and `footer`, all of which stay above the keyboard. */
export default function FormLayout({ header, footer, children }) {
	const insets = useSafeAreaInsets();
	const { height: windowHeight } = useWindowDimensions();
	const [layoutHeight, setLayoutHeight] = useState(windowHeight);
	const keyboardScrollProps = useKeyboardScroll();
	const bottomPadding = Math.max(insets.bottom, MIN_BOTTOM_PADDING);
	// KeyboardAvoidingView measures itself against its parent, and an iOS sheet starts lower.
	const sheetTop = Platform.OS === 'ios' ? windowHeight - layoutHeight : 0;

	return (
		<View
			className="flex-1 bg-background"
			onLayout={({ nativeEvent }) => setLayoutHeight(nativeEvent.layout.height)}
		>
			<KeyboardAvoidingView
				behavior="padding"
				keyboardVerticalOffset={sheetTop - bottomPadding + FOOTER_KEYBOARD_GAP}
				style={{ flex: 1 }}
			>
				{header}
				<ScrollView
					{...keyboardScrollProps}
					// A hardware keyboard can scroll content that has no control.
					tabIndex={0}
					keyboardShouldPersistTaps="handled"
					keyboardDismissMode="interactive"
					contentContainerClassName="grow gap-3 px-5 pb-3"
				>
					{children}
				</ScrollView>
				<View className="gap-1 px-5 pt-2" style={{ paddingBottom: bottomPadding }}>
					{footer}
				</View>
			</KeyboardAvoidingView>
		</View>
	);
}
