import { useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import Chip from '@/components/ui/Chip';
import IconButton from '@/components/ui/IconButton';
import Text from '@/components/ui/Text';
import { useRuntime } from '@/context/RuntimeProvider';
import { ThemeProvider } from '@/context/ThemeProvider';

import BillingPanel from '../panels/BillingPanel';
import HealthPanel from '../panels/HealthPanel';
import NotificationsPanel from '../panels/NotificationsPanel';
import SampleDataPanel from '../panels/SampleDataPanel';
import WidgetPanel from '../panels/WidgetPanel';
import WatchPanel from '../watch/WatchPanel';

const PANEL_RENDERERS = {
	Billing: ({ services }) => <BillingPanel billing={services.billing} />,
	Data: (runtime, closeMenu) => <SampleDataPanel runtime={runtime} onLoaded={closeMenu} />,
	Alerts: (runtime, closeMenu) => <NotificationsPanel runtime={runtime} onResponded={closeMenu} />,
	Watch: ({ services }) => <WatchPanel watchBridge={services.watchBridge} />,
	Health: ({ services, sync }) => (
		<HealthPanel healthStore={services.healthStore} onChange={sync.runAll} />
	),
	Widgets: ({ services }) => (
		<WidgetPanel widgetPublisher={services.widgetPublisher} liveTimer={services.liveTimer} />
	),
};

const insets = initialWindowMetrics?.insets ?? { top: 0, bottom: 0 };

/** A handle in the screen's side padding, where it covers no control, and the menu that it opens. */
export default function DeveloperMenu() {
	const runtime = useRuntime();
	const [isOpen, setIsOpen] = useState(false);
	const [panelName, setPanelName] = useState('Billing');
	const closeMenu = () => setIsOpen(false);

	if (!isOpen) {
		return (
			<Pressable
				role="button"
				aria-label="Developer menu"
				onPress={() => setIsOpen(true)}
				className="absolute right-0 top-1/3 h-16 w-4 items-end justify-center active:opacity-60"
			>
				<View className="h-10 w-1.5 rounded-l-full bg-neutral-500/60" />
			</Pressable>
		);
	}
	return (
		<ThemeProvider themeName="morning_water" className="absolute inset-0 bg-background">
			<View className="gap-1 px-5 pb-2" style={{ paddingTop: insets.top + 12 }}>
				<View className="flex-row items-center justify-between">
					<Text variant="heading" role="heading">
						Developer menu
					</Text>
					<IconButton
						icon="close"
						label="Close developer menu"
						className="bg-muted"
						onPress={closeMenu}
					/>
				</View>
				<View role="radiogroup" aria-label="Panel" className="flex-row flex-wrap gap-x-2">
					{Object.keys(PANEL_RENDERERS).map((name) => (
						<Chip
							key={name}
							label={name}
							isSelected={name === panelName}
							onPress={() => setPanelName(name)}
						/>
					))}
				</View>
			</View>
			<ScrollView contentContainerClassName="gap-3 px-5">
				{PANEL_RENDERERS[panelName](runtime, closeMenu)}
				<View style={{ height: insets.bottom + 12 }} />
			</ScrollView>
		</ThemeProvider>
	);
}
