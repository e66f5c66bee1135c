import { memo } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import {
	FIGURE_HEIGHT,
	FIGURE_WIDTH,
	HEAD_PATH,
	NAVEL,
	OUTLINE_PATH,
	REGIONS,
} from '@/constants/bodyFigure';
import { useTheme } from '@/context/ThemeProvider';
import { useSvgId } from '@/hooks/useSvgId';

const LEG_FADE_START = 340;

function Region({ region: { path, x, y }, isHighlighted, isOutlined, isLast, hasCheckMark }) {
	const { colors } = useTheme();
	const markColor = isHighlighted ? colors.primaryForeground : colors.primary;
	const isChecked = isHighlighted && hasCheckMark;
	return (
		<G>
			{isHighlighted && (
				<Path d={path} fill="none" stroke={colors.primary} strokeOpacity={0.25} strokeWidth={10} />
			)}
			<Path d={path} fill={isHighlighted ? colors.primary : colors.bodyMapRegion} />
			{isOutlined && !isHighlighted && (
				<Path
					d={path}
					fill="none"
					stroke={colors.primary}
					strokeWidth={2}
					strokeDasharray={[5, 3]}
				/>
			)}
			{isChecked && (
				<Path
					d={`M${x - 6} ${y}l4.5 4.5l8 -9`}
					fill="none"
					stroke={markColor}
					strokeWidth={3}
					strokeLinecap="round"
					strokeLinejoin="round"
				/>
			)}
			{isLast && !isChecked && <Circle cx={x} cy={y} r={4.5} fill={markColor} />}
		</G>
	);
}

/** The figure and its six regions: one highlighted, one outlined, and a dot on the last site. */
export default memo(function BodyFigure({
	scale,
	highlightedSite,
	outlinedSite,
	lastSite,
	hasCheckMark = false,
}) {
	const { colors } = useTheme();
	const gradientId = useSvgId();
	return (
		<Svg
			aria-hidden
			width={FIGURE_WIDTH * scale}
			height={FIGURE_HEIGHT * scale}
			viewBox={`0 0 ${FIGURE_WIDTH} ${FIGURE_HEIGHT}`}
		>
			<Defs>
				<LinearGradient
					id={gradientId}
					gradientUnits="userSpaceOnUse"
					x1={0}
					x2={0}
					y1={LEG_FADE_START}
					y2={FIGURE_HEIGHT}
				>
					<Stop offset="0" stopColor={colors.bodyMapFill} />
					<Stop offset="1" stopColor={colors.bodyMapFill} stopOpacity={0} />
				</LinearGradient>
			</Defs>
			<Path d={HEAD_PATH} fill={colors.bodyMapFill} />
			<Path d={OUTLINE_PATH} fill={`url(#${gradientId})`} />
			<Circle {...NAVEL} fill={colors.bodyMapRegion} />
			{Object.entries(REGIONS).map(([site, region]) => (
				<Region
					key={site}
					region={region}
					isHighlighted={site === highlightedSite}
					isOutlined={site === outlinedSite}
					isLast={site === lastSite}
					hasCheckMark={hasCheckMark}
				/>
			))}
		</Svg>
	);
});
