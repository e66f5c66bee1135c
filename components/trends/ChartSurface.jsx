import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import Text from '@/components/ui/Text';
import { SCREEN_PADDING } from '@/constants/layout';
import { findNearestIndex } from '@/lib/chartAxes';

const CARD_PADDING = 16;
const TICK_LABEL_WIDTH = 48;

/**
 * A touchable plot with labels below it. Horizontal positions are fractions of its width: a touch
 * selects the nearest of `markFractions`. `renderMarks(width)` returns the SVG content.
 */
export default function ChartSurface({
	summary,
	height,
	markFractions,
	ticks,
	renderMarks,
	onSelect,
}) {
	const [width, setWidth] = useState(
		useWindowDimensions().width - 2 * (SCREEN_PADDING + CARD_PADDING),
	);
	const selectMark = ({ nativeEvent }) => {
		onSelect(findNearestIndex(markFractions, nativeEvent.locationX / width));
	};

	return (
		<View
			accessible
			role="img"
			aria-label={summary}
			onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
			onStartShouldSetResponder={() => true}
			onResponderGrant={selectMark}
			onResponderMove={selectMark}
		>
			{/* Children take no touches, so that `locationX` is relative to this view. */}
			<View className="pointer-events-none">
				<Svg width={width} height={height}>
					{renderMarks(width)}
				</Svg>
				<View className="mt-1.5 h-5">
					{ticks.map(({ fraction, label }) => (
						<Text
							key={label}
							variant="secondary"
							maxFontSizeMultiplier={1.15}
							className="absolute text-center text-[12px]"
							style={{ left: fraction * width - TICK_LABEL_WIDTH / 2, width: TICK_LABEL_WIDTH }}
						>
							{label}
						</Text>
					))}
				</View>
			</View>
		</View>
	);
}
