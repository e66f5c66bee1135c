/**
 * Both methods are idempotent, and resolve where Live Activities are off or absent.
 *
 * @typedef {object} LiveTimer
 * @property {(timer: { id: string, startsAt: string, endsAt: string, themeName: string }) => Promise<void>} startTimer
 *   Shows `timer` in place of any other.
 * @property {() => Promise<void>} endTimer
 */

/** @returns {LiveTimer} The adapter of a platform without Live Activities. */
export function createUnavailableLiveTimer() {
	return { startTimer: async () => {}, endTimer: async () => {} };
}
