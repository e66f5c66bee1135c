export const MAX_MEDICATION_NAME_LENGTH = 40;
export const MAX_NOTES_LENGTH = 200;
export const MAX_FUTURE_MINUTES = 5;
export const PILL_TIMER_MINUTES = 30;
export const SECOND_SHOT_WINDOW_HOURS = 24;
export const ENTITLEMENT_GRACE_DAYS = 3;

/** Inclusive ranges of one intake entry, in storage units. */
export const INTAKE_RANGES = {
	protein: { min: 1, max: 300 },
	water: { min: 50, max: 3000 },
	weight: { min: 20, max: 400 },
};
