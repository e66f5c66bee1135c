import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import Icon from './Icon';
import Text from './Text';

/** A button, or a radio button when `isSelected` is a boolean. */
export default function Chip({ label, icon, iconColor, isSelected, className, onPress, ...props }) {
	const isRadio = isSelected !== undefined;
	return (
		<Pressable
			role={isRadio ? 'radio' : 'button'}
			aria-checked={isSelected}
			onPress={() => onPress()}
			className={twMerge('min-h-11 min-w-11 justify-center active:opacity-60', className)}
			{...props}
		>
			<View
				className={twMerge(
					'min-h-[38px] flex-row items-center justify-center gap-1 rounded-full px-3.5 py-1',
					isSelected ? 'bg-primary' : 'bg-card',
					icon && 'pl-2.5',
				)}
			>
				{icon && <Icon name={icon} color={iconColor} size={16} />}
				<Text
					variant="strong"
					className={twMerge('text-sm', isSelected && 'text-primary-foreground')}
				>
					{label}
				</Text>
			</View>
		</Pressable>
	);
}
