import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';

import PlanChooser from '@/components/pro/PlanChooser';
import PurchaseSuccess from '@/components/pro/PurchaseSuccess';
import IconButton from '@/components/ui/IconButton';
import { SheetOverlayHost } from '@/components/ui/OverlayHost';
import { goBack } from '@/hooks/navigation';
import { useHasPro } from '@/hooks/useProAccess';
import { useSheetTopInset } from '@/hooks/useSheetTopInset';

export default function PaywallSheet() {
	const hasPro = useHasPro();
	const topInset = useSheetTopInset();
	return (
		<SheetOverlayHost>
			<StatusBar style="light" />
			{hasPro ? <PurchaseSuccess /> : <PlanChooser />}
			<View className="absolute right-5" style={{ top: topInset + 16 }}>
				<IconButton
					icon="close"
					label="Close"
					color="gradientForeground"
					className="bg-gradient-end"
					onPress={goBack}
				/>
			</View>
		</SheetOverlayHost>
	);
}
