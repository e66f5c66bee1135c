import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

// expo-router's testing library replaces Reanimated with this mock, which lacks the hook.
require('react-native-reanimated/mock').useReducedMotion = () => true;

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-haptics', () => ({
	...jest.requireActual('expo-haptics'),
	impactAsync: jest.fn(async () => {}),
	notificationAsync: jest.fn(async () => {}),
}));

beforeEach(() => {
	jest.clearAllMocks();
	// The app reports each handled failure as a warning, and many tests cause one.
	jest.spyOn(console, 'warn').mockImplementation(() => {});
	jest.spyOn(console, 'error');
	jest.spyOn(console, 'log');
	setupAllComponents();
	registerCSS(process.env.COMPILED_NATIVE_CSS, { inlineRem: 16 });
});

afterEach(() => {
	expect(console.error).not.toHaveBeenCalled();
	// NativeWind logs when a class that is added after the first render remounts a view's children.
	expect(console.log).not.toHaveBeenCalled();
});
