import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** Returns whether the window is narrow for its text size. */
export function useIsCompactWidth() {
	const { width, fontScale } = useWindowDimensions();
	return width / fontScale < MIN_REGULAR_WIDTH;
}
