/** Returns `hexColor` ('#RRGGBB') with `opacity` (0 to 1) as its alpha channel. */
export function withOpacity(hexColor, opacity) {
	const alpha = Math.round(opacity * 255);
	return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}
