import EmptyState from './EmptyState';
import LoadingState from './LoadingState';

export function LoadFailureState({ title, onRetry }) {
	return (
		<EmptyState
			icon="alert-circle-outline"
			title={title}
			message="Nothing has been changed or deleted."
			actionLabel="Try again"
			onAction={onRetry}
		/>
	);
}

/** Renders the loading and error states of `query`, and `children(data)` once it has loaded. */
export default function QueryContent({ query, errorTitle, children }) {
	if (query.isError) {
		return <LoadFailureState title={errorTitle} onRetry={query.refetch} />;
	}
	return query.isPending ? <LoadingState /> : children(query.data);
}
