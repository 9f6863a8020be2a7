import { InMemoryApi } from '../../dev/api/InMemoryApi';
import { API_URL, Refusal } from '../../dev/api/InMemoryRouter';
import { createFakeStorage } from '../../dev/fakes/storage';
import { getCurrentMember, logIn, openShift } from './generated';
import { configureHttpClient } from './httpClient';
import { TokenManager } from './tokens';

let api, storage, tokens, memberId, onSessionExpired;

function startClient() {
  tokens = new TokenManager(storage, onSessionExpired);
  configureHttpClient(
    { apiUrl: API_URL, httpAdapter: api.httpAdapter, storage },
    tokens,
    () => memberId,
  );
}

function sendWrite(openingFloat = '500') {
  return openShift({ body: { branchId: 'branch', openingFloat } }).catch(error => error);
}

/** Refuses the token of the next request to `route`, once another member has signed in. */
function refuseAfterMemberChange(route) {
  api.handle(route, async () => {
    await tokens.revokeTokens();
    await tokens.saveTokens((await logIn({ body: {} })).data);
    memberId = 'other-member';
    throw new Refusal(401, 'not_authenticated');
  });
}

function countDistinctKeys() {
  return new Set(api.listRequests('POST /shifts').map(({ headers }) => headers['Idempotency-Key']))
    .size;
}

beforeEach(async () => {
  api = new InMemoryApi();
  api.handle('POST /shifts', () => ({}));
  storage = createFakeStorage(new Map([['refreshToken', 'refresh-0']]));
  memberId = 'member';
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

test("a refused refresh does not end the next member's session", async () => {
  api.expireAccessToken();
  refuseAfterMemberChange('POST /auth/refresh');

  await expect(getCurrentMember()).rejects.toThrow('Refused');

  expect(onSessionExpired).not.toHaveBeenCalled();
});

test("a write is not repeated with the next member's token", async () => {
  refuseAfterMemberChange('POST /shifts');

  await sendWrite();

  expect(api.listRequests('POST /shifts')).toHaveLength(1);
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
