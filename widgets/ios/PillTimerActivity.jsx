import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
	accessibilityLabel,
	activityBackgroundTint,
	background,
	font,
	foregroundStyle,
	frame,
	labelsHidden,
	lineLimit,
	minimumScaleFactor,
	monospacedDigit,
	multilineTextAlignment,
	padding,
	progressViewStyle,
	tint,
} from '@expo/ui/swift-ui/modifiers';

/**
 * The pill timer's Live Activity. The function is serialized and runs in the widget extension, so it
 * can use only its arguments and @expo/ui. The activity becomes stale when the timer ends.
 */
export default function PillTimerActivity(props, environment) {
	'widget';
	const { gradientStart, gradientEnd, foregroundColor, accentColor } = props;
	const isDone = Boolean(environment.isStale);
	const { title, subtitle } = isDone ? props.done : props.running;
	const timerInterval = { lower: new Date(props.startInstant), upper: new Date(props.endInstant) };

	const getTextModifiers = (size, weight, color) => [
		font({ size, weight, design: 'rounded' }),
		foregroundStyle(color),
		lineLimit(1),
		minimumScaleFactor(0.6),
	];

	const renderSymbol = (systemName, size, color) => (
		<Image
			systemName={systemName}
			size={size}
			color={color}
			modifiers={[accessibilityLabel(title)]}
		/>
	);

	function renderCountdown(size, color) {
		if (isDone) {
			return renderSymbol('checkmark.circle.fill', size, color);
		}
		// A timer text takes all available width unless it has a frame.
		const modifiers = getTextModifiers(size, 'semibold', color).concat([
			monospacedDigit(),
			multilineTextAlignment('trailing'),
			frame({ width: size * 3, alignment: 'trailing' }),
		]);
		return <Text timerInterval={timerInterval} countsDown modifiers={modifiers} />;
	}

	function renderProgress(color) {
		const modifiers = [progressViewStyle('linear'), tint(color), labelsHidden()];
		return isDone ? (
			<ProgressView value={0} modifiers={modifiers} />
		) : (
			<ProgressView timerInterval={timerInterval} countsDown modifiers={modifiers} />
		);
	}

	const renderTitles = (titleSize) => (
		<VStack alignment="leading" spacing={2}>
			<Text modifiers={getTextModifiers(titleSize, 'semibold', foregroundColor)}>{title}</Text>
			<Text modifiers={getTextModifiers(13, 'regular', foregroundColor)}>{subtitle}</Text>
		</VStack>
	);

	const getBannerModifiers = (inset) => [
		padding({ all: inset }),
		background({
			type: 'linearGradient',
			colors: [gradientStart, gradientEnd],
			startPoint: { x: 0.2, y: 0 },
			endPoint: { x: 0.8, y: 1 },
		}),
		activityBackgroundTint(gradientEnd),
	];

	const renderInset = (child) => <HStack modifiers={[padding({ all: 6 })]}>{child}</HStack>;

	return {
		banner: (
			<VStack spacing={12} modifiers={getBannerModifiers(16)}>
				<HStack spacing={12}>
					{renderSymbol('pill', 26, foregroundColor)}
					{renderTitles(17)}
					<Spacer />
					{renderCountdown(36, foregroundColor)}
				</HStack>
				{renderProgress(foregroundColor)}
			</VStack>
		),
		bannerSmall: (
			<HStack spacing={4} modifiers={getBannerModifiers(10)}>
				{renderTitles(15)}
				<Spacer minLength={0} />
				{renderCountdown(22, foregroundColor)}
			</HStack>
		),
		compactLeading: renderSymbol('pill', 16, accentColor),
		compactTrailing: isDone ? (
			<Text modifiers={getTextModifiers(15, 'semibold', accentColor)}>Over</Text>
		) : (
			renderCountdown(15, accentColor)
		),
		minimal: renderCountdown(isDone ? 18 : 11, accentColor),
		expandedLeading: renderInset(renderSymbol('pill', 28, accentColor)),
		expandedCenter: renderTitles(17),
		expandedTrailing: renderInset(renderCountdown(28, accentColor)),
		expandedBottom: renderInset(renderProgress(accentColor)),
	};
}
