import { act, screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/api/InMemoryApi';
import { BRANCH_ID, buildBranch, buildItem, buildRoll } from '../../../dev/api/records';
import { buildTransfer } from '../../../dev/api/transferRoutes';
import { renderApp, restartApp, scanCode, tapButton } from '../../../dev/testing/renderApp';

const OTHER_BRANCH = buildBranch({ id: 'branch-2', name: 'Anarkali' });
const roll = buildRoll();
const silk = buildItem({ rolls: [roll] });
const kurta = buildItem({ productName: 'Kurta', color: 'Ivory', unit: 'piece', qty: '2.00' });

function createApi(items = [silk, kurta]) {
  const api = new InMemoryApi({ role: 'manager', items });
  api.member.branches.push(OTHER_BRANCH);
  return api;
}

test('scanning an archived product says that it is no longer on sale', async () => {
  await renderApp(createApi([{ ...kurta, archived: true }]));
  await tapButton('Transfers');
  await tapButton('New transfer');

  await scanCode(kurta.barcode);

  expect(await screen.findByText('Kurta · Ivory is no longer on sale.')).toBeOnTheScreen();
});

describe('in a new transfer', () => {
  let app;

  async function openBuilder() {
    await tapButton('Transfers');
    await tapButton('New transfer');
  }

  beforeEach(async () => {
    app = await renderApp(createApi());
    await openBuilder();
  });

  test('scanning a tag adds pieces up to the stock', async () => {
    for (let index = 0; index < 3; index++) await scanCode(kurta.barcode);

    expect(screen.getByText("There isn't enough Kurta · Ivory in stock.")).toBeOnTheScreen();
    expect(screen.getAllByText('2 pieces')).toHaveLength(2);
  });

  test('a scanned roll survives a restart', async () => {
    await scanCode(roll.barcode);

    await restartApp(app);
    await openBuilder();

    expect(screen.getByText(/^Roll R-0001/)).toBeOnTheScreen();
  });

  test('stock sold before sending is named and its line is marked', async () => {
    await scanCode(kurta.barcode);
    await tapButton('Send');
    app.api.stock.updateItem(kurta.variantId, { qty: '0.00' });

    await tapButton('Mark as sent');

    expect(screen.getByText("There isn't enough Kurta in stock.")).toBeOnTheScreen();
    expect(screen.getByText('Stock changed', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('while receiving', () => {
  let api;
  let transfer;

  beforeEach(async () => {
    api = createApi();
    const lines = [
      { variantId: silk.variantId, rollId: roll.id },
      { variantId: kurta.variantId, qty: '3' },
    ];
    transfer = buildTransfer(
      api,
      { fromBranch: OTHER_BRANCH.id, toBranch: BRANCH_ID, lines },
      { status: 'sent' },
    );
    api.transfers.push(transfer);
    await renderApp(api);
    await tapButton('Transfers');
    await tapButton('From Anarkali');
    await tapButton('Receive');
  });

  test('a code that is not on the transfer is refused', async () => {
    await scanCode('R-0999');

    expect(screen.getByText('Not on this transfer')).toBeOnTheScreen();
  });

  test('a cancellation by the sender returns to the transfer', async () => {
    transfer.status = 'cancelled';

    act(() => api.sockets.publishChange('transfers'));

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  test('a line that was not scanned is received as missing', async () => {
    await scanCode(kurta.barcode);

    await tapButton('Finish');
    await tapButton('Receive short');

    expect(transfer.lines.map(line => line.receivedQty)).toEqual(['0', '1']);
  });
});
