import { View } from 'react-native';

import Text from '@/components/ui/Text';

/** The black case of the fake watch, with the title where watchOS shows it. */
export default function WatchScreen({ title, accentColor, children }) {
	return (
		<View className="min-h-[300px] w-[250px] gap-1.5 rounded-[56px] bg-black px-3 pb-6 pt-5">
			<Text
				variant="strong"
				numberOfLines={1}
				className="px-4 text-right"
				style={{ color: accentColor }}
			>
				{title}
			</Text>
			{children}
		</View>
	);
}
