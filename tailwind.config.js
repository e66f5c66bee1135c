const themes = require('./constants/themes.json');

const colorTokens = Object.keys(themes.morning_water).filter((token) => token !== 'colorScheme');
const toKebabCase = (token) => token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

module.exports = {
	content: ['./app/**/*.jsx', './components/**/*.jsx', './context/**/*.jsx'],
	presets: [require('nativewind/preset')],
	darkMode: 'class',
	theme: {
		// One family per weight: Android falls back to the system font when `fontWeight` is set.
		fontFamily: {
			body: 'Figtree_400Regular',
			strong: 'Figtree_600SemiBold',
			display: 'Fraunces_600SemiBold',
		},
		fontSize: {
			xs: ['13px', '18px'],
			sm: ['14px', '19px'],
			base: ['16px', '22px'],
			lg: ['17px', '22px'],
			xl: ['22px', '28px'],
			'2xl': ['28px', '34px'],
			'3xl': ['32px', '38px'],
			'4xl': ['44px', '52px'],
			'5xl': ['52px', '62px'],
		},
		extend: {
			// ThemeProvider sets each variable to the active theme's value.
			colors: Object.fromEntries(
				colorTokens.map((token) => [toKebabCase(token), `var(--${token})`]),
			),
			borderRadius: { '3xl': '22px', '4xl': '28px' },
		},
	},
};
