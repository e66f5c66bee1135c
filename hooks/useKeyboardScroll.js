import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

// Leaves room for the field's error or counter.
const FIELD_MARGIN = 44;

/**
 * Returns ScrollView props that bring the focused field into view once the keyboard is up. iOS does
 * not scroll when the keyboard shrinks the view.
 */
export function useKeyboardScroll() {
	const scrollViewRef = useRef(null);
	const contentRef = useRef(null);
	const viewportRef = useRef({ height: 0, offset: 0 });

	useEffect(() => {
		function scrollToField(_left, top, _width, height) {
			const minOffset = top + height + FIELD_MARGIN - viewportRef.current.height;
			if (minOffset > viewportRef.current.offset) {
				scrollViewRef.current?.scrollTo({ y: Math.min(minOffset, top) });
			}
		}
		const subscription = Keyboard.addListener('keyboardDidShow', () =>
			TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, scrollToField),
		);
		return () => subscription.remove();
	}, []);

	return {
		ref: scrollViewRef,
		innerViewRef: contentRef,
		onLayout: ({ nativeEvent }) => {
			viewportRef.current.height = nativeEvent.layout.height;
		},
		onScroll: ({ nativeEvent }) => {
			viewportRef.current.offset = nativeEvent.contentOffset.y;
		},
		scrollEventThrottle: 100,
	};
}
