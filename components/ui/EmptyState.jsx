import { View } from 'react-native';

import { useTheme } from '@/context/ThemeProvider';

import Button from './Button';
import Icon from './Icon';
import SegmentRing from './SegmentRing';
import Text from './Text';

/** Fills the space of content that is empty, locked or failed, and says what to do next. */
export default function EmptyState({ icon, title, message, actionLabel, onAction, children }) {
	const { colors } = useTheme();
	return (
		<View className="grow items-center justify-center gap-5 px-4 pb-16 pt-6">
			<SegmentRing size={120} strokeWidth={9} filledCount={7} color={colors.bodyMapRegion}>
				<Icon name={icon} color="primary" size={44} />
			</SegmentRing>
			<View className="gap-2">
				{title && (
					<Text variant="heading" role="heading" aria-level={2} className="text-center">
						{title}
					</Text>
				)}
				<Text
					className={title ? 'text-center text-muted-foreground' : 'text-center text-lg leading-6'}
				>
					{message}
				</Text>
			</View>
			{actionLabel && <Button variant="secondary" label={actionLabel} onPress={onAction} />}
			{children}
		</View>
	);
}
