import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { createRuntime } from '@/context/runtime';
import { RuntimeProvider } from '@/context/RuntimeProvider';
import { createServiceFakes } from '@/dev/serviceFakes';
import { sortOldestFirst } from '@/lib/entries';

import DateTimePickerFake from './DateTimePicker.fake';
import { createFileTransferFake } from './fileTransfer.fake';
import { createNotifierFake } from './notifier.fake';
import { createSeededStore } from './seedStorage';

export const FRIDAY_MORNING = '2027-01-08T09:30';

let runningApp = null;
const appStateListeners = new Set();

beforeEach(() => {
	AppState.addEventListener.mockImplementation((_eventName, listener) => {
		appStateListeners.add(listener);
		return { remove: () => appStateListeners.delete(listener) };
	});
});

afterEach(() => runningApp?.close());

export const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Runs the storage, sync and navigation work that follows an action. It advances the clock 30 ms. */
export async function flushWork() {
	// A render can start further work, and React renders only when an act() scope ends.
	for (let round = 0; round < 3; round += 1) {
		await advanceTime(10);
	}
}

export async function runAction(action) {
	await act(async () => {
		await action();
	});
	await flushWork();
}

export const pressRole = (role, name) =>
	runAction(() => void fireEvent.press(screen.getAllByRole(role, { name }).at(-1)));
export const pressButton = (name) => pressRole('button', name);
export const selectRadio = (name) => pressRole('radio', name);
export const openTab = (name) => pressRole('tab', name);

export const typeText = (label, text) =>
	runAction(() => void fireEvent.changeText(screen.getByLabelText(label), text));

export const pickDateTime = (label, localTime) =>
	runAction(
		() => void fireEvent(screen.getByTestId(`picker-${label}`), 'pick', new Date(localTime)),
	);

export const toggleSwitch = (label, value) =>
	runAction(() => void fireEvent(screen.getByLabelText(label), 'valueChange', value));

/** Returns the app to the foreground, at `localTime` if given. */
export function enterForeground(localTime) {
	if (localTime) {
		jest.setSystemTime(new Date(localTime));
	}
	return runAction(() => [...appStateListeners].forEach((listener) => listener('active')));
}

async function launchApp(services, url) {
	const runtime = createRuntime(services);
	const view = renderRouter('./app', {
		initialUrl: url,
		wrapper: ({ children }) => <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>,
	});

	const app = {
		...services,
		...runtime.repositories,
		getPathname: view.getPathname,

		/** Returns the stored entries, oldest first. */
		async readEntries(kind) {
			const { entries } = await app.entryRepository.readEntries(kind && { kinds: [kind] });
			return sortOldestFirst(entries);
		},

		close() {
			runningApp = null;
			view.unmount();
			runtime.stop();
		},

		/** Starts a new process on the same storage and platform state, and returns it. */
		relaunch() {
			runningApp?.close();
			return launchApp(services, '/');
		},
	};
	runningApp = app;
	await flushWork();
	return app;
}

/**
 * Renders the real routes on fakes. `seed` is passed to createSeededStore, and `prepareServices` can
 * alter the fakes before launch. Returns the services and repositories with a few helpers.
 */
export async function renderApp({
	now = FRIDAY_MORNING,
	url = '/',
	prepareServices,
	...seed
} = {}) {
	jest.useFakeTimers({ now: new Date(now) });
	const keyValueStore = await createSeededStore(seed);
	const services = {
		...createServiceFakes(keyValueStore),
		keyValueStore,
		notifier: createNotifierFake(keyValueStore),
		fileTransfer: createFileTransferFake(),
		DateTimePicker: DateTimePickerFake,
	};
	await prepareServices?.(services);
	return launchApp(services, url);
}
