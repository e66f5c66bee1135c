import { router } from 'expo-router';

import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';

export default function NotFoundScreen() {
	return (
		<Screen hasTabBar={false}>
			<EmptyState
				icon="map-marker-question-outline"
				title="Nothing here"
				message="This link doesn’t lead anywhere in Weektide."
				actionLabel="Go to Today"
				onAction={() => router.dismissTo('/')}
			/>
		</Screen>
	);
}
