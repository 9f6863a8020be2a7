import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { renderApp, tapButton } from '../../dev/testing/renderApp';

async function openDeniedScanner() {
  const { devices } = await renderApp();
  devices.camera.isPermitted = false;
  await tapButton('Scan');
}

test('the open scanner takes a handheld code', async () => {
  await openDeniedScanner();
  const input = within(screen.UNSAFE_getByType(Modal)).getByLabelText('Handheld scanner');

  fireEvent(input, 'submitEditing', { nativeEvent: { text: 'unknown' } });

  expect(await screen.findByText('Not in catalogue')).toBeOnTheScreen();
});

test('the camera works once it is allowed in the phone settings', async () => {
  await openDeniedScanner();

  await tapButton('Open phone settings');
  await tapButton('Scan');

  expect(await screen.findByLabelText('Turn the torch on')).toBeOnTheScreen();
});
