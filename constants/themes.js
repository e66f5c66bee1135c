import themes from './themes.json';

/** Colour tokens by theme name. The values are JSON so that tailwind.config.js can read them. */
export const THEMES = themes;

export const THEME_LABELS = {
	morning_water: 'Morning Water',
	night_dose: 'Night Dose',
	clay: 'Clay',
};

export const THEME_NAMES = Object.keys(THEME_LABELS);

export const FREE_THEME_NAME = 'morning_water';
