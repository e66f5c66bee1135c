import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;
const MIN_REGULAR_HEIGHT = 740;

/** Returns whether the window is narrow for its text size. */
export function useIsCompactWidth() {
	const { width, fontScale } = useWindowDimensions();
	return width / fontScale < MIN_REGULAR_WIDTH;
}

/** Returns whether the window is short for its text size. */
export function useIsCompactHeight() {
	const { height, fontScale } = useWindowDimensions();
	return height / fontScale < MIN_REGULAR_HEIGHT;
}
