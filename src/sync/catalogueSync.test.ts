import { InMemoryApi } from '../../dev/api/InMemoryApi';
import { API_URL } from '../../dev/api/InMemoryRouter';
import { buildItem } from '../../dev/api/records';
import { createFakeStorage } from '../../dev/fakes/storage';
import { createCatalogue } from '../domain/catalogue';
import { loadStoredCatalogue, syncCatalogue } from './catalogueSync';
import { getRuntime } from './runtime';

const items = Array.from({ length: 1200 }, () => buildItem());
let api, location, catalogue;

function answerWith(changes) {
  api.handle('GET /catalogue/changes', () => ({ hasMore: false, isReset: false, ...changes }));
}

beforeEach(async () => {
  api = new InMemoryApi({ items });
  const storage = createFakeStorage(new Map([['refreshToken', 'refresh-0']]));
  getRuntime({ apiUrl: API_URL, httpAdapter: api.httpAdapter, storage, secureStorage: storage });
  location = { storage, memberId: 'member', branchId: 'branch' };
  answerWith({ items, revision: 10 });
  catalogue = await syncCatalogue(location, createCatalogue());
});

test('the stored catalogue loads back whole', async () => {
  expect(await loadStoredCatalogue(location)).toMatchObject({ revision: 10, items });
});

test('a later sync asks only for what changed', async () => {
  await syncCatalogue(location, catalogue);

  expect(api.requests.at(-1).query.sinceRevision).toBe('10');
});

test('one changed item rewrites the header and one page', async () => {
  const setMany = jest.spyOn(location.storage, 'setMany');
  answerWith({ items: [{ ...items[700], qty: '9.00' }], revision: 11 });

  await syncCatalogue(location, catalogue);

  expect(Object.keys(setMany.mock.calls[0][0])).toHaveLength(2);
});

test('a reset discards the items that the server no longer has', async () => {
  answerWith({ items: [items[0]], revision: 3, isReset: true });

  await syncCatalogue(location, catalogue);

  expect((await loadStoredCatalogue(location)).items).toEqual([items[0]]);
});
