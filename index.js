import { Platform } from 'react-native';

import { createUnavailableBilling } from '@/services/billing';
import { createDeviceServices } from '@/services/deviceServices';
import { createPlatformServices } from '@/services/platformServices';
import { createStoreKitBilling } from '@/services/storeKitBilling';
import { createWatchBridge } from '@/services/watchBridge';

import { registerApp } from './registerApp';

registerApp({
	...createDeviceServices(),
	...createPlatformServices(),
	billing: Platform.OS === 'ios' ? createStoreKitBilling() : createUnavailableBilling(),
	watchBridge: createWatchBridge(),
});
