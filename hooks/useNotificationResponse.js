import { useEffect, useEffectEvent, useRef } from 'react';

import { LOG_ACTION, NOTIFICATION_ID_PREFIXES } from '@/constants/notifications';
import { useRepositories, useServices } from '@/context/RuntimeProvider';
import { getMonth, toDate } from '@/lib/dates';
import { formatLoggedMessage } from '@/lib/entryText';

import { playSuccessHaptic } from './haptics';
import { openToday } from './navigation';
import { useEntryFeedback } from './useEntryFeedback';
import { useErrorToast } from './useErrorToast';
import { useLogShot } from './useLogShot';
import { usePillActions } from './usePillActions';
import { useProGate, useRenewalCheck } from './useProAccess';

/** Opens Today for a tap on a notification, and performs its "Log it" action. */
export function useNotificationResponse() {
	const { notifier } = useServices();
	const { entryRepository } = useRepositories();
	const { logShot } = useLogShot();
	const { logPill } = usePillActions();
	const { showCreatedToast } = useEntryFeedback();
	const runWithErrorToast = useErrorToast();
	const requirePro = useProGate();
	const checkRenewal = useRenewalCheck();
	// A cold start can deliver one tap twice.
	const handledIdsRef = useRef(new Set());

	async function logFromReminder(notificationId) {
		await checkRenewal();
		if (!requirePro()) {
			return;
		}
		const kind = notificationId.startsWith(NOTIFICATION_ID_PREFIXES.pillReminder) ? 'pill' : 'shot';
		// The notification's id is the entry's id, so a tap replayed after a restart finds its entry.
		const locator = { id: notificationId, kind, month: getMonth(toDate(new Date())) };
		if (await entryRepository.findEntry(locator)) {
			return;
		}
		if (kind === 'pill') {
			await logPill(notificationId);
			return;
		}
		const shot = await logShot({ id: notificationId });
		if (shot) {
			playSuccessHaptic();
			showCreatedToast(formatLoggedMessage(shot), shot);
		}
	}

	const respondToNotification = useEffectEvent(({ notificationId, actionId }) => {
		if (handledIdsRef.current.has(notificationId)) {
			return;
		}
		handledIdsRef.current.add(notificationId);
		openToday();
		if (actionId === LOG_ACTION.id) {
			runWithErrorToast('Couldn’t save that. Please log it again from Today.', () =>
				logFromReminder(notificationId),
			);
		}
	});

	useEffect(() => notifier.onResponse((response) => respondToNotification(response)), [notifier]);
}
