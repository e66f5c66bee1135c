import { createBillingFake } from './billing.fake';
import { createHealthStoreFake } from './healthStore.fake';
import { createLiveTimerFake } from './liveTimer.fake';
import { createWatchBridgeFake } from './watchBridge.fake';
import { createWidgetPublisherFake } from './widgetPublisher.fake';

/** Returns fakes of the services that need a store build. */
export function createServiceFakes(keyValueStore) {
	return {
		billing: createBillingFake(keyValueStore),
		healthStore: createHealthStoreFake(keyValueStore),
		liveTimer: createLiveTimerFake(keyValueStore),
		watchBridge: createWatchBridgeFake(keyValueStore),
		widgetPublisher: createWidgetPublisherFake(keyValueStore),
	};
}
