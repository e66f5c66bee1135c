'use no memo';

import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { buildRingSvg } from './ringSvg';

const PADDING = 16;
const MIN_MEDIUM_WIDTH = 250;
const RING_GAP = 18;
const MAX_MEDIUM_RING_SIZE = 108;
const MAX_SMALL_RING_SIZE = 46;
const MIN_RING_SIZE = 24;
const SMALL_TEXT_HEIGHT = 58;
const CHARACTER_WIDTH_RATIO = 0.5;
const FONT_FAMILIES = { regular: 'Figtree_400Regular', strong: 'Figtree_600SemiBold' };

function Ring({ content, size }) {
	return <SvgWidget svg={buildRingSvg(content)} style={{ width: size, height: size }} />;
}

// Auto-sizing needs a fixed box; it shrinks long text and large system fonts to fit.
function FittedText({ content, text, fontSize, weight = 'regular', lineCount = 1 }) {
	return (
		<TextWidget
			text={text}
			maxLines={lineCount}
			style={{
				width: 'match_parent',
				height: Math.ceil(fontSize * 1.25 * lineCount) + 1,
				color: content.foregroundColor,
				fontSize,
				fontFamily: FONT_FAMILIES[weight],
				adjustsFontSizeToFit: true,
			}}
		/>
	);
}

// The size is estimated first, because auto-sizing alone would leave the rest of the box empty.
function Headline({ content, width, maxFontSize }) {
	const fittingSize = Math.floor(width / (content.headline.length * CHARACTER_WIDTH_RATIO));
	const fontSize = Math.min(maxFontSize, fittingSize);
	return (
		<FittedText content={content} text={content.headline} fontSize={fontSize} weight="strong" />
	);
}

function SmallLayout({ content, innerWidth, innerHeight }) {
	const ringSize = Math.min(MAX_SMALL_RING_SIZE, innerHeight - SMALL_TEXT_HEIGHT);
	return (
		<FlexWidget style={{ width: 'match_parent', height: 'match_parent', paddingVertical: PADDING }}>
			{ringSize >= MIN_RING_SIZE && <Ring content={content} size={ringSize} />}
			<FlexWidget style={{ flex: 1 }} />
			<Headline content={content} width={innerWidth} maxFontSize={31} />
			<FittedText content={content} text={content.summary} fontSize={13} />
		</FlexWidget>
	);
}

function MediumLayout({ content, innerWidth, innerHeight }) {
	const { caption, details } = content;
	const ringSize = Math.floor(Math.min(MAX_MEDIUM_RING_SIZE, innerHeight, innerWidth / 3));
	const textWidth = innerWidth - ringSize - RING_GAP;
	const lineCount = details.length === 1 ? 2 : 1;
	return (
		<FlexWidget style={{ height: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
			<Ring content={content} size={ringSize} />
			<FlexWidget style={{ width: textWidth, marginLeft: RING_GAP }}>
				<FittedText content={content} text={caption} fontSize={13} weight="strong" />
				<Headline content={content} width={textWidth} maxFontSize={34} />
				{details.map((text) => (
					<FittedText
						key={text}
						content={content}
						text={text}
						fontSize={13}
						lineCount={lineCount}
					/>
				))}
			</FlexWidget>
		</FlexWidget>
	);
}

/** The resizable widget. `content` is the `props` of a timeline item; `width` and `height` are dp. */
export default function CountdownWidget({ content, width, height }) {
	const Layout = width >= MIN_MEDIUM_WIDTH ? MediumLayout : SmallLayout;
	const { gradientStart, gradientEnd, url, spokenText } = content;
	return (
		<FlexWidget
			clickAction="OPEN_URI"
			clickActionData={{ uri: url }}
			accessibilityLabel={spokenText}
			style={{
				width: 'match_parent',
				height: 'match_parent',
				paddingHorizontal: PADDING,
				borderRadius: 24,
				backgroundGradient: { from: gradientStart, to: gradientEnd, orientation: 'TL_BR' },
			}}
		>
			<Layout
				content={content}
				innerWidth={width - 2 * PADDING}
				innerHeight={height - 2 * PADDING}
			/>
		</FlexWidget>
	);
}
