import { createWatchBridgeFake } from '@/dev/watchBridge.fake';
import { createPhone, STATE_TIME } from '@/test/fixtures/watch/phone';
import { createKeyValueStoreFake } from '@/test/keyValueStore.fake';

async function createPairedDevices(stateName) {
	const watchStore = createKeyValueStoreFake();
	const watch = createWatchBridgeFake(watchStore);
	const phone = await createPhone(stateName, watch);
	await phone.watchSync.run();
	return { watch, watchStore, phone };
}

beforeEach(() => jest.useFakeTimers({ now: new Date(STATE_TIME) }));
afterEach(() => jest.useRealTimers());

test('water logged out of range reaches the phone once, when it is back in range', async () => {
	const { watch, phone } = await createPairedDevices('noShot');
	await watch.setInRange(false);
	await watch.logIntake('water');
	await phone.watchSync.run();
	expect(await phone.readEntries()).toEqual([]);

	await watch.setInRange(true);
	await phone.watchSync.run();

	expect(await phone.readEntries()).toMatchObject([{ kind: 'water', value: 250 }]);
	expect(watch.state.get().queue).toEqual([]);
});

test('each change is delivered twice and requests a sync run', async () => {
	const { watch, phone } = await createPairedDevices('noShot');
	const requestRun = jest.fn();
	phone.watchSync.subscribe(requestRun);

	await watch.logSymptom('nausea');

	const [change] = watch.state.get().queue;
	expect(await watch.getPendingChanges()).toEqual([change, change]);
	expect(requestRun).toHaveBeenCalled();
});

test('ten taps in the same millisecond log ten entries', async () => {
	const { watch, phone } = await createPairedDevices('noShot');
	await Promise.all(Array.from({ length: 10 }, () => watch.logIntake('protein')));
	await phone.watchSync.run();
	expect(await phone.readEntries()).toHaveLength(10);
});

test('the queue survives a reload', async () => {
	const { watch, watchStore } = await createPairedDevices('noShot');
	await watch.setInRange(false);
	await watch.logShot();

	const reloadedWatch = createWatchBridgeFake(watchStore);
	await reloadedWatch.state.loaded;

	expect(reloadedWatch.getDisplay().schedule.lastShot.site).toBe('abdomen_left');
});

test('a state sent out of range arrives when the watch is back in range', async () => {
	const { watch, phone } = await createPairedDevices('weekly');
	await watch.setInRange(false);
	await phone.regimenRepository.write(null);
	await phone.watchSync.run();
	expect(watch.getDisplay().status).toBe('weekly_shot');

	await watch.setInRange(true);

	expect(watch.getDisplay().status).toBe('not_set_up');
});

test('a shot and its answer are stored with the suggestion', async () => {
	const { watch, phone } = await createPairedDevices('noShot');
	await watch.logShot('arm_left');
	await watch.answerQuestion(true);
	await phone.watchSync.run();

	expect(await phone.readEntries()).toMatchObject([
		{ site: 'arm_left', suggestedSite: 'abdomen_left', scheduledDate: '2027-01-11' },
	]);
	expect(watch.getDisplay().daysLeft).toBe(10);
});

test('a second pill cancels the running timer', async () => {
	const { watch, phone } = await createPairedDevices('daily');
	jest.setSystemTime(new Date('2027-01-08T12:10:00Z'));
	await watch.logPill();
	await phone.watchSync.run();

	expect(await phone.readEntries()).toMatchObject([
		{ source: 'phone', timerState: 'cancelled' },
		{ source: 'watch', timerState: 'running' },
	]);
});
