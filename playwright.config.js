const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./scripts/chromium');

const PORT = 4173;

module.exports = defineConfig({
	testDir: './e2e',
	tsconfig: './jsconfig.json',
	outputDir: './output/playwright',
	fullyParallel: true,
	forbidOnly: Boolean(process.env.CI),
	reporter: 'line',
	timeout: 90_000,
	expect: { timeout: 15_000 },
	use: {
		baseURL: `http://127.0.0.1:${PORT}`,
		viewport: { width: 390, height: 844 },
		locale: 'en-US',
		timezoneId: 'UTC',
		actionTimeout: 15_000,
		launchOptions: { executablePath: findChromium() },
	},
	projects: [
		{ name: 'e2e', testMatch: '*.spec.js' },
		{ name: 'screenshots', testMatch: 'screenshots.js' },
		{ name: 'benchmark', testDir: './benchmarks', testMatch: 'screens.js' },
	],
	webServer: {
		command: `serve --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${PORT} dev/dist`,
		env: { NO_UPDATE_CHECK: '1' },
		port: PORT,
	},
});
