// Renders the PNG icons from assets/images/app-icon.svg. Run it after changing that file.
const { chromium } = require('@playwright/test');
const fs = require('node:fs');
const path = require('node:path');

const { findChromium } = require('./chromium');

const IMAGE_DIRECTORY = path.join(__dirname, '../assets/images');

const ICONS = [
	{ name: 'icon.png', size: 1024, viewBox: '0 0 1024 1024', hasBackground: true },
	// Android masks an adaptive icon to its central 61%.
	{ name: 'adaptive-icon.png', size: 1024, viewBox: '-188 -188 1400 1400' },
	{ name: 'logo.png', size: 512, viewBox: '162 162 700 700' },
	{ name: 'notification-icon.png', size: 96, viewBox: '142 142 740 740' },
];

async function generateIcons() {
	const source = fs.readFileSync(path.join(IMAGE_DIRECTORY, 'app-icon.svg'), 'utf8');
	const browser = await chromium.launch({ executablePath: findChromium() });
	for (const { name, size, viewBox, hasBackground } of ICONS) {
		const page = await browser.newPage({ viewport: { width: size, height: size } });
		const svg = source.replace(/viewBox="[^"]+"/, `viewBox="${viewBox}"`);
		const backgroundStyle = hasBackground ? '' : 'rect { display: none }';
		await page.setContent(`<style>body { margin: 0 } ${backgroundStyle}</style>${svg}`);
		await page.screenshot({
			path: path.join(IMAGE_DIRECTORY, name),
			omitBackground: !hasBackground,
		});
	}
	await browser.close();
}

generateIcons();
