import type { TFunction } from 'i18next';

import type { Page } from '../../../hooks/paging';
import type { en } from '../../../locales/en';
import type { CsvCell } from '../../../utils/csv';
import type { Formatters } from '../../../utils/formatters';

export type ReportName = keyof typeof en.reports.names;

type ColumnName = keyof typeof en.reports.columns;

export interface CellContext extends Formatters {
  t: TFunction;
  getBranchName: (branchId: string) => string;
}

export type Columns<Row> = Partial<Record<ColumnName, (row: Row, context: CellContext) => CsvCell>>;

export interface ReportExport {
  name: ReportName;
  columnNames: ColumnName[];
  fetchPage: (cursor: string | undefined, context: CellContext) => Promise<Page<CsvCell[]>>;
}

/** The whole file is held in the phone's memory. */
export const MAX_ROW_COUNT = 100_000;

export class TooManyRowsError extends Error {}

export function defineExport<Row>(
  name: ReportName,
  sendRequest: (cursor?: string) => Promise<{ data: Page<Row> }>,
  columns: Columns<NoInfer<Row>>,
): ReportExport {
  return {
    name,
    columnNames: Object.keys(columns) as ColumnName[],
    async fetchPage(cursor, context) {
      const { items, nextCursor } = (await sendRequest(cursor)).data;
      const buildCells = (row: Row): CsvCell[] =>
        Object.values(columns).map(getCell => getCell(row, context));
      return { items: items.map(buildCells), nextCursor };
    },
  };
}

interface FetchOptions {
  signal: AbortSignal;
  onProgress: (rowCount: number) => void;
}

/** Fetches every page of `report` under a row of headings, or returns null if `signal` aborts. */
export async function fetchTable(
  report: ReportExport,
  context: CellContext,
  { signal, onProgress }: FetchOptions,
): Promise<CsvCell[][] | null> {
  const aborted = new Promise<null>(resolve =>
    signal.addEventListener('abort', () => resolve(null)),
  );
  const rows: CsvCell[][] = [];
  let cursor: string | undefined;
  do {
    if (rows.length >= MAX_ROW_COUNT) {
      throw new TooManyRowsError(`report=${report.name} exceeds MAX_ROW_COUNT=${MAX_ROW_COUNT}`);
    }
    onProgress(rows.length);
    const page = await Promise.race([aborted, report.fetchPage(cursor, context)]);
    if (!page) return null;
    rows.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return [report.columnNames.map(name => context.t(`reports.columns.${name}`)), ...rows];
}
