import Notice from '@/components/ui/Notice';

export default function LoadFailureNotice({ title, onRetry }) {
	return (
		<Notice
			tone="warning"
			icon="alert-outline"
			title={title}
			description="Nothing has been deleted. Tap to try again."
			onPress={onRetry}
		/>
	);
}
