import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';
import { CorruptValueError, NewerSchemaError } from '@/storage/errors';

function describeError(error) {
	if (error instanceof NewerSchemaError) {
		return 'It was saved by a newer version of Weektide. Update the app to open it. Nothing has been changed.';
	}
	if (error instanceof CorruptValueError) {
		return 'Your schedule or settings are damaged. You can set them up again and keep your entries.';
	}
	return 'Your phone’s storage didn’t respond, or it may be full. Nothing has been changed or deleted.';
}

export default function StorageErrorScreen({ error, onRetry, onReset }) {
	return (
		<Screen hasTabBar={false}>
			<EmptyState
				icon="database-alert-outline"
				title="Couldn’t open your log"
				message={describeError(error)}
				actionLabel="Try again"
				onAction={onRetry}
			>
				{error instanceof CorruptValueError && (
					<Button variant="text" label="Set up again" onPress={onReset} />
				)}
			</EmptyState>
		</Screen>
	);
}
