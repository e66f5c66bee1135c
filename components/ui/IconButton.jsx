import { Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';

import Icon from './Icon';

export default function IconButton({ icon, label, color, size, className, onPress }) {
	return (
		<Pressable
			role="button"
			aria-label={label}
			onPress={onPress}
			className={twMerge(
				'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
				className,
			)}
		>
			<Icon name={icon} color={color} size={size} />
		</Pressable>
	);
}
