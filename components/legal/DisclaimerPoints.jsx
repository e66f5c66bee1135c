import { View } from 'react-native';

import IconCircle from '@/components/ui/IconCircle';
import Text from '@/components/ui/Text';
import { DISCLAIMER_POINTS } from '@/constants/legalDocuments';

export default function DisclaimerPoints() {
	return (
		<View className="gap-4 pb-2">
			{DISCLAIMER_POINTS.map(({ icon, title, text }) => (
				<View key={title} className="flex-row gap-3">
					<IconCircle name={icon} />
					<View className="flex-1">
						<Text variant="strong">{title}</Text>
						<Text variant="secondary">{text}</Text>
					</View>
				</View>
			))}
		</View>
	);
}
