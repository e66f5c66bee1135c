import Notice from '@/components/ui/Notice';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

/** Shown while notifications are not allowed. `description` replaces the default instruction. */
export default function NotificationsOffNotice({ description }) {
	const { permission, requestPermission, openSystemSettings } = useNotificationPermission();
	if (!permission || permission === 'granted') {
		return null;
	}
	const isDenied = permission === 'denied';
	return (
		<Notice
			tone="warning"
			icon="bell-off-outline"
			title="Notifications off"
			description={
				description ?? (isDenied ? 'Turn them on in system settings' : 'Tap to turn them on')
			}
			onPress={isDenied ? openSystemSettings : requestPermission}
		/>
	);
}
