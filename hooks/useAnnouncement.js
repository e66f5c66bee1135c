import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` when it or `occurrence` changes. */
export function useAnnouncement(message, occurrence) {
	useEffect(() => {
		if (message) {
			AccessibilityInfo.announceForAccessibility(message);
		}
	}, [message, occurrence]);
}
