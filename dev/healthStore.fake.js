import { INTAKE_KINDS } from '@/constants/entryKinds';

import { createFakeState } from './fakeState';

/**
 * A `HealthStore` that can deny access, fail or be absent. Each of `state.get().samples` is
 * `{ id, kind, value, at, source }`; `source` is 'app' or 'other_app'.
 */
export function createHealthStoreFake(keyValueStore, name = 'Apple Health') {
	const state = createFakeState({
		name: 'healthStore',
		initialValue: {
			samples: [],
			lastSampleNumber: 0,
			isAvailable: true,
			isAccessDenied: false,
			isFailing: false,
		},
		keyValueStore,
	});

	async function checkConnection() {
		await state.loaded;
		if (!state.get().isAvailable || state.get().isFailing) {
			throw new Error('The fake health store is unreachable');
		}
	}

	async function checkAccess(kind) {
		await checkConnection();
		if (state.get().isAccessDenied) {
			throw new Error(`Access to kind "${kind}" is denied`);
		}
	}

	async function addSample(fields, replacedSample) {
		const sampleNumber = state.get().lastSampleNumber + 1;
		const sample = { id: `sample-${sampleNumber}`, ...fields };
		const otherSamples = state.get().samples.filter((other) => other !== replacedSample);
		await state.update({ samples: [...otherSamples, sample], lastSampleNumber: sampleNumber });
		return sample.id;
	}

	const removeSamples = (isMatch) =>
		state.update({ samples: state.get().samples.filter((sample) => !isMatch(sample)) });

	return {
		name,
		state,

		async isAvailable() {
			await state.loaded;
			return state.get().isAvailable;
		},

		async requestAccess() {
			await checkConnection();
			return !state.get().isAccessDenied;
		},

		async getAccess() {
			await checkConnection();
			const kinds = state.get().isAccessDenied ? [] : INTAKE_KINDS;
			return { readableKinds: kinds, writableKinds: kinds };
		},

		async write(kind, value, { at, entryId, version }) {
			await checkAccess(kind);
			const storedSample = state.get().samples.find((sample) => sample.entryId === entryId);
			if (storedSample && storedSample.version >= version) {
				return storedSample.id;
			}
			return addSample({ kind, value, at, source: 'app', entryId, version }, storedSample);
		},

		async delete(kind, entryId) {
			await checkAccess(kind);
			await removeSamples((sample) => sample.kind === kind && sample.entryId === entryId);
		},

		async deleteAll(kind) {
			await checkAccess(kind);
			await removeSamples((sample) => sample.kind === kind && sample.source === 'app');
		},

		async read(kind, since) {
			await checkAccess(kind);
			const { samples } = state.get();
			return samples
				.filter((sample) => sample.kind === kind && sample.source === 'other_app')
				.filter((sample) => new Date(sample.at) >= since)
				.map(({ id, value, at }) => ({ id, value, at }));
		},

		/** Adds a sample as another app would, and returns its id. */
		async addExternalSample({ kind, value, at = new Date().toISOString() }) {
			await state.loaded;
			return addSample({ kind, value, at, source: 'other_app' });
		},

		/** Removes a sample as the user would in the platform's health app. */
		async removeSample(sampleId) {
			await state.loaded;
			await removeSamples(({ id }) => id === sampleId);
		},

		/** Sets any of `isAvailable`, `isAccessDenied` and `isFailing`. */
		async setConditions(conditions) {
			await state.loaded;
			await state.update(conditions);
		},
	};
}
