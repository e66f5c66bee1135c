import { Rect } from 'react-native-svg';

import { useTheme } from '@/context/ThemeProvider';
import { getBarFraction } from '@/lib/chartAxes';

import ChartSurface from './ChartSurface';

const HEIGHT = 68;
const BAR_WIDTH_RATIO = 0.7;
const EMPTY_BAR_HEIGHT = 3;
const MIN_BAR_HEIGHT = 5;

/** `color` is a theme token. A value of 0 or null is drawn as a baseline mark. */
export default function BarChart({ values, color, selectedIndex, ...surfaceProps }) {
	const { colors } = useTheme();
	const maxValue = Math.max(...values);
	const markFractions = values.map((_, index) => getBarFraction(index, values.length));

	function renderBars(width) {
		const barWidth = (width / values.length) * BAR_WIDTH_RATIO;
		return values.map((value, index) => {
			const barHeight = value
				? Math.max((value / maxValue) * HEIGHT, MIN_BAR_HEIGHT)
				: EMPTY_BAR_HEIGHT;
			return (
				<Rect
					key={markFractions[index]}
					x={markFractions[index] * width - barWidth / 2}
					y={HEIGHT - barHeight}
					width={barWidth}
					height={barHeight}
					rx={Math.min(6, barWidth / 3, barHeight / 2)}
					fill={value ? colors[color] : colors.border}
					opacity={selectedIndex === null || selectedIndex === index ? 1 : 0.35}
				/>
			);
		});
	}

	return (
		<ChartSurface
			height={HEIGHT}
			markFractions={markFractions}
			renderMarks={renderBars}
			{...surfaceProps}
		/>
	);
}
