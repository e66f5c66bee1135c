import { parseAmount, stepAmount } from '../amount';

test.each([
	['93,5', 93.5],
	[' 93.5 ', 93.5],
	['93,55', 93.55],
	['1,000', 1000],
	['1.000', 1000],
	['1 000', 1000],
	['1\u202f000', 1000],
	['1,000.5', 1000.5],
	['1.000,5', 1000.5],
	['.5', 0.5],
	['93.', 93],
	['９３．５', 93.5],
	['٩٣٫٥', 93.5],
])('parseAmount(%j) is %d', (text, expected) => {
	expect(parseAmount(text)).toBe(expected);
});

test.each(['', ' ', 'abc', '-5', '1e2', '0x10', '9.3.5', '9 3', '.', 'Infinity'])(
	'parseAmount(%j) is null',
	(text) => {
		expect(parseAmount(text)).toBeNull();
	},
);

test.each([
	['86.4', 0.1, 86.5],
	['20', -0.1, 20],
	['', 0.1, 20],
	['999', -0.1, 400],
])('stepAmount(%j, %d) stays in range at %d', (text, step, expected) => {
	expect(parseAmount(stepAmount(text, step, { min: 20, max: 400 }))).toBe(expected);
});
