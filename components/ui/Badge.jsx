import { View } from 'react-native';

import Text from './Text';

export default function Badge({ label }) {
	return (
		<View className="rounded-full bg-primary-muted px-2.5 py-0.5">
			<Text variant="label" className="text-primary" maxFontSizeMultiplier={1.4}>
				{label}
			</Text>
		</View>
	);
}
