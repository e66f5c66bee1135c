import { AppRegistry, NativeModules } from 'react-native';

import appConfig from '@/app.json';
import { THEMES } from '@/constants/themes';
import { buildWidgetTimeline } from '@/lib/widgetTimeline';
import { createKeyValueStoreFake } from '@/test/keyValueStore.fake';
import { listNodes, listTexts } from '@/test/widgetRuntime';
import { buildWidgetSnapshot, getJanuaryTime, WIDGET_STATES } from '@/test/widgetSnapshots';

import { createAppWidgetPublisher } from '../appWidgetPublisher';

// The library's JavaScript is real; only its native module is replaced.
jest.mock('react-native', () => ({
	Platform: { OS: 'android' },
	AppRegistry: { registerHeadlessTask: jest.fn() },
	NativeModules: { AndroidWidget: { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() } },
	StyleSheet: { create: (styles) => styles },
}));

const { getWidgetInfo, drawWidgetById } = NativeModules.AndroidWidget;
const [, { widgets }] = appConfig.expo.plugins.find(
	([name]) => name === 'react-native-android-widget',
);
const SMALL = { widgetName: widgets[0].name, widgetId: 1, width: 160, height: 160 };
const MEDIUM = { widgetName: widgets[1].name, widgetId: 2, width: 340, height: 160 };

let keyValueStore;

const getDrawnTree = ({ widgetId }) =>
	drawWidgetById.mock.calls.findLast(([, , id]) => id === widgetId)[0].light;

async function publish(overrides) {
	const snapshot = buildWidgetSnapshot(overrides);
	const timeline = buildWidgetTimeline(snapshot);
	jest.setSystemTime(snapshot.now);
	await createAppWidgetPublisher(keyValueStore).publishTimeline(timeline);
	return timeline[0].props;
}

async function runHeadlessUpdate(widgetInfo) {
	createAppWidgetPublisher(keyValueStore);
	const [, getTask] = AppRegistry.registerHeadlessTask.mock.lastCall;
	await getTask()({ ...widgetInfo, widgetAction: 'WIDGET_UPDATE' });
}

beforeEach(() => {
	jest.useFakeTimers();
	jest.clearAllMocks();
	keyValueStore = createKeyValueStoreFake();
	getWidgetInfo.mockImplementation(async (name) =>
		[SMALL, MEDIUM].filter(({ widgetName }) => widgetName === name),
	);
});

test.each(WIDGET_STATES)('draws both sizes: %s', async (_, overrides, headline) => {
	const { summary, caption, details } = await publish(overrides);
	expect(listTexts(getDrawnTree(SMALL))).toEqual([headline, summary]);
	expect(listTexts(getDrawnTree(MEDIUM))).toEqual([caption, headline, ...details]);
});

test('a tap opens Today', async () => {
	await publish();
	expect(getDrawnTree(SMALL).props).toMatchObject({
		clickAction: 'OPEN_URI',
		clickActionData: { uri: `${appConfig.expo.scheme}:///` },
	});
});

test('draws the theme’s gradient', async () => {
	await publish({ settings: { theme: 'clay' } });
	expect(getDrawnTree(SMALL).props.backgroundGradient.from).toBe(THEMES.clay.gradientStart);
});

test('fills four ring segments with three days left', async () => {
	await publish();
	const ring = listNodes(getDrawnTree(MEDIUM)).find(({ type }) => type === 'SvgWidget');
	expect(ring.props.svgString.match(/stroke-opacity="1"/g)).toHaveLength(4);
});

test.each([
	[10, '1 day'],
	[11, 'Today'],
	[12, 'Overdue 1 day'],
])('a headless update on January %i draws "%s"', async (day, headline) => {
	await publish();
	jest.setSystemTime(getJanuaryTime(day));
	await runHeadlessUpdate(SMALL);
	expect(listTexts(getDrawnTree(SMALL))[0]).toBe(headline);
});

test('a widget added before the first launch asks for setup', async () => {
	await runHeadlessUpdate(SMALL);
	expect(listTexts(getDrawnTree(SMALL))[0]).toBe('Set up');
});

test('a small widget that is widened gets the medium layout', async () => {
	const { caption } = await publish();
	await runHeadlessUpdate({ ...SMALL, width: MEDIUM.width });
	expect(listTexts(getDrawnTree(SMALL))[0]).toBe(caption);
});
