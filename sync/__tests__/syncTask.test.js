import { createSyncTask } from '../syncTask';

test('requests made before a run starts share that run', async () => {
	const run = jest.fn(async () => {});
	const requestRun = createSyncTask(run, () => {});

	await Promise.all([requestRun(), requestRun(), requestRun()]);

	expect(run).toHaveBeenCalledTimes(1);
});

test('a request made during a run starts another run after it', async () => {
	const events = [];
	let laterRun;
	const requestRun = createSyncTask(
		async () => {
			events.push('start');
			laterRun ??= requestRun();
			await new Promise((resolve) => setTimeout(resolve, 5));
		},
		() => events.push('end'),
	);

	await requestRun();
	await laterRun;

	expect(events).toEqual(['start', 'end', 'start', 'end']);
});

test('a failed run is reported and does not prevent the next one', async () => {
	const error = new Error('Service failed');
	const onSettled = jest.fn();
	const requestRun = createSyncTask(
		jest.fn().mockRejectedValueOnce(error).mockResolvedValue(),
		onSettled,
	);

	await requestRun();
	await requestRun();

	expect(onSettled.mock.calls).toEqual([[error], [null]]);
});
