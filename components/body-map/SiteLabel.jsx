import { Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';

import Text from '@/components/ui/Text';

const LABEL_HEIGHT = 46;
const MAX_FONT_SCALE = 1.1;

/** A site's area and last-used date, `frame.margin` from the edge of the body map. */
export default function SiteLabel({
	area,
	side,
	dateText,
	centerY,
	mapHeight,
	frame,
	isHighlighted,
	isOutlined,
	role,
	...props
}) {
	// A date with a year takes two lines. The top label then grows upwards, away from the next one.
	const verticalPosition =
		area === 'Upper arm'
			? { bottom: mapHeight - centerY - LABEL_HEIGHT / 2 + 2 }
			: { top: centerY - LABEL_HEIGHT / 2 + 1 };
	const textClassName = twMerge('text-center', isHighlighted && 'text-primary-foreground');
	return (
		<Pressable
			role={role}
			className={twMerge(
				'absolute justify-center rounded-[14px] border-[1.5px] border-background bg-background py-1 active:opacity-60',
				isOutlined && 'border-primary',
				isHighlighted && 'border-primary bg-primary',
			)}
			style={{
				width: frame.width,
				minHeight: LABEL_HEIGHT,
				[side]: frame.margin,
				...verticalPosition,
			}}
			{...props}
		>
			<Text
				variant="secondary"
				maxFontSizeMultiplier={MAX_FONT_SCALE}
				className={twMerge('text-[12px] leading-4', textClassName)}
			>
				{area}
			</Text>
			<Text
				variant="strong"
				maxFontSizeMultiplier={MAX_FONT_SCALE}
				className={twMerge('text-sm', textClassName)}
			>
				{dateText}
			</Text>
		</Pressable>
	);
}
