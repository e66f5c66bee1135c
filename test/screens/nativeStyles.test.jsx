import { screen } from '@testing-library/react-native';

import { THEME_NAMES, THEMES } from '@/constants/themes';

import { pressButton, renderApp, selectRadio } from '../renderApp';

test.each(THEME_NAMES)('%s colours the screens through the native style runtime', async (theme) => {
	await renderApp({ settings: { theme } });

	expect(screen.getByRole('heading', { name: 'Today' })).toHaveStyle({
		color: THEMES[theme].foreground,
		fontFamily: 'Fraunces_600SemiBold',
		fontSize: 32,
	});
});

test('changing the theme restyles the open screen', async () => {
	await renderApp({ url: '/settings' });

	await selectRadio('Night Dose');

	expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
		color: THEMES.night_dose.foreground,
	});
});

test('a dialog takes the theme through its portal', async () => {
	await renderApp({ settings: { theme: 'clay' }, url: '/settings' });

	await pressButton('Delete all data');

	expect(screen.getByText('Delete all data?')).toHaveStyle({ color: THEMES.clay.foreground });
});
