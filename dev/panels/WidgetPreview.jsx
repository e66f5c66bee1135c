import { View } from 'react-native';

import GradientSurface from '@/components/ui/GradientSurface';
import Icon from '@/components/ui/Icon';
import SegmentRing from '@/components/ui/SegmentRing';
import Text from '@/components/ui/Text';
import { THEME_NAMES, THEMES } from '@/constants/themes';
import { ThemeProvider } from '@/context/ThemeProvider';

const ICON_NAMES = { shot: 'needle', pill: 'pill', lock: 'lock', app: 'water' };
const WIDGET_HEIGHT = 158;
const LONG_HEADLINE_LENGTH = 8;

export function PreviewText({ size, isStrong = false, color, children, ...props }) {
	return (
		<Text
			variant={isStrong ? 'strong' : 'body'}
			allowFontScaling={false}
			numberOfLines={2}
			style={{ fontSize: size, lineHeight: Math.round(size * 1.25), color }}
			{...props}
		>
			{children}
		</Text>
	);
}

function Ring({ content, size }) {
	return (
		<SegmentRing
			size={size}
			filledCount={content.filledSegmentCount}
			color={content.foregroundColor}
		>
			<Icon name={ICON_NAMES[content.icon]} color="gradientForeground" size={size * 0.34} />
		</SegmentRing>
	);
}

/** Approximates the small and the medium widget. `content` is the `props` of a timeline item. */
export default function WidgetPreview({ content }) {
	const { caption, headline, summary, details, gradientStart, foregroundColor: color } = content;
	const themeName = THEME_NAMES.find((name) => THEMES[name].gradientStart === gradientStart);
	// The platforms shrink a long headline to fit; a browser cannot.
	const headlineScale = Math.min(1, LONG_HEADLINE_LENGTH / headline.length);
	return (
		<ThemeProvider themeName={themeName} className="gap-3">
			<GradientSurface
				accessible
				aria-label={`Small widget: ${headline}. ${summary}`}
				hasWaves={false}
				className="justify-between rounded-3xl p-4"
				style={{ width: WIDGET_HEIGHT, height: WIDGET_HEIGHT }}
			>
				<Ring content={content} size={46} />
				<View>
					<PreviewText size={30 * headlineScale} isStrong color={color}>
						{headline}
					</PreviewText>
					<PreviewText size={13} color={color}>
						{summary}
					</PreviewText>
				</View>
			</GradientSurface>
			<GradientSurface
				accessible
				aria-label={`Medium widget: ${content.spokenText}`}
				hasWaves={false}
				className="flex-row items-center gap-4 rounded-3xl p-4"
				style={{ height: WIDGET_HEIGHT }}
			>
				<Ring content={content} size={108} />
				<View className="flex-1 gap-0.5">
					<PreviewText size={13} isStrong color={color}>
						{caption}
					</PreviewText>
					<PreviewText size={Math.min(36, 44 * headlineScale)} isStrong color={color}>
						{headline}
					</PreviewText>
					{details.map((detail) => (
						<PreviewText key={detail} size={13} color={color}>
							{detail}
						</PreviewText>
					))}
				</View>
			</GradientSurface>
		</ThemeProvider>
	);
}
