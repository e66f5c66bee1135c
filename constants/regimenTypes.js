export const REGIMEN_TYPE_DETAILS = {
	weekly_shot: {
		label: 'Weekly shot',
		icon: 'needle',
		description: 'A countdown, site rotation and shot-day reminders.',
	},
	daily_pill: {
		label: 'Daily pill',
		icon: 'pill',
		description: 'One tap to log, then a timer for the 30-minute wait.',
	},
};

export const REGIMEN_TYPE_OPTIONS = Object.entries(REGIMEN_TYPE_DETAILS).map(
	([value, details]) => ({ value, ...details }),
);
