import { delMany, getMany, keys, set } from 'idb-keyval';

import { createNotifierFake } from '@/test/notifier.fake';

import BrowserDateTimePicker from './BrowserDateTimePicker';
import { browserFileTransfer } from './browserFileTransfer';

const PHONE_FRAME_CSS = `
	body { background: #d9dde0; }
	#root { max-width: 430px; margin: 0 auto; position: relative; }
`;

// AsyncStorage uses localStorage in a browser, and the 5-year sample exceeds its quota.
const indexedDbStore = {
	getAllKeys: () => keys(),
	setItem: (key, text) => set(key, text),
	multiRemove: (removedKeys) => delMany(removedKeys),
	async multiGet(requestedKeys) {
		const texts = await getMany(requestedKeys);
		return requestedKeys.map((key, index) => [key, texts[index] ?? null]);
	},
};

/** Limits the page to a phone's width, and returns the browser's stand-ins for the device services. */
export function createBrowserServices() {
	document.head.insertAdjacentHTML('beforeend', `<style>${PHONE_FRAME_CSS}</style>`);
	return {
		keyValueStore: indexedDbStore,
		notifier: createNotifierFake(indexedDbStore),
		fileTransfer: browserFileTransfer,
		DateTimePicker: BrowserDateTimePicker,
	};
}
