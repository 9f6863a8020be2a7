import { MAX_PAGE_SIZE } from '../../../hooks/paging';
import { i18n } from '../../../locales/i18n';
import { defineExport, fetchTable, MAX_ROW_COUNT, TooManyRowsError } from './reportExport';

/** Fetches a report whose rows are the numbers from 0 to `rowCount` - 1. */
function fetchNumbers(rowCount, options = {}) {
  async function sendRequest(cursor = '0') {
    const start = Number(cursor);
    const end = Math.min(start + MAX_PAGE_SIZE, rowCount);
    const items = Array.from({ length: end - start }, (_, index) => start + index);
    return { data: { items, nextCursor: end < rowCount ? String(end) : null } };
  }
  return fetchTable(
    defineExport('register', sendRequest, { amount: row => row }),
    { t: i18n.t },
    { signal: new AbortController().signal, onProgress: jest.fn(), ...options },
  );
}

test('a table has its headings and the rows of every page', async () => {
  const table = await fetchNumbers(MAX_PAGE_SIZE + 1);

  expect(table).toHaveLength(MAX_PAGE_SIZE + 2);
  expect([table[0], table.at(-1)]).toEqual([['Amount'], [MAX_PAGE_SIZE]]);
});

test('a cancelled export returns no partial table', async () => {
  const controller = new AbortController();
  const onProgress = rowCount => rowCount > 0 && controller.abort();

  expect(
    await fetchNumbers(3 * MAX_PAGE_SIZE, { signal: controller.signal, onProgress }),
  ).toBeNull();
});

test('cancelling does not wait for the pending request', async () => {
  const controller = new AbortController();
  const report = defineExport('register', () => new Promise(jest.fn()), {});
  const table = fetchTable(report, {}, { signal: controller.signal, onProgress: jest.fn() });

  controller.abort();

  expect(await table).toBeNull();
});

test('a report over the row limit is refused instead of truncated', async () => {
  await expect(fetchNumbers(MAX_ROW_COUNT + 1)).rejects.toThrow(TooManyRowsError);
});
