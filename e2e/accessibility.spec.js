import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { FREE_THEME_NAME, THEME_NAMES } from '@/constants/themes';

import { test } from './app';
import { isThemeable, openState, SCREEN_STATES } from './states';

const BLOCKING_IMPACTS = ['serious', 'critical'];
const ANIMATION_MILLISECONDS = 400;

Object.entries(SCREEN_STATES).forEach(([stateName, state], stateIndex) => {
	// Consecutive states share their components, so rotating the theme covers each in all three.
	const theme = isThemeable(state) ? THEME_NAMES[stateIndex % THEME_NAMES.length] : FREE_THEME_NAME;

	test.describe(stateName, () => {
		test.use({ isErrorExpected: Boolean(state.isErrorExpected) });

		test(`has no serious axe violation in ${theme}`, async ({ page }) => {
			await openState(page, state, theme);
			await page.waitForTimeout(ANIMATION_MILLISECONDS);

			const { violations } = await new AxeBuilder({ page }).analyze();

			const findings = violations
				.filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
				.flatMap(({ id, nodes }) =>
					nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
				);
			expect(findings).toEqual([]);
		});
	});
});
