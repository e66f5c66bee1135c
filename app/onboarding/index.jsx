import { router } from 'expo-router';
import { View } from 'react-native';

import DisclaimerPoints from '@/components/legal/DisclaimerPoints';
import WelcomeHeader from '@/components/onboarding/WelcomeHeader';
import Button from '@/components/ui/Button';
import FormLayout from '@/components/ui/FormLayout';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';

export default function DisclaimerScreen() {
	const updateSettings = useUpdateSettings();

	async function acceptDisclaimer() {
		if (await updateSettings({ disclaimerAcceptedAt: new Date().toISOString() })) {
			router.navigate('/onboarding/type');
		}
	}

	return (
		<FormLayout footer={<Button label="I understand and accept" onPress={acceptDisclaimer} />}>
			<WelcomeHeader />
			<View className="pt-3">
				<DisclaimerPoints />
			</View>
		</FormLayout>
	);
}
