import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { getWidgetPropsAt } from '@/lib/widgetTimeline';
import CountdownWidget from '@/widgets/android/CountdownWidget';

/** The widgets' names in app.json. */
const WIDGET_NAMES = ['CountdownSmall', 'CountdownMedium'];
const TIMELINE_KEY = 'platform:widgetTimeline';

function renderCurrentItem(timeline, { width, height }) {
	const content = getWidgetPropsAt(timeline, new Date());
	return <CountdownWidget content={content} width={width} height={height} />;
}

/**
 * Android has no widget timeline, so it is kept in `keyValueStore`, and the headless task that this
 * function registers draws its current item at each periodic update.
 * @returns {import('./widgetPublisher').WidgetPublisher}
 */
export function createAppWidgetPublisher(keyValueStore) {
	registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
		const [[, timelineJson]] = await keyValueStore.multiGet([TIMELINE_KEY]);
		renderWidget(renderCurrentItem(JSON.parse(timelineJson) ?? [], widgetInfo));
	});

	return {
		async publishTimeline(timeline) {
			await keyValueStore.setItem(TIMELINE_KEY, JSON.stringify(timeline));
			const renderWidget = (widgetInfo) => renderCurrentItem(timeline, widgetInfo);
			await Promise.all(
				WIDGET_NAMES.map((widgetName) => requestWidgetUpdate({ widgetName, renderWidget })),
			);
		},
	};
}
