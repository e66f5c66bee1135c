import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import Icon from './Icon';
import Text from './Text';

const TONES = {
	info: { color: 'primary', containerClass: 'bg-primary-muted', textClass: 'text-primary' },
	warning: { color: 'warning', containerClass: 'bg-warning-muted', textClass: 'text-warning' },
};

export default function Notice({ tone = 'info', icon, title, description, onPress }) {
	const { color, containerClass, textClass } = TONES[tone];
	const className = twMerge(
		'min-h-[46px] flex-row items-center gap-3 rounded-[18px] px-4 py-3',
		containerClass,
	);
	const content = (
		<>
			<Icon name={icon} color={color} />
			<View className="flex-1">
				<Text variant="strong" className={twMerge('text-[15px] leading-5', textClass)}>
					{title}
				</Text>
				{description && (
					<Text variant="secondary" className={textClass}>
						{description}
					</Text>
				)}
			</View>
		</>
	);
	if (!onPress) {
		return (
			<View aria-live="polite" className={className}>
				{content}
			</View>
		);
	}
	return (
		<Pressable role="button" onPress={() => onPress()} className={`${className} active:opacity-60`}>
			{content}
			<Icon name="chevron-right" color={color} />
		</Pressable>
	);
}
