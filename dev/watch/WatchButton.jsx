import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';

/**
 * A capsule, or a list row if `isRow`. `fillColor` is a colour value. The accessible name starts
 * with "Watch:", which distinguishes it from the phone's control of the same title.
 */
export default function WatchButton({ title, detail, icon, iconColor, fillColor, isRow, onPress }) {
	const textClassName = twMerge(fillColor ? 'text-black' : 'text-white', !isRow && 'text-center');
	return (
		<Pressable
			role="button"
			aria-label={`Watch: ${title}`}
			onPress={() => onPress()}
			className={twMerge(
				'min-h-[52px] flex-row items-center gap-3 px-4 py-1.5 active:opacity-70',
				isRow ? 'rounded-[18px]' : 'rounded-full',
				!fillColor && 'bg-white/15',
			)}
			style={fillColor ? { backgroundColor: fillColor } : undefined}
		>
			{icon && <Icon name={icon} color={iconColor} />}
			<View className="flex-1">
				<Text variant="strong" className={twMerge('text-lg', textClassName)}>
					{title}
				</Text>
				{detail && (
					<Text variant="secondary" className={twMerge('opacity-80', textClassName)}>
						{detail}
					</Text>
				)}
			</View>
		</Pressable>
	);
}
