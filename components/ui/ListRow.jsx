import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import Icon from './Icon';
import IconCircle from './IconCircle';
import Text from './Text';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3';

/** A row of a RowGroup. `children` is its trailing content; a pressable row defaults to a chevron. */
export default function ListRow({
	icon,
	iconColor,
	title,
	titleClassName,
	subtitle,
	onPress,
	children,
	...props
}) {
	const content = (
		<>
			{icon && <IconCircle name={icon} color={iconColor} />}
			<View className="flex-1 py-3">
				<Text variant={icon ? 'strong' : 'body'} className={titleClassName}>
					{title}
				</Text>
				{subtitle && <Text variant="secondary">{subtitle}</Text>}
			</View>
			{children ?? (onPress && <Icon name="chevron-right" color="mutedForeground" />)}
		</>
	);
	if (!onPress) {
		return <View className={ROW_CLASSES}>{content}</View>;
	}
	return (
		<Pressable
			role="button"
			onPress={() => onPress()}
			className={twMerge(ROW_CLASSES, 'active:opacity-60')}
			{...props}
		>
			{content}
		</Pressable>
	);
}
