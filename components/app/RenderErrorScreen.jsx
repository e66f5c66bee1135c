import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';
import { FREE_THEME_NAME } from '@/constants/themes';

import AppFrame from './AppFrame';

export default function RenderErrorScreen({ retry }) {
	return (
		<AppFrame themeName={FREE_THEME_NAME}>
			<Screen hasTabBar={false}>
				<EmptyState
					icon="alert-circle-outline"
					title="Something went wrong"
					message="This screen couldn’t be shown. Everything you saved is still there."
					actionLabel="Try again"
					onAction={retry}
				/>
			</Screen>
		</AppFrame>
	);
}
