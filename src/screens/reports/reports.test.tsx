import { fireEvent, screen } from '@testing-library/react-native';

import { InMemoryApi } from '../../../dev/api/InMemoryApi';
import { buildBranch, buildPage } from '../../../dev/api/records';
import { renderApp, restartApp, tapButton, tapChoice } from '../../../dev/testing/renderApp';
import { countDays } from './trend';

const SUMMARY = {
  grossSales: '900.00',
  discountTotal: '0.00',
  taxTotal: '0.00',
  revenue: '900.00',
  costOfGoods: '500.00',
  grossProfit: '400.00',
  expenseTotal: '150.00',
  netProfit: '250.00',
  writeOffCost: '0.00',
};

function handleReports(api) {
  api.handle('GET /reports/summary', () => SUMMARY);
  api.handle('GET /reports/top-items', () => buildPage([]));
  api.handle('GET /reports/daily-sales', ({ query }) =>
    buildPage(Array(countDays(query)).fill({ revenue: '100.00', pieces: '0' })),
  );
  api.handle('GET /reports/payment-methods', () =>
    buildPage([{ method: 'cash', amount: '900.00' }]),
  );
  return api;
}

test('one Retry reloads the whole overview', async () => {
  const { api } = await renderApp();
  api.refuse('GET /reports/summary', 429, 'too_many_attempts');
  api.refuse('GET /reports/daily-sales', 429, 'too_many_attempts');
  await tapButton('Reports');
  handleReports(api);

  await tapButton('Retry');

  expect(await screen.findByText('Gross margin')).toBeOnTheScreen();
});

test("clearing the selected point restores the period's totals in the legend", async () => {
  await renderApp(handleReports(new InMemoryApi()));
  await tapButton('Reports');
  await tapChoice('7 days');
  fireEvent(await screen.findByLabelText('Sales trend'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  await tapButton('Show the whole period');

  expect(screen.getByRole('button', { name: /^Slips, .*Rs\s700$/ })).toBeOnTheScreen();
});

test('a period with only fabric sales says that no pieces were sold', async () => {
  await renderApp(handleReports(new InMemoryApi()));
  await tapButton('Reports');

  await tapChoice('Pieces');

  expect(await screen.findByText('No pieces sold in this period')).toBeOnTheScreen();
});

test('a negative net profit is labelled as a net loss', async () => {
  const { api } = await renderApp(handleReports(new InMemoryApi()));
  api.handle('GET /reports/summary', () => ({
    ...SUMMARY,
    expenseTotal: '700.00',
    netProfit: '-300.00',
  }));
  await tapButton('Reports');

  await tapButton('Net margin');

  expect(await screen.findByText('Net loss')).toBeOnTheScreen();
  expect(screen.getByText('Rs 300')).toBeOnTheScreen();
});

test('a report that is no longer allowed hides its stored figures', async () => {
  const app = await renderApp(handleReports(new InMemoryApi()));
  await tapButton('Reports');
  await tapButton('Payment methods');
  await screen.findByText('Rs 900');
  app.api.refuse('GET /reports/payment-methods', 403, 'not_allowed');

  await restartApp(app);
  await tapButton('Reports');
  await tapButton('Payment methods');

  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
  expect(screen.queryByText('Rs 900')).toBeNull();
});

test('a report that is not allowed has no branch picker', async () => {
  const api = handleReports(new InMemoryApi());
  api.member.branches.push(buildBranch({ id: 'branch-2', name: 'Anarkali' }));
  api.member.branchIds.push('branch-2');
  api.handle('GET /reports/branches', () => buildPage([]));
  api.refuse('GET /reports/payment-methods', 403, 'not_allowed');
  await renderApp(api);
  await tapButton('Reports');
  await screen.findByRole('button', { name: 'All branches' });

  await tapButton('Payment methods');

  await screen.findByText('Not allowed');
  expect(screen.queryByRole('button', { name: 'All branches' })).toBeNull();
});
