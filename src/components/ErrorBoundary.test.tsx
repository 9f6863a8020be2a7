import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../dev/api/InMemoryApi';
import { buildItem, buildRoll } from '../../dev/api/records';
import { renderApp, scanCode, tapButton, typeDigits } from '../../dev/testing/renderApp';

const renderError = new Error('Render failure');

async function openCrashingCamera(devices) {
  jest.spyOn(console, 'error').mockImplementation();
  devices.camera.View = () => {
    throw renderError;
  };
  await tapButton('Scan');
}

afterEach(() => console.error.mockRestore());

test('a render error is reported and explained', async () => {
  const { devices } = await renderApp();

  await openCrashingCamera(devices);

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(devices.crashes).toEqual([renderError]);
});

test('reopening after a render error keeps the draft', async () => {
  const roll = buildRoll();
  const { devices } = await renderApp(new InMemoryApi({ items: [buildItem({ rolls: [roll] })] }));
  await scanCode(roll.barcode);
  await typeDigits('3');
  await tapButton(/^Add cut/);
  await openCrashingCamera(devices);

  await tapButton('Reopen Thaan');
  await tapButton('Continue slip');

  expect(await screen.findByText(/3 m ×/)).toBeOnTheScreen();
});
