import { View } from 'react-native';

import Text from './Text';

export default function Section({ title, footer, children }) {
	return (
		<View className="gap-2 pt-1">
			<Text variant="label" role="heading" aria-level={2} className="px-1">
				{title}
			</Text>
			{children}
			{footer && (
				<Text variant="secondary" className="px-1">
					{footer}
				</Text>
			)}
		</View>
	);
}
