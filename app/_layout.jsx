import '@/global.css';

import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';

import AppFrame from '@/components/app/AppFrame';
import { FONT_SOURCES } from '@/components/app/fonts';
import RenderErrorScreen from '@/components/app/RenderErrorScreen';
import StorageErrorScreen from '@/components/app/StorageErrorScreen';
import { FREE_THEME_NAME } from '@/constants/themes';
import { useNow } from '@/context/ClockProvider';
import { useRecordLoader } from '@/hooks/useRecords';
import { getActiveThemeName } from '@/lib/entitlement';

const SHEET_ROUTES = [
	'log-shot',
	'check-in',
	'log-amount/[kind]',
	'edit-entry',
	'site/[site]',
	'regimen',
	'restore',
	'paywall',
];

const SHEET_OPTIONS = { presentation: 'modal' };

export const unstable_settings = { anchor: '(tabs)' };

export const ErrorBoundary = RenderErrorScreen;

export default function RootLayout() {
	const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
	const records = useRecordLoader();
	const now = useNow();

	if (!areFontsLoaded && !fontError) {
		return null;
	}
	if (records.error) {
		return (
			<AppFrame themeName={FREE_THEME_NAME}>
				<StorageErrorScreen
					error={records.error}
					onRetry={records.reloadRecords}
					onReset={records.resetCorruptRecords}
				/>
			</AppFrame>
		);
	}
	if (records.isPending) {
		return null;
	}

	const { regimen, settings, entitlement } = records;
	const isOnboarded = Boolean(regimen && settings.disclaimerAcceptedAt);
	return (
		<AppFrame themeName={getActiveThemeName({ settings, entitlement, now })}>
			<Stack screenOptions={{ headerShown: false }}>
				<Stack.Protected guard={isOnboarded}>
					<Stack.Screen name="(tabs)" />
					<Stack.Screen name="trends" />
					{SHEET_ROUTES.map((name) => (
						<Stack.Screen key={name} name={name} options={SHEET_OPTIONS} />
					))}
				</Stack.Protected>
				<Stack.Protected guard={!isOnboarded}>
					<Stack.Screen name="onboarding" />
				</Stack.Protected>
				{/* Health Connect links to the privacy page, also before onboarding. */}
				<Stack.Screen name="legal/[name]" options={SHEET_OPTIONS} />
			</Stack>
		</AppFrame>
	);
}
