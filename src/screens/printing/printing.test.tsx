import { act, screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/api/InMemoryApi';
import { buildItem, buildRoll } from '../../../dev/api/records';
import { FakeDevices } from '../../../dev/fakes/FakeDevices';
import { readPrintouts } from '../../../dev/testing/printouts';
import {
  fillField,
  renderApp,
  restartApp,
  scanCode,
  tapButton,
  tapChoice,
} from '../../../dev/testing/renderApp';
import { updatePrinterSettings } from '../../services/printing/settings';

function listPrintouts({ printerTransport }) {
  return readPrintouts(Buffer.concat(printerTransport.jobs.map(job => job.bytes)));
}

async function openPrinterSettings() {
  await tapButton('Settings');
  await tapButton('Printer');
}

async function renderPairedApp(api = new InMemoryApi()) {
  const devices = new FakeDevices();
  const [printer] = devices.printerTransport.bluetoothListing.printers;
  await updatePrinterSettings(devices.secureStorage, { printer });
  return renderApp(api, devices);
}

test('a network printer and its paper width survive a restart', async () => {
  const app = await renderApp();
  await openPrinterSettings();
  await tapButton('Choose a printer');
  await tapChoice('80 mm');
  await tapChoice('Wi-Fi or cable');
  await fillField('IP address', '192.0.2.50');
  await tapButton('Use this printer');

  await restartApp(app);
  await openPrinterSettings();
  await tapButton('Test print');

  await screen.findByText('Test page sent to the printer');
  expect(app.devices.printerTransport.jobs[0].printer).toEqual({
    kind: 'network',
    host: '192.0.2.50',
    port: 9100,
  });
  expect((await listPrintouts(app.devices))[0].text).toContain('-'.repeat(48));
});

test('the printer sheet says when Bluetooth is off', async () => {
  const { devices } = await renderApp();
  devices.printerTransport.bluetoothListing = { status: 'off' };
  await openPrinterSettings();

  await tapButton('Choose a printer');

  expect(await screen.findByText('Bluetooth is off')).toBeOnTheScreen();
});

test("the printer sheet offers the phone's settings when Bluetooth is denied", async () => {
  const { devices } = await renderApp();
  devices.printerTransport.bluetoothListing = { status: 'denied' };
  const openSettings = jest.spyOn(devices.camera, 'openSettings');
  await openPrinterSettings();
  await tapButton('Choose a printer');

  await tapButton('Open phone settings');

  expect(openSettings).toHaveBeenCalled();
});

test('a job that fails after its screen has closed can be retried from a toast', async () => {
  const { devices } = await renderPairedApp();
  let rejectJob;
  jest
    .spyOn(devices.printerTransport, 'send')
    .mockReturnValueOnce(new Promise((_resolve, reject) => (rejectJob = reject)));
  await openPrinterSettings();
  await tapButton('Test print');
  await tapButton('Back');

  await act(async () => rejectJob(new Error('Connection refused')));
  await tapButton('Retry');

  await screen.findByText('Test page sent to the printer');
  expect(devices.printerTransport.jobs).toHaveLength(1);
});

describe('labels', () => {
  const rolls = Array.from({ length: 12 }, (_, index) =>
    buildRoll({ rollNo: `R-${index}`, barcode: `ROLL${index}` }),
  );
  let devices;

  beforeEach(async () => {
    const api = new InMemoryApi({ role: 'salesperson', items: [buildItem({ rolls })] });
    ({ devices } = await renderPairedApp(api));
    await tapButton('Labels');
  });

  test('a scanned roll prints as many copies as are asked for', async () => {
    await scanCode('ROLL3');
    await tapButton('Raw silk · Maroon');
    await fillField('Copies', '2');
    await tapButton('Apply');

    await tapButton('Print 2 labels');

    await screen.findByText('2 labels printed');
    expect((await listPrintouts(devices)).flatMap(({ codes }) => codes)).toEqual([
      'ROLL3',
      'ROLL3',
    ]);
  });

  test('Retry prints only the labels that were not sent', async () => {
    const { send } = devices.printerTransport;
    jest
      .spyOn(devices.printerTransport, 'send')
      .mockImplementationOnce(send)
      .mockRejectedValueOnce(new Error('Connection lost'));
    await tapButton('Add an item');
    await tapButton('Raw silk · Maroon');
    await tapButton('All rolls');
    await tapButton('Print 12 labels');
    await screen.findByText('10 of 12 printed');

    await tapButton('Retry');

    await screen.findByText('12 labels printed');
    expect((await listPrintouts(devices)).flatMap(({ codes }) => codes)).toEqual(
      rolls.map(roll => roll.barcode),
    );
  });
});
