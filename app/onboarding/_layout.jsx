import { zodResolver } from '@hookform/resolvers/zod';
import { Stack } from 'expo-router';
import { FormProvider, useForm } from 'react-hook-form';

import { useSettings } from '@/hooks/useRecords';
import { getRegimenFormValues, regimenFormSchema } from '@/schemas/forms';

export const unstable_settings = { anchor: 'index' };

export default function OnboardingLayout() {
	const { disclaimerAcceptedAt } = useSettings();
	const form = useForm({
		resolver: zodResolver(regimenFormSchema),
		defaultValues: getRegimenFormValues(null),
		mode: 'onChange',
	});
	return (
		<FormProvider {...form}>
			<Stack screenOptions={{ headerShown: false }}>
				<Stack.Screen name="index" />
				<Stack.Protected guard={disclaimerAcceptedAt !== null}>
					<Stack.Screen name="type" />
					<Stack.Screen name="details" />
					<Stack.Screen name="notifications" />
					<Stack.Screen name="restore" />
				</Stack.Protected>
			</Stack>
		</FormProvider>
	);
}
