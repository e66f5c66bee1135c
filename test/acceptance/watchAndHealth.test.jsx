import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp, runAction, typeText } from '../renderApp';

test('Acceptance check 8: water logged on the watch out of range appears in History once', async () => {
	const app = await renderApp({ url: '/history' });
	await runAction(() => app.watchBridge.setInRange(false));

	await runAction(() => app.watchBridge.logIntake('water'));
	expect(screen.queryByText('Water · from watch')).toBeNull();
	await runAction(() => app.watchBridge.setInRange(true));

	expect(screen.getAllByText('Water · from watch')).toHaveLength(1);
	expect(app.watchBridge.state.get().queue).toEqual([]);
});

test('Acceptance check 9: a logged weight is written to the health store and removed with its entry', async () => {
	const app = await renderApp({ url: '/settings' });
	await pressButton(/Health link/);

	await openTab('Today');
	await pressButton(/^Log weight/);
	await typeText('Amount in kg', '70');
	await pressButton('Save');
	expect(app.healthStore.state.get().samples).toMatchObject([{ kind: 'weight', value: 70 }]);

	await openTab('History');
	await pressButton(/^70 kg/);
	await pressButton('Delete entry');
	expect(app.healthStore.state.get().samples).toEqual([]);
});
