export const LOG_ACTION = { id: 'log', title: 'Log it' };

/** A notification's id starts with the prefix of its type. */
export const NOTIFICATION_ID_PREFIXES = {
	shotReminder: 'shot-reminder:',
	pillReminder: 'pill-reminder:',
	pillTimer: 'pill-timer:',
};
