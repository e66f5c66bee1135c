import { createWidgetPublisherFake } from '@/dev/widgetPublisher.fake';
import { toTimestamp } from '@/lib/dates';
import { createRepositories } from '@/storage/repositories';
import { buildIntake, buildShot, LIFETIME_ENTITLEMENT, WEEKLY_REGIMEN } from '@/test/builders';
import { createKeyValueStoreFake } from '@/test/keyValueStore.fake';
import { getJanuaryTime } from '@/test/widgetSnapshots';

import { createWidgetSync } from '../widgetSync';

const NOW = getJanuaryTime(11, 9);

let repositories;
let widgetPublisher;
let widgetSync;

beforeEach(async () => {
	jest.useFakeTimers({ now: NOW });
	const keyValueStore = createKeyValueStoreFake();
	repositories = createRepositories(keyValueStore);
	widgetPublisher = createWidgetPublisherFake(keyValueStore);
	widgetSync = createWidgetSync({ services: { widgetPublisher }, repositories });
	await repositories.regimenRepository.write(WEEKLY_REGIMEN);
	await repositories.entitlementRepository.write(LIFETIME_ENTITLEMENT);
	await repositories.entryRepository.createEntry(buildShot(toTimestamp(NOW)));
});

test('publishes the countdown of the stored shot', async () => {
	await widgetSync.run();
	expect(widgetPublisher.state.get().timeline[0].props.headline).toBe('7 days');
});

test('publishes only the not-set-up state after Delete all data', async () => {
	await widgetSync.run();
	await repositories.database.deleteUserData(NOW.toISOString());
	await widgetSync.run();
	expect(widgetPublisher.state.get().timeline).toMatchObject([{ props: { headline: 'Set up' } }]);
});

test('requests a run for a shot and not for water', async () => {
	const requestRun = jest.fn();
	widgetSync.subscribe(requestRun);
	await repositories.entryRepository.createEntry(buildIntake('water', toTimestamp(NOW), 250));
	expect(requestRun).not.toHaveBeenCalled();
	await repositories.entryRepository.createEntry(buildShot(toTimestamp(NOW)));
	expect(requestRun).toHaveBeenCalledTimes(1);
});
