import { createFakeState } from './fakeState';

/** A `WidgetPublisher` whose `state.get().timeline` is the last published timeline. */
export function createWidgetPublisherFake(keyValueStore) {
	const state = createFakeState({
		name: 'widgetPublisher',
		initialValue: { timeline: [] },
		keyValueStore,
	});

	return {
		state,

		async publishTimeline(timeline) {
			await state.loaded;
			await state.update({ timeline });
		},
	};
}
