/** The request and the columns of each report's CSV file. */
import { MAX_PAGE_SIZE, type Page } from '../../../hooks/paging';
import type { ReportQuery } from '../../../hooks/reports';
import {
  getExpenseSummary,
  getSummaryReport,
  listBranchSales,
  listDailySales,
  listExceptions,
  type ListExceptionsData,
  listMethodSales,
  listRegisterRows,
  listSlowRolls,
  type ListSlowRollsData,
  listStaffSales,
  listStockValues,
  listTaxTotals,
  listTopItems,
  type ListTopItemsData,
  listWriteOffs,
  type RankedSales,
  type Unit,
} from '../../../services/generated';
import { sumDecimals } from '../../../utils/decimal';
import { getDetailLabel } from '../exceptions';
import { computeRollCost } from '../rollCost';
import { type Columns, defineExport, type ReportExport } from './reportExport';

const SUMMARY_FIGURES = [
  'grossSales',
  'taxTotal',
  'revenue',
  'costOfGoods',
  'grossProfit',
  'expenseTotal',
  'netProfit',
  'grossMarginPercent',
  'netMarginPercent',
  'discountTotal',
  'writeOffCost',
] as const;

const TIME_COLUMNS: Columns<{ at: string }> = {
  date: (row, { getBusinessDate }) => getBusinessDate(row.at),
  time: (row, { formatTime }) => formatTime(row.at),
};

const BRANCH_COLUMN: Columns<{ branchId: string | null }> = {
  branch: (row, { getBranchName }) => row.branchId && getBranchName(row.branchId),
};

// A column for each unit, so that summing a column never adds meters to pieces.
const QTY_COLUMNS: Columns<{ qty: string; unit: Unit }> = {
  meters: row => (row.unit === 'meter' ? Number(row.qty) : null),
  pieces: row => (row.unit === 'piece' ? Number(row.qty) : null),
};

const RANKING_COLUMNS: Columns<RankedSales> = {
  slipCount: row => row.slipCount,
  revenue: row => Number(row.revenue),
  grossProfit: row => Number(row.grossProfit),
};

function buildSinglePage<Row>(items: Row[]): { data: Page<Row> } {
  return { data: { items, nextCursor: null } };
}

export function buildProfitExport(query: ReportQuery): ReportExport {
  return defineExport(
    'profit',
    async () => {
      const { data } = await getSummaryReport({ query });
      return buildSinglePage(SUMMARY_FIGURES.map(figure => ({ figure, value: data[figure] })));
    },
    {
      figure: (row, { t }) => t(`reports.figures.${row.figure}`),
      amount: row => row.value && Number(row.value),
    },
  );
}

export function buildDailySalesExport(query: ReportQuery): ReportExport {
  return defineExport('dailySales', () => listDailySales({ query }), {
    date: row => row.date,
    revenue: row => Number(row.revenue),
    slipCount: row => row.slipCount,
    meters: row => Number(row.meters),
    pieces: row => Number(row.pieces),
  });
}

export function buildRegisterExport(query: ReportQuery): ReportExport {
  return defineExport(
    'register',
    (cursor?: string) => listRegisterRows({ query: { ...query, cursor, limit: MAX_PAGE_SIZE } }),
    {
      ...TIME_COLUMNS,
      ...BRANCH_COLUMN,
      kind: (row, { t }) => t(`reports.lineKinds.${row.kind}`),
      slip: row => row.slipNumber,
      member: row => row.memberName,
      item: row => row.itemName,
      ...QTY_COLUMNS,
      discount: row => Number(row.discount),
      revenue: row => Number(row.netAmount),
      taxPercent: row => Number(row.taxPercent),
      tax: row => Number(row.tax),
      total: row => sumDecimals([row.netAmount, row.tax]).toNumber(),
      cost: row => Number(row.cost),
    },
  );
}

export function buildTopItemsExport(query: ListTopItemsData['query']): ReportExport {
  return defineExport(
    'topItems',
    () => listTopItems({ query: { ...query, limit: MAX_PAGE_SIZE } }),
    {
      item: row => row.name,
      ...QTY_COLUMNS,
      revenue: row => Number(row.revenue),
    },
  );
}

export function buildBranchesExport(query: ReportQuery): ReportExport {
  return defineExport('branches', () => listBranchSales({ query }), {
    branch: row => row.name,
    ...RANKING_COLUMNS,
  });
}

export function buildStaffExport(query: ReportQuery): ReportExport {
  return defineExport('staff', () => listStaffSales({ query }), {
    member: row => row.name,
    ...RANKING_COLUMNS,
  });
}

export function buildPaymentsExport(query: ReportQuery): ReportExport {
  return defineExport('payments', () => listMethodSales({ query }), {
    method: (row, { t }) => t(`common.methods.${row.method}`),
    amount: row => Number(row.amount),
  });
}

export function buildExpensesExport(query: ReportQuery): ReportExport {
  return defineExport(
    'expenses',
    async () => buildSinglePage((await getExpenseSummary({ query })).data.categories),
    {
      category: (row, { t }) => t(`expenses.categories.${row.category}`),
      amount: row => Number(row.amount),
    },
  );
}

export function buildTaxesExport(query: ReportQuery): ReportExport {
  return defineExport('taxes', () => listTaxTotals({ query }), {
    taxPercent: row => Number(row.percent),
    taxableValue: row => Number(row.taxableValue),
    tax: row => Number(row.tax),
  });
}

export function buildWriteOffsExport(query: ReportQuery): ReportExport {
  return defineExport('writeOffs', () => listWriteOffs({ query }), {
    ...BRANCH_COLUMN,
    cause: (row, { t }) => t(`reports.causes.${row.cause}`),
    cost: row => Number(row.cost),
  });
}

export function buildStockValueExport(branchId: string | undefined): ReportExport {
  return defineExport('stockValue', () => listStockValues({ query: { branchId } }), {
    ...BRANCH_COLUMN,
    meters: row => Number(row.meters),
    pieces: row => Number(row.pieces),
    cost: row => Number(row.cost),
  });
}

export function buildSlowRollsExport(query: ListSlowRollsData['query']): ReportExport {
  return defineExport(
    'slowRolls',
    (cursor?: string) => listSlowRolls({ query: { ...query, cursor, limit: MAX_PAGE_SIZE } }),
    {
      ...BRANCH_COLUMN,
      // `getItemName` would put direction controls into the cell of an Urdu name.
      item: ({ item }) => [item.productName, item.color, item.size].filter(Boolean).join(' · '),
      roll: row => row.rollNo,
      meters: row => Number(row.remainingMeters),
      cost: row => computeRollCost(row).toNumber(),
      addedDate: (row, { getBusinessDate }) => getBusinessDate(row.createdAt),
      lastSaleDate: row => row.lastSaleDate,
    },
  );
}

export function buildExceptionsExport(query: ListExceptionsData['query']): ReportExport {
  return defineExport(
    'exceptions',
    (cursor?: string) => listExceptions({ query: { ...query, cursor, limit: MAX_PAGE_SIZE } }),
    {
      ...TIME_COLUMNS,
      ...BRANCH_COLUMN,
      kind: (row, { t }) => t(`reports.exceptionKinds.${row.kind}`),
      detail: (row, { t }) => getDetailLabel(row, t),
      slip: row => row.slipNumber,
      subject: row => row.subject,
      amount: row => Number(row.amount),
      newAmount: row => row.newAmount && Number(row.newAmount),
      member: row => row.memberName,
      approver: row => row.approverName,
      note: row => row.note,
    },
  );
}
