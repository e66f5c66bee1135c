import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { useTheme } from '@/context/ThemeProvider';

import InlineError from './InlineError';
import Text from './Text';

export default function TextField({ label, errorMessage, className, ...props }) {
	const { colors } = useTheme();
	const [isFocused, setIsFocused] = useState(false);
	return (
		<View className="gap-2">
			<Text variant="label" className="px-1">
				{label}
			</Text>
			<TextInput
				aria-label={label}
				maxFontSizeMultiplier={2}

				selectionColor={colors.primary}
				onFocus={() => setIsFocused(true)}
				onBlur={() => setIsFocused(false)}
				className={twMerge(
					'min-h-[54px] rounded-2xl border-2 border-border bg-card px-4 font-body text-[16px] text-foreground outline-none',
					isFocused && 'border-primary',
					errorMessage && 'border-destructive',
					className,
				)}
				{...props}
			/>
			<InlineError message={errorMessage} />
		</View>
	);
}
