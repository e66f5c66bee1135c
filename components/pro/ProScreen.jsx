import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import { openPaywall } from '@/hooks/navigation';
import { useHasPro } from '@/hooks/useProAccess';

/** Renders `children` for a Pro user, and the screen's locked state for anyone else. */
export default function ProScreen({ title, onBack, children }) {
	if (useHasPro()) {
		return children;
	}
	return (
		<Screen>
			<ScreenHeader title={title} onBack={onBack} />
			<EmptyState
				icon="lock-outline"
				title={`${title} is part of Pro`}
				message="Anything you’ve logged is still on this phone. Nothing has been deleted."
				actionLabel="See Pro plans"
				onAction={openPaywall}
			/>
		</Screen>
	);
}
