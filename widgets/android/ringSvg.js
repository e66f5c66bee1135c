import { getRingSegmentPaths } from '@/lib/ring';

const VIEW_BOX_SIZE = 100;
const STROKE_WIDTH = 9;

// Outlines on a 24 × 24 grid.
const ICON_PATHS = {
	shot: 'M14 6l4 4-8 8H6v-4zM6 18l-3.5 3.5M12.5 4.5l7 7M16 8l3.5-3.5M17.5 2.5l4 4M11 9l2 2M8.5 11.5l2 2',
	pill: 'M4.5 12.5l8-8a4.95 4.95 0 0 1 7 7l-8 8a4.95 4.95 0 0 1-7-7zM8.5 8.5l7 7',
	lock: 'M5 10.5h14V21H5zM8 10.5V7a4 4 0 0 1 8 0v3.5M12 14.5V17',
	app: 'M12 2.5C9 6.5 5.5 10.5 5.5 15a6.5 6.5 0 0 0 13 0c0-4.5-3.5-8.5-6.5-12.5z',
};

/** Returns the SVG document of the seven-segment ring around `icon`. */
export function buildRingSvg({ icon, filledSegmentCount, foregroundColor }) {
	const segments = getRingSegmentPaths(VIEW_BOX_SIZE, STROKE_WIDTH).map((path, index) => {
		const opacity = index < filledSegmentCount ? 1 : 0.24;
		return `<path d="${path}" stroke-width="${STROKE_WIDTH}" stroke-opacity="${opacity}"/>`;
	});
	return [
		`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}">`,
		`<g fill="none" stroke="${foregroundColor}" stroke-linecap="round" stroke-linejoin="round">`,
		...segments,
		`<path d="${ICON_PATHS[icon]}" transform="translate(32 32) scale(1.5)" stroke-width="1.8"/>`,
		'</g></svg>',
	].join('');
}
