import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { ThemeProvider } from '@/context/ThemeProvider';
import { createHealthStoreFake } from '@/dev/healthStore.fake';
import { createKeyValueStoreFake } from '@/test/keyValueStore.fake';

import HealthPanel from '../HealthPanel';

let healthStore;
let onChange;

const pressButton = (name) =>
	act(async () => fireEvent.press(screen.getByRole('button', { name })));

beforeEach(async () => {
	healthStore = createHealthStoreFake(createKeyValueStoreFake());
	onChange = jest.fn();
	await healthStore.state.loaded;
	render(
		<ThemeProvider themeName="morning_water">
			<HealthPanel healthStore={healthStore} onChange={onChange} />
		</ThemeProvider>,
	);
});

test('adds another app’s sample and reports the change', async () => {
	await pressButton('Add 30 g protein');
	expect(screen.getByText('30 g protein')).toBeTruthy();
	expect(onChange).toHaveBeenCalledTimes(1);
});

test('removes a sample', async () => {
	await pressButton('Add 30 g protein');
	await pressButton('Remove sample: 30 g protein');
	expect(screen.getByText('No health samples')).toBeTruthy();
});

test('denies access', async () => {
	await act(async () =>
		fireEvent(screen.getByLabelText('Deny health access'), 'valueChange', true),
	);
	expect(await healthStore.requestAccess()).toBe(false);
});
