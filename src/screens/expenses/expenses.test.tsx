import { act, screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/api/InMemoryApi';
import { buildPage } from '../../../dev/api/records';
import {
  fillField,
  findControl,
  flushEffects,
  renderApp,
  tapButton,
} from '../../../dev/testing/renderApp';

const EXPENSE = {
  id: 'expense-1',
  category: 'transport',
  amount: '300.00',
  date: '2025-03-19',
  note: 'Rickshaw',
  paidFromDrawer: true,
  isShiftClosed: true,
  createdByName: 'Sana',
};

let api, app;

beforeEach(async () => {
  api = new InMemoryApi({ role: 'manager' });
  api.handle('GET /expenses', () => buildPage([{ ...EXPENSE, branchId: api.member.branchIds[0] }]));
  api.handle('GET /expenses/summary', () => ({ categories: [EXPENSE] }));
  app = await renderApp(api);
  await tapButton('Expenses');
});

test('a new expense starts in the listed category', async () => {
  await tapButton('Transport');

  await tapButton('Add expense');

  expect(await findControl('radio', 'Transport')).toBeChecked();
});

describe('the expense form, opened offline', () => {
  const warning = 'Saving needs a connection';

  beforeEach(async () => {
    api.isReachable = false;
    act(() => app.devices.network.emit(false));
    await tapButton('Add expense');
  });

  test('warns before anything is typed', () => {
    expect(screen.getByText(warning)).toBeOnTheScreen();
  });

  test('drops the warning when the connection returns', async () => {
    api.isReachable = true;
    act(() => app.devices.network.emit(true));
    await flushEffects();

    expect(screen.queryByText(warning)).toBeNull();
  });
});

test('an expense that is refused for the lack of a shift offers to open one', async () => {
  api.refuse('POST /expenses', 409, 'no_open_shift');
  await tapButton('Add expense');
  await fillField('Amount', '120');

  await tapButton('Save expense');

  expect(await screen.findByLabelText('Opening float')).toBeOnTheScreen();
});

test('an expense that a closed shift paid has no drawer switch', async () => {
  await tapButton('Rickshaw');

  expect(screen.getByText('The shift that paid this is closed')).toBeOnTheScreen();
  expect(screen.queryByText('Paid from the drawer')).toBeNull();
});
