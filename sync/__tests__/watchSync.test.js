import { THEMES } from '@/constants/themes';
import { activeEntrySchema } from '@/schemas/entries';
import { FREE_ENTITLEMENT, WEEKLY_REGIMEN } from '@/test/builders';
import changes from '@/test/fixtures/watch/changes.json';
import { createPhone, launchPhone } from '@/test/fixtures/watch/phone';

const withPayload = (change, fields) => ({ ...change, payload: { ...change.payload, ...fields } });

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T12:00:00Z') }));

afterEach(() => {
	jest.useRealTimers();
	jest.restoreAllMocks();
});

describe('a change that logs an entry', () => {
	test.each(['shot', 'pill', 'water', 'protein', 'sideEffect'])(
		'stores one valid entry for a %s delivered twice',
		async (name) => {
			const phone = await createPhone('noShot');
			const { id, updatedAt } = changes[name];

			await phone.deliverChanges(changes[name], changes[name]);

			const entries = await phone.readEntries();
			expect(entries).toEqual([expect.objectContaining({ id, updatedAt, source: 'watch' })]);
			expect(activeEntrySchema.parse(entries[0])).toEqual(entries[0]);
		},
	);

	test('links a side effect to the preceding shot', async () => {
		const phone = await createPhone('weekly');
		await phone.deliverChanges(changes.sideEffect);
		expect(await phone.readEntries('side_effect')).toMatchObject([
			{ shotId: 'shot-2', symptoms: [{ kind: 'nausea', severity: 1 }] },
		]);
	});

	test('is accepted after Pro has lapsed', async () => {
		const phone = await createPhone('noShot');
		await phone.entitlementRepository.write(FREE_ENTITLEMENT);
		await phone.deliverChanges(changes.water);
		expect(await phone.readEntries()).toHaveLength(1);
	});

	test.each([
		['an amount out of range', withPayload(changes.water, { value: 0 })],
		['an unknown site', withPayload(changes.shot, { site: 'hip' })],
		['an unknown type', withPayload(changes.water, { type: 'weight' })],
		['a future time', withPayload(changes.water, { at: '2027-01-11T12:06:00Z' })],
		['no payload', { id: 'unparseable' }],
	])('with %s is refused without blocking the queue', async (_, invalidChange) => {
		jest.spyOn(console, 'warn').mockImplementation(() => {});
		const phone = await createPhone('noShot');

		await phone.deliverChanges(invalidChange, changes.protein);

		expect(await phone.readEntries()).toMatchObject([{ kind: 'protein' }]);
		expect(phone.watchBridge.pendingChanges).toEqual([]);
	});

	test('stays unacknowledged after a failed write, and the next run stores it', async () => {
		const phone = await createPhone('noShot');
		jest.spyOn(phone.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

		await expect(phone.deliverChanges(changes.water)).rejects.toThrow('Disk full');
		expect(phone.watchBridge.acknowledgedIds).toEqual([]);

		await phone.watchSync.run();
		expect(phone.watchBridge.acknowledgedIds).toEqual([changes.water.id]);
		expect(await phone.readEntries()).toHaveLength(1);
	});
});

describe('a patch', () => {
	test('changes only the timer state of a pill', async () => {
		const phone = await createPhone('daily');
		const [pill] = await phone.readEntries();
		await phone.deliverChanges(changes.cancel);
		expect(await phone.readEntries()).toEqual([
			{ ...pill, timerState: 'cancelled', updatedAt: expect.any(String) },
		]);
	});

	test('does not create a missing entry', async () => {
		const phone = await createPhone('noShot');
		await phone.deliverChanges(changes.cancel);
		expect(await phone.readEntries()).toEqual([]);
		expect(phone.watchBridge.pendingChanges).toEqual([]);
	});

	test('does not revive an entry that was deleted before it', async () => {
		const phone = await createPhone('daily');
		await phone.entryRepository.deleteEntry((await phone.readEntries())[0]);
		await phone.deliverChanges({ ...changes.cancel, updatedAt: '2027-01-11T12:01:00.000Z' });
		expect(await phone.readEntries()).toEqual([]);
	});

	test('is ignored after a later edit on the phone', async () => {
		const phone = await createPhone('daily');
		await phone.entryRepository.updateEntry((await phone.readEntries())[0], {
			takenAt: '2027-01-08T12:05:00Z',
		});
		await phone.deliverChanges(changes.cancel);
		expect(await phone.readEntries()).toMatchObject([{ timerState: 'running' }]);
	});

	test('is applied when it is listed before its entry', async () => {
		const phone = await createPhone('noShot');
		await phone.deliverChanges(changes.answer, changes.shot);
		expect(await phone.readEntries()).toMatchObject([{ scheduledDate: '2027-01-11' }]);
	});

	test('does not answer a question about a former shot day', async () => {
		const phone = await createPhone('noShot');
		await phone.regimenRepository.write({ ...WEEKLY_REGIMEN, shotWeekday: 2 });
		await phone.deliverChanges(changes.shot, changes.answer);
		expect(await phone.readEntries()).toMatchObject([{ scheduledDate: null }]);
	});
});

describe('Delete all data', () => {
	test('drops earlier changes and keeps later ones', async () => {
		const phone = await createPhone('weekly');
		await phone.database.deleteUserData('2027-01-09T12:00:00.000Z');

		await phone.deliverChanges(changes.water, changes.shot);

		expect(await phone.readEntries()).toMatchObject([{ id: changes.shot.id }]);
		expect(phone.watchBridge.pendingChanges).toEqual([]);
	});

	test('also drops a change that is being written', async () => {
		const phone = await createPhone('weekly');
		const { saveEntries } = phone.entryRepository;
		jest.spyOn(phone.entryRepository, 'saveEntries').mockImplementation((...parameters) => {
			phone.database.deleteUserData(new Date().toISOString());
			return saveEntries(...parameters);
		});

		await phone.deliverChanges(changes.water);

		expect(await phone.readEntries()).toEqual([]);
	});

	test('clears the state on the watch', async () => {
		const phone = await createPhone('weekly');
		await phone.database.deleteUserData(new Date().toISOString());
		await phone.watchSync.run();
		expect(phone.watchBridge.sentState).toMatchObject({ regimen: null, schedule: null });
	});
});

describe('the state', () => {
	test('has the accent of the active theme', async () => {
		const phone = await createPhone('weekly');
		await phone.settingsRepository.update((settings) => ({ ...settings, theme: 'clay' }));
		await phone.watchSync.run();
		expect(phone.watchBridge.sentState.accentColor).toBe(THEMES.clay.watchAccent);
	});

	test('has no schedule when the last shot may be unreadable', async () => {
		const { keyValueStore, watchBridge } = await createPhone('weekly');
		await keyValueStore.setItem('entries:shot:2027-01', '{');
		await launchPhone(keyValueStore, watchBridge).watchSync.run();
		expect(watchBridge.sentState).toMatchObject({
			regimen: { type: 'weekly_shot' },
			schedule: null,
		});
	});
});
