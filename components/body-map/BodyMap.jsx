import { useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import Text from '@/components/ui/Text';
import { FIGURE_HEIGHT, FIGURE_WIDTH, REGIONS } from '@/constants/bodyFigure';
import { SCREEN_PADDING } from '@/constants/layout';
import { SITE_LABELS } from '@/constants/sites';
import { useNow } from '@/context/ClockProvider';
import { useTheme } from '@/context/ThemeProvider';
import { getEntryDate, getLatestEntry } from '@/lib/entries';
import { formatDate } from '@/lib/format';
import { getLastShotBySite } from '@/lib/siteRotation';

import BodyFigure from './BodyFigure';
import SiteLabel from './SiteLabel';

const MAX_SCALE = 0.86;
// Half of the figure's width at the height of the labels, in figure units.
const FIGURE_HALF_SPAN = 92;
const MIN_REGULAR_MAP_WIDTH = 320;
const REGULAR_LABEL_FRAME = { width: 76, margin: 8 };
const COMPACT_LABEL_FRAME = { width: 68, margin: 4 };
const TARGET_WIDTH = 44;
const TARGET_HEIGHT = 60;

function getLayout(width) {
	const labelFrame = width < MIN_REGULAR_MAP_WIDTH ? COMPACT_LABEL_FRAME : REGULAR_LABEL_FRAME;
	const scale = Math.min(
		MAX_SCALE,
		(width / 2 - labelFrame.width - labelFrame.margin / 2) / FIGURE_HALF_SPAN,
	);
	const figureLeft = (width - FIGURE_WIDTH * scale) / 2;
	const anchors = Object.entries(REGIONS).map(([site, { area, side, x, y }]) => ({
		site,
		area,
		side,
		x: figureLeft + x * scale,
		y: y * scale,
	}));
	return { scale, height: FIGURE_HEIGHT * scale, anchors, labelFrame };
}

/**
 * The figure with each site's last-used date. With `selectedSite` the sites are radio buttons;
 * otherwise they are buttons, and `suggestedSite` is highlighted.
 */
export default function BodyMap({ shots, suggestedSite, selectedSite, onPressSite }) {
	const { colors } = useTheme();
	const now = useNow();
	const [width, setWidth] = useState(useWindowDimensions().width - 2 * SCREEN_PADDING);
	const { scale, height, anchors, labelFrame } = getLayout(width);
	const lastShotBySite = getLastShotBySite(shots);
	const lastSite = getLatestEntry(shots)?.site;
	const highlightedSite = selectedSite ?? suggestedSite;

	function renderSite({ site, area, side, x, y }) {
		const lastShot = lastShotBySite[site];
		const dateText = lastShot ? formatDate(getEntryDate(lastShot), now) : 'Never';
		const descriptions = [
			SITE_LABELS[site],
			lastShot ? `last used ${dateText}` : 'never used',
			site === suggestedSite && 'suggested',
			site === lastSite && 'last shot',
		];
		return [
			<Pressable
				key={`${site}-region`}
				aria-hidden
				tabIndex={-1}
				testID={`region-${site}`}
				onPress={() => onPressSite(site)}
				className="absolute rounded-full active:bg-black/10"
				style={{
					left: x - TARGET_WIDTH / 2,
					top: y - TARGET_HEIGHT / 2,
					width: TARGET_WIDTH,
					height: TARGET_HEIGHT,
				}}
			/>,
			<SiteLabel
				key={site}
				role={selectedSite ? 'radio' : 'button'}
				aria-checked={selectedSite ? site === selectedSite : undefined}
				aria-label={descriptions.filter(Boolean).join(', ')}
				area={area}
				side={side}
				dateText={dateText}
				centerY={y}
				mapHeight={height}
				frame={labelFrame}
				isHighlighted={site === highlightedSite}
				isOutlined={site === suggestedSite}
				onPress={() => onPressSite(site)}
			/>,
		];
	}

	return (
		<View
			role={selectedSite ? 'radiogroup' : 'group'}
			aria-label="Injection sites"
			className="items-center"
			// A screen that is covered by another reports a width of 0 in a browser.
			onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
		>
			<BodyFigure
				scale={scale}
				highlightedSite={highlightedSite}
				outlinedSite={suggestedSite}
				lastSite={lastSite}
				hasCheckMark={Boolean(selectedSite)}
			/>
			<View aria-hidden className="pointer-events-none absolute inset-0">
				<Svg width={width} height={height}>
					{anchors.map(({ site, side, x, y }) => (
						<Line
							key={site}
							x1={side === 'left' ? labelFrame.width : width - labelFrame.width}
							x2={x + (side === 'left' ? -10 : 10)}
							y1={y}
							y2={y}
							stroke={site === highlightedSite ? colors.primary : colors.bodyMapRegion}
							strokeDasharray={[2, 3]}
						/>
					))}
				</Svg>
			</View>
			<View className="absolute inset-x-5 top-1 flex-row justify-between">
				<Text variant="label" maxFontSizeMultiplier={1.4}>
					Your left
				</Text>
				<Text variant="label" maxFontSizeMultiplier={1.4}>
					Your right
				</Text>
			</View>
			{anchors.flatMap(renderSite)}
		</View>
	);
}
