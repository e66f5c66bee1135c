import { cva } from 'class-variance-authority';
import { Text as NativeText } from 'react-native';
import { twMerge } from 'tailwind-merge';

const getTextClasses = cva('text-foreground', {
	variants: {
		variant: {
			display: 'font-display text-5xl',
			title: 'font-display text-3xl',
			heading: 'font-display text-xl',
			body: 'font-body text-base',
			strong: 'font-strong text-base',
			secondary: 'font-body text-sm text-muted-foreground',
			label: 'font-strong text-xs text-muted-foreground',
		},
	},
});

// Large styles scale less, as the system's own text styles do.
const MAX_FONT_SCALES = { display: 1.2, title: 1.4, heading: 1.6 };

export default function Text({ variant = 'body', className, ...props }) {
	return (
		<NativeText
			className={twMerge(getTextClasses({ variant }), className)}
			maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
			{...props}
		/>
	);
}
