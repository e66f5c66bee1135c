import * as Haptics from 'expo-haptics';

// A device without a haptic engine rejects; the visible feedback is enough there.
const ignoreRejection = () => {};

export function playTapHaptic() {
	Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreRejection);
}

export function playSuccessHaptic() {
	Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreRejection);
}
