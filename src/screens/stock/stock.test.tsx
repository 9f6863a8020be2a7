import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/api/InMemoryApi';
import { BRANCH_ID, buildBranch, buildItem, buildPage, buildRoll } from '../../../dev/api/records';
import {
  fillField,
  renderApp,
  scanCode,
  tapButton,
  tapChoice,
  typeDigits,
} from '../../../dev/testing/renderApp';

test('the remnants filter lists only remnant rolls', async () => {
  const rolls = [buildRoll(), buildRoll({ rollNo: 'R-0002', isRemnant: true })];
  await renderApp(new InMemoryApi({ items: [buildItem({ rolls })] }));
  await tapButton('Stock');

  await tapChoice('Remnants');

  expect(screen.getByText('Roll R-0002')).toBeOnTheScreen();
  expect(screen.queryByText('Roll R-0001')).toBeNull();
});

async function openRoll(item) {
  const roll = {
    ...item.rolls[0],
    variantId: item.variantId,
    branchId: BRANCH_ID,
    item,
    status: 'active',
  };
  const api = new InMemoryApi({ items: [item] });
  api.handle('GET /rolls', () => buildPage([roll]));
  api.handle('GET /rolls/{id}', () => roll);
  api.handle('GET /rolls/{id}/movements', () => buildPage([]));
  api.handle('POST /stock-adjustments', () => ({}));
  await renderApp(api);
  await tapButton('Stock');
  await scanCode(roll.barcode);
  return api;
}

test('a remainder under 0.1 m is written off in one tap', async () => {
  const roll = buildRoll({ remainingMeters: '0.07' });
  const api = await openRoll(buildItem({ rolls: [roll] }));

  await tapButton('Write off the last 0.07 m');

  expect(api.listRequests('POST /stock-adjustments')).toMatchObject([
    { body: { branchId: BRANCH_ID, rollId: roll.id, reason: 'end_piece', qtyChange: '-0.07' } },
  ]);
});

test('a roll of an archived product is not offered for sale', async () => {
  await openRoll(buildItem({ archived: true, rolls: [buildRoll()] }));

  await screen.findByText('Archived');
  expect(screen.queryByText('Sell a cut')).toBeNull();
});

test('a roll that measures more than it started with reads as full length', async () => {
  const roll = buildRoll({ initialMeters: '40.00', remainingMeters: '40.50' });

  await openRoll(buildItem({ rolls: [roll] }));

  expect(await screen.findByText('full length')).toBeOnTheScreen();
});

test('an item that is out of stock shows the branch that has it', async () => {
  const item = buildItem();
  const api = new InMemoryApi({ role: 'salesperson', items: [item] });
  api.member.branches.push(buildBranch({ id: 'branch-2', name: 'Anarkali' }));
  const stock = { rolls: [], totalQty: '0.00', incomingQty: '0.00', outgoingQty: '0.00' };
  api.handle('GET /variants/{id}/stock', () => ({
    branches: [
      { ...stock, branchId: BRANCH_ID },
      { ...stock, branchId: 'branch-2', totalQty: '32.00' },
    ],
  }));
  await renderApp(api);

  await scanCode(item.barcode);

  expect(await screen.findByText('Anarkali')).toBeOnTheScreen();
  expect(screen.getByText('32 m')).toBeOnTheScreen();
});

async function openItem(api, movements = []) {
  api.handle('GET /stock-movements', () => buildPage(movements));
  await renderApp(api);
  await tapButton('Stock');
  await tapButton('Raw silk · Maroon');
}

function buildTransferMovement(kind, qtyChange) {
  return {
    id: kind,
    branchId: BRANCH_ID,
    kind,
    qtyChange,
    qtyAfter: '5',
    documentId: 'transfer-3',
    documentNumber: 3,
    at: new Date().toISOString(),
  };
}

test("a transfer's missing piece is not shown as returned to the sender", async () => {
  await openItem(new InMemoryApi({ items: [buildItem({ unit: 'piece' })] }), [
    buildTransferMovement('transfer_shortage', '-1'),
    buildTransferMovement('transfer_return', '1'),
  ]);

  expect(await screen.findByText('Did not arrive · Transfer 3')).toBeOnTheScreen();
  expect(screen.getAllByText(/Transfer 3/)).toHaveLength(1);
});

test("a cancelled transfer's pieces are shown as returned to the sender", async () => {
  await openItem(new InMemoryApi({ items: [buildItem({ unit: 'piece' })] }), [
    buildTransferMovement('transfer_return', '2'),
  ]);

  expect(await screen.findByText('Cancelled · Transfer 3')).toBeOnTheScreen();
});

test('added pieces are stored as opening stock', async () => {
  const api = new InMemoryApi({ items: [buildItem({ unit: 'piece' })] });
  api.handle('POST /stock-adjustments', () => ({}));
  await openItem(api);
  await tapButton('Add pieces');
  await typeDigits('12');

  await tapButton('Add to stock');

  expect(api.listRequests('POST /stock-adjustments')).toMatchObject([
    { body: { reason: 'opening', qtyChange: '12' } },
  ]);
});

test("the scanner fills in a new roll's barcode", async () => {
  await openItem(new InMemoryApi({ items: [buildItem()] }));
  await tapButton('Add a roll');
  await tapButton('Scan');
  await fillField('Or type the code', '007001');

  await tapButton('Use this code');

  expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('007001');
});

test('a branch price that failed to load cannot be saved', async () => {
  const api = new InMemoryApi({ items: [buildItem()] });
  api.member.branches.push(buildBranch({ id: 'branch-2', name: 'Anarkali' }));
  api.handle('GET /variants/{id}/stock', () => ({ branches: [] }));
  api.refuse('GET /products/{id}', 403, 'not_allowed');
  await openItem(api);

  await tapButton('Price');

  await screen.findByText('Not allowed');
  expect(screen.queryByText('Save')).toBeNull();
});
