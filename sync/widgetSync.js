import { withTimeout } from '@/lib/async';
import { buildWidgetTimeline } from '@/lib/widgetTimeline';
import { readSnapshot, subscribeToSnapshot } from '@/storage/snapshot';

/** Publishes the timeline that the home-screen widgets follow while the app is closed. */
export function createWidgetSync({ services: { widgetPublisher }, repositories }) {
	async function run() {
		const timeline = buildWidgetTimeline(await readSnapshot(repositories));
		await withTimeout(widgetPublisher.publishTimeline(timeline), 'widgetPublisher.publishTimeline');
	}

	const subscribe = (requestRun) => subscribeToSnapshot(repositories, requestRun);

	return { name: 'widgets', run, subscribe };
}
