import { createFakeStorage } from '../../dev/fakes/storage';
import { getSlipQueryKey, listTaxRatesQueryKey } from '../services/queries';
import { createQueryClient, getCachePrefix, MAX_RECORD_COUNT } from './queryCache';

const DAY_MS = 24 * 60 * 60 * 1000;
let values;

function storeQuery(queryKey, ageMs) {
  const key = `${getCachePrefix('member')}:query-${values.size}`;
  values.set(key, JSON.stringify({ queryKey, state: { dataUpdatedAt: Date.now() - ageMs } }));
  return key;
}

async function listKeysAfterStart() {
  createQueryClient(createFakeStorage(values), 'member');
  await new Promise(resolve => setTimeout(resolve));
  return [...values.keys()];
}

beforeEach(() => {
  values = new Map();
});

test('a query older than 30 days is removed', async () => {
  storeQuery(listTaxRatesQueryKey(), 31 * DAY_MS);

  expect(await listKeysAfterStart()).toEqual([]);
});

test('newer slips evict an older slip, but not an older list', async () => {
  storeQuery(getSlipQueryKey({ path: { id: 'oldest' } }), DAY_MS);
  const listKey = storeQuery(listTaxRatesQueryKey(), 2 * DAY_MS);
  const slipKeys = Array.from({ length: MAX_RECORD_COUNT }, (_, id) =>
    storeQuery(getSlipQueryKey({ path: { id } }), 0),
  );

  expect(await listKeysAfterStart()).toEqual([listKey, ...slipKeys]);
});
