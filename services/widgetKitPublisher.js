import { createWidget } from 'expo-widgets';

import CountdownWidget from '@/widgets/ios/CountdownWidget';

/** The widget's name in app.json. */
const WIDGET_NAME = 'Countdown';

/**
 * Stores the widget's layout, without which the extension shows an error.
 * @returns {import('./widgetPublisher').WidgetPublisher}
 */
export function createWidgetKitPublisher() {
	const widget = createWidget(WIDGET_NAME, CountdownWidget);
	return {
		async publishTimeline(timeline) {
			widget.updateTimeline(
				timeline.map(({ startsAt, props }) => ({ date: new Date(startsAt), props })),
			);
		},
	};
}
