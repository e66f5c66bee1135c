const THOUSANDS_SEPARATOR_PATTERN = /(\d)[.,\s'’](?=\d{3}(?!\d))/g;
const DECIMAL_NUMBER_PATTERN = /^(\d+\.?\d*|\.\d+)$/;

// The keypads of Arabic and Persian locales type these digits, whose code points end in 0 to 9.
const EASTERN_DIGIT_PATTERN = /[٠-٩۰-۹]/g;

const inputFormatter = new Intl.NumberFormat(undefined, {
	maximumFractionDigits: 1,
	useGrouping: false,
});

/**
 * Returns the non-negative number in `text`, or null. A comma or point before exactly three digits
 * groups thousands; otherwise it is the decimal separator.
 */
export function parseAmount(text) {
	const decimalText = text
		.normalize('NFKC')
		.trim()
		.replace(EASTERN_DIGIT_PATTERN, (digit) => digit.charCodeAt(0) % 16)
		.replace(THOUSANDS_SEPARATOR_PATTERN, '$1')
		.replace(/[,٫]/, '.');
	return DECIMAL_NUMBER_PATTERN.test(decimalText) ? Number(decimalText) : null;
}

/** Formats `value` as the user would type it. */
export const formatAmountInput = (value) => inputFormatter.format(value);

/** Returns `text` increased by `step` and clamped to the range from `min` to `max`. */
export function stepAmount(text, step, { min, max }) {
	const value = (parseAmount(text) ?? 0) + step;
	return formatAmountInput(Math.min(Math.max(value, min), max));
}
