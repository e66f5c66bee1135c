import AsyncStorage from '@react-native-async-storage/async-storage';

import DateTimePicker from './DateTimePicker';
import { createFileTransfer } from './fileTransfer';
import { createNotifier } from './notifier';

/** Returns the adapters whose native modules are also part of Expo Go. */
export function createDeviceServices() {
	return {
		keyValueStore: AsyncStorage,
		notifier: createNotifier(),
		fileTransfer: createFileTransfer(),
		DateTimePicker,
	};
}
