import { View } from 'react-native';

import IconButton from './IconButton';
import Text from './Text';

/** `children` are the header's actions. */
export default function ScreenHeader({ title, caption, onBack, children }) {
	return (
		<View className="min-h-11 flex-row flex-wrap content-center items-center gap-x-2 gap-y-1">
			{onBack && (
				<IconButton
					icon="chevron-left"
					label="Back"
					size={30}
					className="-ml-3 -mr-2"
					onPress={onBack}
				/>
			)}
			<View className="shrink grow">
				{caption && <Text variant="label">{caption}</Text>}
				<Text variant="title" role="heading">
					{title}
				</Text>
			</View>
			{children}
		</View>
	);
}
