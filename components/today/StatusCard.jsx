import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import GradientSurface from '@/components/ui/GradientSurface';
import Text from '@/components/ui/Text';
import { useIsCompactWidth } from '@/hooks/useWindowSizeClass';

// A longer headline does not fit on one line of the display size.
const MAX_DISPLAY_HEADLINE_LENGTH = 6;

/** Today's gradient card. `renderRing(size)` draws its illustration; `children` follow the text. */
export default function StatusCard({ caption, headline, detail, renderRing, children }) {
	const isCompact = useIsCompactWidth();
	const isLongHeadline = headline.length > MAX_DISPLAY_HEADLINE_LENGTH;
	const detailText = (
		<Text className="text-[15px] leading-5 text-gradient-foreground">{detail}</Text>
	);
	return (
		<GradientSurface className="gap-4 p-5">
			<View className="flex-row items-center gap-3">
				<View accessible className="flex-1">
					<Text variant="strong" className="text-sm text-gradient-foreground">
						{caption}
					</Text>
					<Text
						variant="display"
						className={twMerge(
							'pt-1 text-gradient-foreground',
							isCompact && 'text-4xl',
							isLongHeadline && (isCompact ? 'pb-1 text-2xl' : 'pb-1 text-3xl'),
						)}
					>
						{headline}
					</Text>
					{!isCompact && detailText}
				</View>
				{renderRing(isCompact ? 68 : 104)}
			</View>
			{isCompact && <View className="-mt-4">{detailText}</View>}
			{children}
		</GradientSurface>
	);
}
