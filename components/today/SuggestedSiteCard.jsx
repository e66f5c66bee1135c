import { Pressable, View } from 'react-native';

import BodyFigure from '@/components/body-map/BodyFigure';
import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import { SITE_LABELS } from '@/constants/sites';
import { useNow } from '@/context/ClockProvider';
import { useProNavigation } from '@/hooks/useProNavigation';
import { getEntryDate } from '@/lib/entries';
import { DATE_PATTERNS, formatRelativeDate } from '@/lib/format';

function describeLastShot(lastShot, now) {
	if (!lastShot) {
		return 'No shot logged yet';
	}
	const dateText = formatRelativeDate(getEntryDate(lastShot), now, DATE_PATTERNS.shortWeekday);
	return `Last shot: ${dateText} · ${SITE_LABELS[lastShot.site]}`;
}

export default function SuggestedSiteCard({ suggestedSite, lastShot }) {
	const now = useNow();
	const openProRoute = useProNavigation();
	return (
		<Pressable
			role="button"
			onPress={() => openProRoute('/body-map')}
			className="flex-row items-center gap-3 rounded-3xl bg-card py-2 pl-3 pr-3 active:opacity-70"
		>
			<BodyFigure scale={0.25} highlightedSite={suggestedSite} lastSite={lastShot?.site} />
			<View className="flex-1">
				<Text variant="secondary">Suggested site</Text>
				<Text variant="strong" className="text-lg">
					{SITE_LABELS[suggestedSite]}
				</Text>
				<Text variant="secondary" className="pt-1.5">
					{describeLastShot(lastShot, now)}
				</Text>
			</View>
			<Icon name="chevron-right" color="mutedForeground" />
		</Pressable>
	);
}
