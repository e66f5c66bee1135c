import { expectText, openApp } from '../app';
import { HISTORY_STATES } from './historyStates';
import { LOGGING_STATES } from './loggingStates';
import { SETUP_STATES } from './setupStates';
import { TODAY_STATES } from './todayStates';

/**
 * Every screen state, by name. `seed`, `path` and `now` start the app, `act(page)` reaches the state,
 * and `text` proves that it was reached. `isErrorExpected` allows console errors.
 */
export const SCREEN_STATES = {
	...SETUP_STATES,
	...TODAY_STATES,
	...LOGGING_STATES,
	...HISTORY_STATES,
};

/** Returns whether the state can appear in the Pro themes. */
export function isThemeable({ seed, isThemeFixed }) {
	return (
		Boolean(seed) && seed.regimen !== null && seed.entitlement?.isPro !== false && !isThemeFixed
	);
}

export async function openState(page, { seed, path, now, act, text }, theme) {
	await openApp(page, {
		seed: seed && { ...seed, settings: { ...seed.settings, theme } },
		path,
		now,
	});
	await act?.(page);
	await expectText(page, text);
}
