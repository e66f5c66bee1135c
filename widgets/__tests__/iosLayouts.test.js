import fs from 'node:fs';
import path from 'node:path';

import { THEME_NAMES, THEMES } from '@/constants/themes';
import { formatTime } from '@/lib/format';
import { buildLiveTimerProps } from '@/lib/widgetContent';
import { buildWidgetTimeline } from '@/lib/widgetTimeline';
import { DEFAULT_SETTINGS } from '@/schemas/records';
import { listNodes, listTexts, loadLayout } from '@/test/widgetRuntime';
import { buildWidgetSnapshot, WIDGET_STATES } from '@/test/widgetSnapshots';

const MARGINS = { top: 16, bottom: 16, leading: 16, trailing: 16 };
const SMALL = { widgetFamily: 'systemSmall', widgetContentMargins: MARGINS };
const MEDIUM = { widgetFamily: 'systemMedium', widgetContentMargins: MARGINS };

// The extension draws nothing for a view type that this file does not list.
const DYNAMIC_VIEW_SOURCE = fs.readFileSync(
	path.join(require.resolve('expo-widgets/package.json'), '../ios/Widgets/DynamicView.swift'),
	'utf8',
);

const listUnsupportedTypes = (root) =>
	listNodes(root)
		.map(({ type }) => type)
		.filter((type) => !DYNAMIC_VIEW_SOURCE.includes(`case "${type}"`));

const findModifier = (node, type) => node.props.modifiers.find(({ $type }) => $type === type);

describe.each([
	['release', false],
	['debug', true],
])('%s build', (_, isDev) => {
	describe('countdown widget', () => {
		let renderWidget;
		const buildProps = (overrides) => buildWidgetTimeline(buildWidgetSnapshot(overrides))[0].props;

		beforeAll(() => {
			renderWidget = loadLayout('widgets/ios/CountdownWidget.jsx', { isDev });
		});

		describe.each(WIDGET_STATES)('%s', (_name, overrides, headline) => {
			const props = buildProps(overrides);

			test('small shows the headline and summary', () => {
				expect(listTexts(renderWidget(props, SMALL))).toEqual([headline, props.summary]);
			});

			test('medium shows the caption, headline and details', () => {
				const expectedTexts = [props.caption, headline, ...props.details];
				expect(listTexts(renderWidget(props, MEDIUM))).toEqual(expectedTexts);
			});

			test('the ring surrounds a symbol', () => {
				const image = listNodes(renderWidget(props, SMALL)).find(
					({ type }) => type === 'ImageView',
				);
				expect(image.props.systemName).toEqual(expect.any(String));
			});
		});

		describe.each([SMALL, MEDIUM])('$widgetFamily', (environment) => {
			test('uses only views that the extension can draw', () => {
				expect(listUnsupportedTypes(renderWidget(buildProps(), environment))).toEqual([]);
			});

			test('fills four of seven segments with three days left', () => {
				const opacities = listNodes(renderWidget(buildProps(), environment))
					.filter(({ type }) => type === 'CircleView')
					.map((segment) => findModifier(segment, 'opacity').value);
				expect(opacities).toEqual([1, 1, 1, 1, 0.24, 0.24, 0.24]);
			});

			test('opens Today', () => {
				const root = renderWidget(buildProps(), environment);
				expect(findModifier(root, 'widgetURL').url).toBe('weektide:///');
			});

			test('renders the placeholder without props', () => {
				expect(listTexts(renderWidget({}, environment))).toContain('Weektide');
			});
		});

		test.each(THEME_NAMES)('has the gradient of %s', (theme) => {
			const root = renderWidget(buildProps({ settings: { ...DEFAULT_SETTINGS, theme } }), SMALL);
			const { gradientStart, gradientEnd } = THEMES[theme];
			const { colors } = findModifier(root, 'containerBackground').style;
			expect(colors).toEqual([gradientStart, gradientEnd]);
		});

		test('has a plain background on iOS 16', () => {
			const root = renderWidget(buildProps(), { widgetFamily: 'systemSmall' });
			expect(findModifier(root, 'background').style.type).toBe('linearGradient');
		});

		test('has one label for VoiceOver', () => {
			expect(findModifier(renderWidget(buildProps(), SMALL), 'accessibilityLabel').label).toBe(
				'Next shot · Monday. 3 days. Last: Left thigh, Jan 4. Suggested: Left abdomen',
			);
		});
	});

	describe('pill timer activity', () => {
		const startsAt = '2027-01-11T07:02:00+01:00';
		const endsAt = '2027-01-11T07:32:00+01:00';
		const props = buildLiveTimerProps({ startsAt, endsAt, themeName: 'night_dose' });
		let running;
		let done;

		beforeAll(() => {
			const renderActivity = loadLayout('widgets/ios/PillTimerActivity.jsx', { isDev });
			running = renderActivity(props, { isStale: false });
			done = renderActivity(props, { isStale: true });
		});

		test.each(['banner', 'bannerSmall', 'compactTrailing', 'minimal', 'expandedTrailing'])(
			'%s counts down 30 minutes by itself',
			(region) => {
				const timerText = listNodes(running[region]).find((node) => node.props.countsDown);
				const { lower, upper } = timerText.props.timerInterval;
				expect([lower, upper]).toEqual([Date.parse(startsAt), Date.parse(startsAt) + 1_800_000]);
			},
		);

		test.each(['banner', 'bannerSmall', 'expandedCenter'])('%s names the end time', (region) => {
			expect(listTexts(running[region])).toEqual(['Wait timer', `Ends ${formatTime('07:32')}`]);
		});

		test.each(['banner', 'bannerSmall', 'expandedCenter'])(
			'%s says that the wait time is over when stale',
			(region) => {
				expect(listTexts(done[region])[0]).toBe('Wait time over');
			},
		);

		test('no region keeps a countdown when stale', () => {
			const nodes = Object.values(done).flatMap(listNodes);
			expect(nodes.filter((node) => node.props.timerInterval)).toEqual([]);
		});

		test('uses only views that the extension can draw', () => {
			const regions = [...Object.values(running), ...Object.values(done)];
			expect(regions.flatMap(listUnsupportedTypes)).toEqual([]);
		});
	});
});
