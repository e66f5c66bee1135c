import { View } from 'react-native';

import RowGroup from '@/components/ui/RowGroup';
import Text from '@/components/ui/Text';

export default function LegalSections({ sections }) {
	return (
		<RowGroup>
			{sections.map(({ title, text }) => (
				<View key={title} className="gap-1 py-4">
					<Text variant="strong" role="heading" aria-level={2}>
						{title}
					</Text>
					<Text className="text-muted-foreground">{text}</Text>
				</View>
			))}
		</RowGroup>
	);
}
