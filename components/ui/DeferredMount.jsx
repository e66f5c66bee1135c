import { useDeferredValue } from 'react';

/** Mounts `children` in an interruptible second render, so that the screen around them appears first. */
export default function DeferredMount({ children }) {
	return useDeferredValue(true, false) ? children : null;
}
