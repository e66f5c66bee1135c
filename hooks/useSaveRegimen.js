import { randomUUID } from 'expo-crypto';

import { useRepositories } from '@/context/RuntimeProvider';
import { readShotLog } from '@/storage/snapshot';

/** Returns `saveRegimen(values)` for the output of regimenFormSchema. */
export function useSaveRegimen() {
	const repositories = useRepositories();
	const { entryRepository, regimenRepository } = repositories;

	// An off-schedule answer refers to the shot day that was set when it was given.
	async function clearOffScheduleAnswers() {
		const { shots } = await readShotLog(repositories);
		for (const shot of shots.filter(({ scheduledDate }) => scheduledDate)) {
			await entryRepository.updateEntry(shot, { scheduledDate: null });
		}
	}

	return async function saveRegimen(values) {
		const storedRegimen = await regimenRepository.read();
		if (storedRegimen && storedRegimen.shotWeekday !== values.shotWeekday) {
			await clearOffScheduleAnswers();
		}
		const identity = storedRegimen ?? { id: randomUUID(), createdAt: new Date().toISOString() };
		const regimen = { ...identity, ...values };
		await regimenRepository.write(regimen);
		return regimen;
	};
}
