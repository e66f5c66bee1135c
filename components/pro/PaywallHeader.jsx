import GradientSurface from '@/components/ui/GradientSurface';
import Text from '@/components/ui/Text';
import { useRegimen } from '@/hooks/useRecords';
import { useSheetTopInset } from '@/hooks/useSheetTopInset';

import ProFeatureList from './ProFeatureList';

const HEADLINES = {
	weekly_shot: 'Log every shot\nin two taps',
	daily_pill: 'Log every pill\nin one tap',
};

/** With `isCompact` the features are left out, so that the plans fit on the first screen. */
export default function PaywallHeader({ isCompact }) {
	const topInset = useSheetTopInset();
	const { type } = useRegimen();
	return (
		<GradientSurface className="-mx-5 rounded-none px-5 pb-5" style={{ paddingTop: topInset + 24 }}>
			<Text variant="strong" className="text-sm text-gradient-foreground">
				Weektide Pro
			</Text>
			<Text
				variant={isCompact ? 'heading' : 'title'}
				role="heading"
				className="pr-11 pt-2 text-gradient-foreground"
			>
				{HEADLINES[type]}
			</Text>
			{!isCompact && <ProFeatureList color="gradientForeground" />}
		</GradientSurface>
	);
}
