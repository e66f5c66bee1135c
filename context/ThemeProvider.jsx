import { vars } from 'nativewind';
import { createContext, useContext } from 'react';
import { View } from 'react-native';

import { THEME_NAMES, THEMES } from '@/constants/themes';

const ThemeContext = createContext(null);

function createThemeValue(name) {
	const { colorScheme, ...colors } = THEMES[name];
	const variables = Object.entries(colors).map(([token, color]) => [`--${token}`, color]);
	return { name, colorScheme, colors, variableStyle: vars(Object.fromEntries(variables)) };
}

const THEME_VALUES = Object.fromEntries(THEME_NAMES.map((name) => [name, createThemeValue(name)]));

/** Applies a theme to the colour classes and to useTheme() of its descendants. */
export function ThemeProvider({ themeName, className = 'flex-1', children }) {
	const theme = THEME_VALUES[themeName];
	return (
		<ThemeContext value={theme}>
			<View style={theme.variableStyle} className={className}>
				{children}
			</View>
		</ThemeContext>
	);
}

/** Returns `{ name, colorScheme, colors, variableStyle }`, for what a class cannot colour. */
export const useTheme = () => useContext(ThemeContext);
