import { useMemo } from 'react';
import { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import { useTheme } from '@/context/ThemeProvider';
import { getDateFraction, getDateTicks, getValueTicks } from '@/lib/chartAxes';
import { formatNumber } from '@/lib/format';

import ChartSurface from './ChartSurface';

const PLOT_TOP = 8;
const PLOT_BOTTOM = 110;
const SHOT_ROW_Y = 126;
// The plot's horizontal extent, as fractions of the width. The rest holds the value labels.
const PLOT_START = 0.025;
const PLOT_END = 0.85;

const toChartFraction = (periodFraction) => PLOT_START + periodFraction * (PLOT_END - PLOT_START);

export default function WeightChart({ points, shotDates, period, markedIndex, ...surfaceProps }) {
	const { colors } = useTheme();
	// A drag re-renders on every move, and a year has hundreds of dates.
	const { pointFractions, shotFractions, ticks } = useMemo(() => {
		const getFraction = (date) => toChartFraction(getDateFraction(date, period));
		return {
			pointFractions: points.map(({ date }) => getFraction(date)),
			shotFractions: shotDates.map(getFraction),
			ticks: getDateTicks(period).map((tick) => ({
				...tick,
				fraction: toChartFraction(tick.fraction),
			})),
		};
	}, [points, shotDates, period]);

	const valueTicks = getValueTicks(points.map(({ value }) => value));
	const [minValue, , maxValue] = valueTicks;
	const getY = (value) =>
		PLOT_BOTTOM - ((value - minValue) / (maxValue - minValue)) * (PLOT_BOTTOM - PLOT_TOP);

	function renderMarks(width) {
		const coordinates = points.map(({ value }, index) => ({
			x: pointFractions[index] * width,
			y: getY(value),
		}));
		const linePath = `M${coordinates.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
		const labelProps = {
			x: width,
			textAnchor: 'end',
			fontSize: 12,
			fontFamily: 'Figtree_400Regular',
			fill: colors.mutedForeground,
		};
		const shotRadius = shotDates.length > 20 ? 1.6 : 2.6;
		return (
			<>
				{valueTicks.map((value) => (
					<G key={value}>
						<Line
							x1={0}
							x2={width * (PLOT_END + PLOT_START)}
							y1={getY(value)}
							y2={getY(value)}
							stroke={colors.border}
						/>
						<SvgText {...labelProps} y={getY(value) + 4}>
							{formatNumber(value)}
						</SvgText>
					</G>
				))}
				<Path
					d={`${linePath}V${PLOT_BOTTOM}H${coordinates[0].x}Z`}
					fill={colors.weight}
					fillOpacity={0.12}
				/>
				<Path
					d={linePath}
					fill="none"
					stroke={colors.weight}
					strokeWidth={2.5}
					strokeLinejoin="round"
					strokeLinecap="round"
				/>
				<Circle
					cx={coordinates[markedIndex].x}
					cy={coordinates[markedIndex].y}
					r={5}
					fill={colors.weight}
				/>
				{shotFractions.map((fraction) => (
					<Circle
						key={fraction}
						cx={fraction * width}
						cy={SHOT_ROW_Y}
						r={shotRadius}
						fill={colors.primary}
					/>
				))}
				{shotDates.length > 0 && (
					<SvgText {...labelProps} y={SHOT_ROW_Y + 4}>
						Shots
					</SvgText>
				)}
			</>
		);
	}

	return (
		<ChartSurface
			height={shotDates.length > 0 ? SHOT_ROW_Y + 6 : PLOT_BOTTOM + 7}
			markFractions={pointFractions}
			ticks={ticks}
			renderMarks={renderMarks}
			{...surfaceProps}
		/>
	);
}
