import { randomUUID } from 'expo-crypto';

import { SITE_LABELS } from '@/constants/sites';
import { useOverlays } from '@/context/OverlayProvider';
import { useRepositories } from '@/context/RuntimeProvider';
import { getTimestampDate, toTimestamp } from '@/lib/dates';
import { getEntryDate } from '@/lib/entries';
import { buildShotFields } from '@/lib/entryFields';
import { formatDateInSentence, formatTimestampTime } from '@/lib/format';
import { findNearbyShot } from '@/lib/schedule';
import { suggestSite } from '@/lib/siteRotation';
import { readShotLog } from '@/storage/snapshot';

/** Returns `logShot` and `editShot`. Each resolves to the saved shot, or null if the user cancels. */
export function useLogShot() {
	const repositories = useRepositories();
	const { entryRepository } = repositories;
	const { requestConfirmation } = useOverlays();

	async function confirmNearbyShot(shots, shot, confirmLabel) {
		const nearbyShot = findNearbyShot(shots, shot);
		if (!nearbyShot) {
			return true;
		}
		const dateText = formatDateInSentence(getEntryDate(nearbyShot), new Date());
		const timeText = formatTimestampTime(nearbyShot.takenAt);
		const siteText = SITE_LABELS[nearbyShot.site].toLowerCase();
		return requestConfirmation({
			title: 'Log another shot?',
			description: `You logged a shot ${dateText} at ${timeText}, in your ${siteText}.`,
			confirmLabel,
		});
	}

	/** `site` defaults to the suggested site and `time` to the current time. */
	async function logShot({ id = randomUUID(), site, time = toTimestamp(new Date()), notes }) {
		const { shots } = await readShotLog(repositories);
		const suggestedSite = suggestSite(shots.filter((shot) => shot.id !== id));
		const fields = buildShotFields({
			takenAt: time,
			site: site ?? suggestedSite,
			suggestedSite,
			notes,
		});
		const shot = { id, ...fields };
		const isConfirmed = await confirmNearbyShot(shots, shot, 'Log another shot');
		return isConfirmed ? entryRepository.createEntry(shot) : null;
	}

	async function editShot(shot, { site, time, notes }) {
		const { shots } = await readShotLog(repositories);
		const isConfirmed =
			time === shot.takenAt ||
			(await confirmNearbyShot(shots, { ...shot, takenAt: time }, 'Keep both shots'));
		if (!isConfirmed) {
			return null;
		}
		const hasDateChanged = getTimestampDate(time) !== getEntryDate(shot);
		const answerChanges = hasDateChanged ? { scheduledDate: null } : {};
		return entryRepository.updateEntry(shot, { site, takenAt: time, notes, ...answerChanges });
	}

	return { logShot, editShot };
}
