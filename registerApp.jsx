import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { createRuntime } from '@/context/runtime';
import { RuntimeProvider } from '@/context/RuntimeProvider';

const routeContext = require.context('./app');

/** Starts the app on `services`. `Companion`, if given, renders beside the router. */
export function registerApp(services, Companion) {
	SplashScreen.preventAutoHideAsync();
	const runtime = createRuntime(services);

	registerRootComponent(function App() {
		return (
			<RuntimeProvider runtime={runtime}>
				<ExpoRoot context={routeContext} />
				{Companion && <Companion />}
			</RuntimeProvider>
		);
	});
}
