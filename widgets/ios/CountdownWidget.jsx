import { Circle, HStack, Image, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
	accessibilityElement,
	accessibilityLabel,
	background,
	containerBackground,
	font,
	foregroundStyle,
	frame,
	lineLimit,
	minimumScaleFactor,
	opacity,
	padding,
	rotationEffect,
	strokeBorder,
	widgetURL,
} from '@expo/ui/swift-ui/modifiers';

/**
 * The small and medium widget. The function is serialized and runs in the widget extension, so it
 * can use only its arguments and @expo/ui. WidgetKit renders its placeholder with empty `props`.
 */
export default function CountdownWidget(props, environment) {
	'widget';
	const {
		icon = 'app',
		filledSegmentCount = 0,
		caption = '',
		headline = 'Weektide',
		summary = 'Tap to open',
		details = [summary],
		spokenText = headline,
		gradientStart = 'gray',
		gradientEnd = 'black',
		foregroundColor = 'white',
		url,
	} = props;
	const SEGMENT_COUNT = 7;
	const SYMBOL_NAMES = { shot: 'syringe', pill: 'pill', lock: 'lock.fill', app: 'drop.fill' };

	// @expo/ui has no arc, so a segment is the only dash of a rotated circular border.
	function renderRing(size) {
		const lineWidth = size / 11;
		const circumference = Math.PI * (size - lineWidth);
		const gapLength = lineWidth * 1.4;
		const dash = [circumference / SEGMENT_COUNT - gapLength, circumference];
		// A circle's path starts at 3 o'clock.
		const startAngle = -90 + (180 * gapLength) / circumference;
		const segments = Array.from({ length: SEGMENT_COUNT }, (_, index) => (
			<Circle
				key={index}
				modifiers={[
					foregroundStyle('clear'),
					strokeBorder({
						content: foregroundColor,
						shape: 'circle',
						style: { lineWidth, lineCap: 'round', dash },
					}),
					rotationEffect(startAngle + (index * 360) / SEGMENT_COUNT),
					opacity(index < filledSegmentCount ? 1 : 0.24),
				]}
			/>
		));
		return (
			<ZStack modifiers={[frame({ width: size, height: size })]}>
				{segments}
				<Image systemName={SYMBOL_NAMES[icon]} size={size * 0.3} color={foregroundColor} />
			</ZStack>
		);
	}

	function renderText(text, size, weight, lineCount = 1) {
		const modifiers = [
			font({ size, weight, design: 'rounded' }),
			foregroundStyle(foregroundColor),
			lineLimit(lineCount),
			minimumScaleFactor(0.5),
		];
		return <Text modifiers={modifiers}>{text}</Text>;
	}

	const gradient = {
		type: 'linearGradient',
		colors: [gradientStart, gradientEnd],
		startPoint: { x: 0.2, y: 0 },
		endPoint: { x: 0.8, y: 1 },
	};
	// Content margins and container backgrounds both exist from iOS 17.
	const hasContainerBackground = Boolean(environment.widgetContentMargins);
	const rootModifiers = [
		padding({ all: 16 }),
		frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
		hasContainerBackground ? containerBackground(gradient, 'widget') : background(gradient),
		accessibilityElement('ignore'),
		accessibilityLabel(spokenText),
	].concat(url ? [widgetURL(url)] : []);

	if (environment.widgetFamily === 'systemSmall') {
		return (
			<VStack alignment="leading" spacing={2} modifiers={rootModifiers}>
				{renderRing(46)}
				<Spacer />
				{renderText(headline, 32, 'semibold')}
				{renderText(summary, 13, 'regular')}
			</VStack>
		);
	}
	const detailLineCount = details.length === 1 ? 2 : 1;
	return (
		<HStack spacing={18} modifiers={rootModifiers}>
			{renderRing(108)}
			<VStack alignment="leading" spacing={3}>
				{renderText(caption, 13, 'semibold')}
				{renderText(headline, 36, 'semibold')}
				{details.map((detail) => renderText(detail, 13, 'regular', detailLineCount))}
			</VStack>
		</HStack>
	);
}
