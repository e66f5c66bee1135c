import appConfig from '@/app.json';

const IOS_LIBRARIES = [
	'@expo/ui/swift-ui',
	'@expo/ui/swift-ui/modifiers',
	'@kingstinct/react-native-healthkit',
	'expo-widgets',
];
const ANDROID_LIBRARIES = ['react-native-android-widget', 'react-native-health-connect'];

function launchOn(platform) {
	const loadedLibraries = [];
	const widget = { updateTimeline: jest.fn() };
	const libraryExports = {
		createWidget: jest.fn(() => widget),
		createLiveActivity: jest.fn(),
		registerWidgetTaskHandler: jest.fn(),
	};
	jest.resetModules();
	jest.doMock('react-native', () => ({ Platform: { OS: platform } }));
	jest.doMock('@react-native-async-storage/async-storage', () => ({}));
	jest.doMock('expo-constants', () => ({ expoConfig: appConfig.expo }));
	for (const name of [...IOS_LIBRARIES, ...ANDROID_LIBRARIES]) {
		jest.doMock(name, () => {
			loadedLibraries.push(name);
			return libraryExports;
		});
	}
	const services = require('../platformServices').createPlatformServices();
	return { ...services, ...libraryExports, widget, loadedLibraries: loadedLibraries.sort() };
}

test.each([
	['ios', IOS_LIBRARIES, 'Apple Health'],
	['android', ANDROID_LIBRARIES, 'Health Connect'],
])('%s loads only its own libraries', (platform, expectedLibraries, expectedName) => {
	const { loadedLibraries, healthStore } = launchOn(platform);
	expect(loadedLibraries).toEqual(expectedLibraries);
	expect(healthStore.name).toBe(expectedName);
});

test('iOS stores the layout of the configured widget at launch', () => {
	const [, { widgets }] = appConfig.expo.plugins.find(([name]) => name === 'expo-widgets');
	const { createWidget } = launchOn('ios');
	expect(createWidget).toHaveBeenCalledWith(widgets[0].name, expect.stringMatching(/^function/));
});

test('iOS passes the timeline to WidgetKit with Dates', async () => {
	const { widgetPublisher, widget } = launchOn('ios');
	const item = { startsAt: '2027-01-11T00:00:00.000Z', props: { headline: 'Today' } };
	await widgetPublisher.publishTimeline([item]);
	expect(widget.updateTimeline).toHaveBeenCalledWith([
		{ date: new Date(item.startsAt), props: item.props },
	]);
});

test('Android registers the widget task at launch', () => {
	expect(launchOn('android').registerWidgetTaskHandler).toHaveBeenCalledTimes(1);
});

test('Android resolves the live timer’s calls', async () => {
	const { liveTimer } = launchOn('android');
	await expect(liveTimer.startTimer({ id: 'pill-1' })).resolves.toBeUndefined();
	await expect(liveTimer.endTimer()).resolves.toBeUndefined();
});
