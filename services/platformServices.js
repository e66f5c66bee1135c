import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createUnavailableLiveTimer } from './liveTimer';

// The adapters are required on demand, because their libraries load native modules on import.

function createIosServices() {
	const { createHealthKitStore } = require('./healthKitStore');
	const { createLiveActivityTimer } = require('./liveActivityTimer');
	const { createWidgetKitPublisher } = require('./widgetKitPublisher');
	return {
		healthStore: createHealthKitStore(),
		liveTimer: createLiveActivityTimer(AsyncStorage),
		widgetPublisher: createWidgetKitPublisher(),
	};
}

function createAndroidServices() {
	const { createAppWidgetPublisher } = require('./appWidgetPublisher');
	const { createHealthConnectStore } = require('./healthConnectStore');
	return {
		healthStore: createHealthConnectStore(Constants.expoConfig.android.package),
		liveTimer: createUnavailableLiveTimer(),
		widgetPublisher: createAppWidgetPublisher(AsyncStorage),
	};
}

/** Returns `{ healthStore, liveTimer, widgetPublisher }`. Call it once at every launch. */
export function createPlatformServices() {
	return Platform.OS === 'ios' ? createIosServices() : createAndroidServices();
}
