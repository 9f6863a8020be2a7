import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { appendAuditEvent } from '../../../dev/api/auditRoutes';
import { InMemoryApi } from '../../../dev/api/InMemoryApi';
import {
  findControl,
  flushEffects,
  renderApp,
  restartApp,
  tapButton,
  tapChoice,
} from '../../../dev/testing/renderApp';
import { countDaysBetween } from '../../utils/dates';

const SETTLED_SENTENCE = /settled slip 7 for Rs\s3,500$/;

let api, app, settledEvent;

beforeEach(async () => {
  api = new InMemoryApi();
  appendAuditEvent(api, 'shift.opened', { openingFloat: '500.00' });
  settledEvent = appendAuditEvent(api, 'slip.settled', { number: 7, total: '3500.00' });
  appendAuditEvent(api, 'branch.created', { name: 'Anarkali' });
  app = await renderApp(api);
  await tapButton('Audit log');
  await screen.findByText('Verified');
});

test('checking again marks the event whose payload was changed', async () => {
  settledEvent.payload = ['not', 'an', 'object'];

  await tapButton('Check again');

  expect(await screen.findByText('Tampered')).toBeOnTheScreen();
  expect(
    await findControl('button', /^First bad entry, .* settled slip \(unreadable\)/),
  ).toBeOnTheScreen();
});

test('the sheet of the changed event warns about it', async () => {
  settledEvent.payload = { number: 7, total: '35.00' };
  await tapButton('Check again');

  await tapButton('First bad entry');

  expect(screen.getByText("Don't rely on what this entry says.")).toBeOnTheScreen();
});

test('an event opens its record', async () => {
  await tapButton(/opened a shift/);

  await tapButton('Open the record');

  expect(api.listRequests(`GET /shifts/${api.auditEvents[0].entityId}`)).toHaveLength(1);
});

test('a product event opens the product', async () => {
  const { entityId } = appendAuditEvent(api, 'product.created', { name: 'Raw silk' });
  await restartApp(app);
  await tapButton('Audit log');
  await tapButton(/Raw silk/);

  await tapButton('Open the record');

  expect(api.listRequests(`GET /products/${entityId}`)).toHaveLength(1);
});

test('resuming the app refetches the list without verifying again', async () => {
  const listRequestCount = api.listRequests('GET /audit/events').length;

  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
  await flushEffects();

  expect(api.listRequests('GET /audit/events').length).toBeGreaterThan(listRequestCount);
  expect(api.listRequests('GET /audit/verify')).toHaveLength(1);
});

test('offline, the stored list is shown without a stored verification', async () => {
  api.isReachable = false;

  await restartApp(app);
  await tapButton('Audit log');

  expect(await screen.findByText("Couldn't check the log")).toBeOnTheScreen();
  expect(screen.getByText(SETTLED_SENTENCE)).toBeOnTheScreen();
});

test('the person, kind and date filters combine in one request', async () => {
  await tapButton('Everyone');
  await tapButton(new RegExp(`^${api.member.displayName}, Owner`));
  await tapButton('All kinds');
  await tapButton('Sales and returns');
  await tapButton('Any date');
  await tapChoice('7 days');

  const { query } = api.listRequests('GET /audit/events').at(-1);
  expect(query).toMatchObject({ actor: api.member.id, entity: 'slip' });
  expect(countDaysBetween(query.startDate, query.endDate)).toBe(6);
});
