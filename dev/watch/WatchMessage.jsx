import { View } from 'react-native';

import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';

/** Centred text above the buttons in `children`. */
export default function WatchMessage({ icon, title, message, children }) {
	return (
		<>
			<View className="grow items-center justify-center gap-1 px-2 py-2">
				{icon && <Icon name={icon} size={36} />}
				<Text variant="strong" className="text-center text-lg">
					{title}
				</Text>
				{message && (
					<Text variant="secondary" className="text-center">
						{message}
					</Text>
				)}
			</View>
			{children}
		</>
	);
}
