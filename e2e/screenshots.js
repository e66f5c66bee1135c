// Writes output/screenshots/<size>/<theme>/<state>.png for every screen state.
import { FREE_THEME_NAME, THEME_NAMES } from '@/constants/themes';

import { test } from './app';
import { isThemeable, openState, SCREEN_STATES } from './states';

const DEVICES = [
	{ viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
	{ viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];
const ANIMATION_MILLISECONDS = 400;

for (const { viewport, insets } of DEVICES) {
	const sizeName = `${viewport.width}x${viewport.height}`;
	for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
		test.describe(`${sizeName} ${stateName}`, () => {
			test.use({ viewport, deviceScaleFactor: 2, isErrorExpected: Boolean(state.isErrorExpected) });

			for (const theme of isThemeable(state) ? THEME_NAMES : [FREE_THEME_NAME]) {
				test(theme, async ({ page, context }) => {
					const devToolsSession = await context.newCDPSession(page);
					await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
					await openState(page, state, theme);
					await page.waitForTimeout(ANIMATION_MILLISECONDS);
					await page.screenshot({
						path: `output/screenshots/${sizeName}/${theme}/${stateName}.png`,
						style: '[aria-label="Developer menu"] { display: none !important }',
					});
				});
			}
		});
	}
}
