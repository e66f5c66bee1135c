import Notice from '@/components/ui/Notice';
import { openPaywall } from '@/hooks/navigation';
import { useHasPro } from '@/hooks/useProAccess';

/** Tells a user who has entries but no Pro access why logging is unavailable. */
export default function LoggingPausedNotice({ description }) {
	if (useHasPro()) {
		return null;
	}
	return (
		<Notice
			icon="lock-outline"
			title="Logging is paused without Pro"
			description={description}
			onPress={openPaywall}
		/>
	);
}
