import Notice from '@/components/ui/Notice';
import { ENTRY_KINDS } from '@/constants/entryKinds';
import { openPaywall } from '@/hooks/navigation';
import { useEntryMonths } from '@/hooks/useEntryQueries';
import { useHasPro } from '@/hooks/useProAccess';

function NoticeForExistingLog({ description }) {
	const hasEntries = useEntryMonths(ENTRY_KINDS).data?.length > 0;
	if (!hasEntries) {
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

/** Tells a user who has entries but no Pro access why logging is unavailable. */
export default function LoggingPausedNotice({ hasCountdown = false }) {
	const countdownText = hasCountdown ? 'The countdown runs from your last logged shot. ' : '';
	return useHasPro() ? null : (
		<NoticeForExistingLog description={`${countdownText}Nothing has been deleted.`} />
	);
}
