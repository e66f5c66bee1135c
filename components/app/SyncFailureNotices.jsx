import Notice from '@/components/ui/Notice';
import { useSyncStatus } from '@/hooks/useSyncStatus';

const HEALTH_FAILURE_TITLE = 'Couldn’t sync with your health store';

// The entitlement module is absent: the cached entitlement covers an unreachable store.
const FAILURE_TITLES = {
	reminders: 'Couldn’t schedule your reminders',
	pillTimer: 'Couldn’t update the timer’s alert',
	healthOutbox: HEALTH_FAILURE_TITLE,
	healthImport: HEALTH_FAILURE_TITLE,
	widgets: 'Couldn’t update your widgets',
	watch: 'Couldn’t sync with your watch',
};

export default function SyncFailureNotices({ moduleNames = Object.keys(FAILURE_TITLES) }) {
	const { failedModuleNames, retrySync } = useSyncStatus();
	const titles = moduleNames
		.filter((name) => failedModuleNames.includes(name))
		.map((name) => FAILURE_TITLES[name]);
	return [...new Set(titles)].map((title) => (
		<Notice
			key={title}
			tone="warning"
			icon="sync-alert"
			title={title}
			description="Your log is saved. Tap to try again."
			onPress={retrySync}
		/>
	));
}
