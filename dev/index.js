import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';

import DeveloperMenu from './menu/DeveloperMenu';
import { createServiceFakes } from './serviceFakes';

// Each environment evaluates only its own modules: expo-notifications warns in a browser.
const deviceServices =
	Platform.OS === 'web'
		? require('./browser/browserServices').createBrowserServices()
		: require('@/services/deviceServices').createDeviceServices();

registerApp(
	{ ...deviceServices, ...createServiceFakes(deviceServices.keyValueStore) },
	DeveloperMenu,
);
