import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type {
  DaySales,
  ExceptionRow,
  ExceptionTotal,
  ListExceptionsData,
  ListSlowRollsData,
  ListTopItemsData,
  MethodSales,
  ProductSales,
  RankedSales,
  SlowRoll,
  StockValue,
  SummaryRead,
  TaxRateSales,
  WriteOffTotal,
} from '../services/generated';
import {
  getSummaryReportOptions,
  listBranchSalesOptions,
  listDailySalesOptions,
  listExceptionsInfiniteOptions,
  listExceptionTotalsOptions,
  listMethodSalesOptions,
  listSlowRollsInfiniteOptions,
  listStaffSalesOptions,
  listStockValuesOptions,
  listTaxTotalsOptions,
  listTopItemsOptions,
  listWriteOffsOptions,
} from '../services/queries';
import type { IsoDate } from '../utils/dates';
import { type Page, type PagedQuery, usePagedQuery } from './paging';

export type ReportQuery = {
  startDate: IsoDate;
  endDate: IsoDate;
  /** Undefined for all of the member's branches. */
  branchId?: string;
};

const selectItems = <Item>(page: Page<Item>): Item[] => page.items;

export function useSummaryReport(query: ReportQuery): UseQueryResult<SummaryRead> {
  return useQuery(getSummaryReportOptions({ query }));
}

export function useDailySales(query: ReportQuery): UseQueryResult<DaySales[]> {
  return useQuery({ ...listDailySalesOptions({ query }), select: selectItems });
}

export function useTopItems(query: ListTopItemsData['query']): UseQueryResult<ProductSales[]> {
  return useQuery({ ...listTopItemsOptions({ query }), select: selectItems });
}

export function useBranchSales(query: ReportQuery): UseQueryResult<RankedSales[]> {
  return useQuery({ ...listBranchSalesOptions({ query }), select: selectItems });
}

export function useStaffSales(query: ReportQuery): UseQueryResult<RankedSales[]> {
  return useQuery({ ...listStaffSalesOptions({ query }), select: selectItems });
}

export function useMethodSales(query: ReportQuery): UseQueryResult<MethodSales[]> {
  return useQuery({ ...listMethodSalesOptions({ query }), select: selectItems });
}

export function useTaxTotals(query: ReportQuery): UseQueryResult<TaxRateSales[]> {
  return useQuery({ ...listTaxTotalsOptions({ query }), select: selectItems });
}

export function useWriteOffs(query: ReportQuery): UseQueryResult<WriteOffTotal[]> {
  return useQuery({ ...listWriteOffsOptions({ query }), select: selectItems });
}

export function useStockValues(branchId: string | undefined): UseQueryResult<StockValue[]> {
  return useQuery({ ...listStockValuesOptions({ query: { branchId } }), select: selectItems });
}

export function useSlowRolls(query: ListSlowRollsData['query']): PagedQuery<SlowRoll> {
  return usePagedQuery(listSlowRollsInfiniteOptions({ query }));
}

export function useExceptionTotals(query: ReportQuery): UseQueryResult<ExceptionTotal[]> {
  return useQuery({ ...listExceptionTotalsOptions({ query }), select: selectItems });
}

export function useExceptions(query: ListExceptionsData['query']): PagedQuery<ExceptionRow> {
  return usePagedQuery(listExceptionsInfiniteOptions({ query }));
}
