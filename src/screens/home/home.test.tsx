import { InMemoryApi } from '../../../dev/api/InMemoryApi';
import { BRANCH_ID, buildBranch, buildPage } from '../../../dev/api/records';
import { renderApp, tapButton } from '../../../dev/testing/renderApp';

describe.each([
  ['Slips', 'GET /slips'],
  ['Shifts', 'GET /shifts'],
  ['Transfers', 'GET /transfers'],
  ['Expenses', 'GET /expenses'],
])('the %s tile', (label, route) => {
  let api;

  beforeEach(async () => {
    api = new InMemoryApi({ role: 'owner' });
    api.member.branches.push(buildBranch({ id: 'branch-2', name: 'Anarkali' }));
    api.member.branchIds.push('branch-2');
    api.handle(route, () => buildPage([]));
    await renderApp(api);
  });

  test('lists the current branch', async () => {
    await tapButton(label);

    expect(api.listRequests(route).at(-1).query.branchId).toBe(BRANCH_ID);
  });

  test('lists all branches while Home shows all branches', async () => {
    await tapButton(api.member.branches[0].name);
    await tapButton('All branches');

    await tapButton(label);

    expect(api.listRequests(route).at(-1).query.branchId).toBeUndefined();
  });
});
