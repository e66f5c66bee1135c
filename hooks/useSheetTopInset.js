import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** An iOS sheet starts below the status bar; elsewhere a sheet fills the screen. */
export function useSheetTopInset() {
	const { top } = useSafeAreaInsets();
	return Platform.OS === 'ios' ? 0 : top;
}
