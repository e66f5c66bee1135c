import { View } from 'react-native';

import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import { ENTRY_KIND_DETAILS } from '@/constants/entryKinds';

/** The frame of one chart. Without `children` it says that nothing was logged. */
export default function TrendCard({ kind, caption, footnote, children }) {
	const { pluralLabel, icon, color } = ENTRY_KIND_DETAILS[kind];
	return (
		<Card className="gap-2">
			<View className="flex-row flex-wrap items-center gap-x-2">
				<Icon name={icon} color={color} size={20} />
				<Text variant="strong" role="heading" aria-level={2} className="grow">
					{pluralLabel}
				</Text>
				<Text variant="secondary">{caption}</Text>
			</View>
			{children ?? <Text variant="secondary">Nothing logged in this period.</Text>}
			{footnote && (
				<Text variant="secondary" className="text-xs">
					{footnote}
				</Text>
			)}
		</Card>
	);
}
