import { InMemoryApi } from '../../dev/api/InMemoryApi';
import { API_URL } from '../../dev/api/InMemoryRouter';
import { createFakeStorage } from '../../dev/fakes/storage';
import { getCurrentMember, openShift } from './generated';
import { configureHttpClient } from './httpClient';
import { TokenManager } from './tokens';

let api, storage, onSessionExpired;

function startClient() {
  const tokens = new TokenManager(storage, onSessionExpired);
  configureHttpClient(
    { apiUrl: API_URL, httpAdapter: api.httpAdapter, storage },
    tokens,
    () => 'member',
  );
}

function sendWrite(openingFloat = '500') {
  return openShift({ body: { branchId: 'branch', openingFloat } }).catch(error => error);
}

function countDistinctKeys() {
  return new Set(api.listRequests('POST /shifts').map(({ headers }) => headers['Idempotency-Key']))
    .size;
}

beforeEach(async () => {
  api = new InMemoryApi();
  api.handle('POST /shifts', () => ({}));
  storage = createFakeStorage(new Map([['refreshToken', 'refresh-0']]));
  onSessionExpired = jest.fn();
  startClient();
  await getCurrentMember();
  api.requests.length = 0;
});

test('concurrent calls share one refresh after a 401', async () => {
  api.expireAccessToken();

  await Promise.all([getCurrentMember(), getCurrentMember(), getCurrentMember()]);

  expect(api.listRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a refresh that times out does not end the session', async () => {
  api.expireAccessToken();
  api.loseNextResponse('POST /auth/refresh');

  await expect(getCurrentMember()).rejects.toThrow('Timeout');

  expect(onSessionExpired).not.toHaveBeenCalled();
});

test('a retry after a timeout and a restart reuses the idempotency key', async () => {
  api.loseNextResponse('POST /shifts');
  await sendWrite();

  startClient();
  await sendWrite();

  expect(api.listRequests('POST /shifts')).toHaveLength(2);
  expect(countDistinctKeys()).toBe(1);
});

test('an identical write after a success gets a new idempotency key', async () => {
  await sendWrite();
  await sendWrite();

  expect(countDistinctKeys()).toBe(2);
});

test('a changed write after a timeout gets a new idempotency key', async () => {
  api.loseNextResponse('POST /shifts');
  await sendWrite('500');

  await sendWrite('600');

  expect(countDistinctKeys()).toBe(2);
});
