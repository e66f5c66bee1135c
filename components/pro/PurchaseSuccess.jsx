import Button from '@/components/ui/Button';
import FormLayout from '@/components/ui/FormLayout';
import GradientSurface from '@/components/ui/GradientSurface';
import Icon from '@/components/ui/Icon';
import SegmentRing from '@/components/ui/SegmentRing';
import Text from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeProvider';
import { goBack } from '@/hooks/navigation';
import { useEntitlement } from '@/hooks/useRecords';
import { describePlan } from '@/lib/planText';

export default function PurchaseSuccess() {
	const { colors } = useTheme();
	const { title, detail } = describePlan(useEntitlement());
	return (
		<FormLayout footer={<Button label="Continue" onPress={goBack} />}>
			<GradientSurface className="-mx-5 grow items-center justify-center gap-2 rounded-b-[36px] rounded-t-none px-8 py-16">
				<SegmentRing shouldAnimate size={150} filledCount={7} color={colors.gradientForeground}>
					<Icon name="check-bold" color="gradientForeground" size={56} />
				</SegmentRing>
				<Text variant="title" role="heading" className="pt-5 text-center text-gradient-foreground">
					Pro is unlocked
				</Text>
				<Text className="text-center text-gradient-foreground">{`${title}\n${detail}`}</Text>
			</GradientSurface>
		</FormLayout>
	);
}
