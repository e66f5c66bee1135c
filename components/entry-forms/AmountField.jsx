import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import Card from '@/components/ui/Card';
import Chip from '@/components/ui/Chip';
import IconButton from '@/components/ui/IconButton';
import InlineError from '@/components/ui/InlineError';
import Text from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeProvider';
import { useIsCompactWidth } from '@/hooks/useWindowSizeClass';
import { formatAmountInput, stepAmount } from '@/lib/amount';
import { formatNumber } from '@/lib/format';
import { getDisplayRange } from '@/lib/units';
import { formatRangeMessage } from '@/schemas/forms';

const STEPS = { protein: 5, water: 50, weight: 0.1 };
const PRESETS = { protein: [10, 20, 30, 40], water: [250, 330, 500, 750], weight: [] };

// The width of the display font's widest digit, relative to its size.
const DIGIT_WIDTH_RATIO = 0.66;

/** A TextInput does not size itself to its text. A decimal separator is half a digit wide. */
function getInputStyle(text, fontSize) {
	const digitCount = Math.max(text.length, 1) - (/[.,]/.test(text) ? 0.5 : 0);
	return { fontSize, width: digitCount * fontSize * DIGIT_WIDTH_RATIO + 4, textAlign: 'center' };
}

/** Edits the form's `amount` field, as text in `unit`. */
export default function AmountField({ control, kind, unit, shouldAutoFocus }) {
	const { colors } = useTheme();
	const { field, fieldState } = useController({ control, name: 'amount' });
	const isCompact = useIsCompactWidth();

	const renderStepButton = (icon, label, step) => (
		<IconButton
			icon={icon}
			label={`${label} by ${formatNumber(Math.abs(step))} ${unit}`}
			className="bg-muted"
			onPress={() => field.onChange(stepAmount(field.value, step, getDisplayRange(kind, unit)))}
		/>
	);

	return (
		<>
			<Card
				className={`gap-1 border-2 px-3 py-6 ${fieldState.error ? 'border-destructive' : 'border-card'}`}
			>
				<View className="flex-row items-center">
					{renderStepButton('minus', 'Decrease', -STEPS[kind])}
					<View className="flex-1 flex-row items-end justify-center">
						<TextInput
							aria-label={`Amount in ${unit}`}
							inputMode="decimal"
							autoFocus={shouldAutoFocus}
							selectTextOnFocus
							allowFontScaling={false}
							placeholder="0"

							selectionColor={colors.primary}
							value={field.value}
							onChangeText={field.onChange}
							className="h-[72px] min-w-11 shrink p-0 font-display text-foreground outline-none placeholder:text-muted-foreground web:placeholder-shown:text-foreground"
							style={getInputStyle(field.value, isCompact ? 42 : 52)}
						/>
						<Text
							variant="strong"
							maxFontSizeMultiplier={1.2}
							className="pb-3 text-lg text-muted-foreground"
						>
							{unit}
						</Text>
					</View>
					{renderStepButton('plus', 'Increase', STEPS[kind])}
				</View>
				{fieldState.error ? (
					<InlineError message={fieldState.error.message} className="justify-center" />
				) : (
					<Text variant="secondary" className="text-center">
						{formatRangeMessage(kind, unit)}
					</Text>
				)}
			</Card>
			{PRESETS[kind].length > 0 && (
				<View className="flex-row flex-wrap gap-x-1.5">
					{PRESETS[kind].map((value) => (
						<Chip
							key={value}
							label={`${formatNumber(value)} ${unit}`}
							className={isCompact ? 'grow basis-2/5' : 'grow'}
							onPress={() => field.onChange(formatAmountInput(value))}
						/>
					))}
				</View>
			)}
		</>
	);
}
