import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import Icon from './Icon';
import Text from './Text';

export default function InlineError({ message, className }) {
	useAnnouncement(message);
	if (!message) {
		return null;
	}
	return (
		<View
			accessible
			role="alert"
			className={twMerge('flex-row items-center gap-1.5 px-1', className)}
		>
			<Icon name="alert-circle-outline" color="destructive" size={18} />
			<Text variant="strong" className="shrink text-sm text-destructive">
				{message}
			</Text>
		</View>
	);
}
