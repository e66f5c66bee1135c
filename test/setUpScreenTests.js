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
});

afterEach(() => expect(console.error).not.toHaveBeenCalled());
