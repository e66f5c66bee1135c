import { Tabs } from 'expo-router/js-tabs';

import TabBar from '@/components/app/TabBar';
import { useNotificationResponse } from '@/hooks/useNotificationResponse';
import { useProGate } from '@/hooks/useProAccess';

export default function TabsLayout() {
	const requirePro = useProGate();
	useNotificationResponse();

	const proTabListeners = {
		tabPress(event) {
			if (!requirePro()) {
				event.preventDefault();
			}
		},
	};

	return (
		<Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
			<Tabs.Screen name="index" options={{ title: 'Today', iconName: 'calendar-today' }} />
			<Tabs.Screen
				name="history"
				options={{ title: 'History', iconName: 'history' }}
				listeners={proTabListeners}
			/>
			<Tabs.Screen
				name="body-map"
				options={{ title: 'Body Map', iconName: 'human' }}
				listeners={proTabListeners}
			/>
			<Tabs.Screen name="settings" options={{ title: 'Settings', iconName: 'cog-outline' }} />
		</Tabs>
	);
}
