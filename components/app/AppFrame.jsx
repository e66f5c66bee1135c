import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import { Appearance } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayHost } from '@/components/ui/OverlayHost';
import { THEMES } from '@/constants/themes';
import { ThemeProvider } from '@/context/ThemeProvider';

function createNavigationTheme({ colorScheme, primary, background, card, foreground, border }) {
	return {
		...DefaultTheme,
		dark: colorScheme === 'dark',
		colors: { ...DefaultTheme.colors, primary, background, card, text: foreground, border },
	};
}

/** Applies the theme to the screens and the system chrome, and ends the splash screen. */
export default function AppFrame({ themeName, children }) {
	const theme = THEMES[themeName];
	const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

	useEffect(() => {
		// The keyboard, pickers and share sheet follow the theme. A browser has no such setting.
		Appearance.setColorScheme?.(theme.colorScheme);
		SystemUI.setBackgroundColorAsync(theme.background);
		SplashScreen.hide();
	}, [theme]);

	return (
		<GestureHandlerRootView>
			<ThemeProvider themeName={themeName} className="flex-1 overflow-hidden bg-background">
				<StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
				<NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
				<OverlayHost name="root" />
			</ThemeProvider>
		</GestureHandlerRootView>
	);
}
