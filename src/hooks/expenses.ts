import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  createExpense,
  deleteExpense,
  type ExpenseCreate,
  type ExpenseRead,
  type ExpenseSummaryRead,
  type GetExpenseSummaryData,
  type ListExpensesData,
  updateExpense,
} from '../services/generated';
import { getExpenseSummaryOptions, listExpensesInfiniteOptions } from '../services/queries';
import { type PagedQuery, usePagedQuery } from './paging';
import { type ApiMutation, useApiMutation } from './useApiMutation';

export function useExpenses(query: ListExpensesData['query']): PagedQuery<ExpenseRead> {
  return usePagedQuery(listExpensesInfiniteOptions({ query }));
}

export function useExpenseSummary(
  query: GetExpenseSummaryData['query'],
): UseQueryResult<ExpenseSummaryRead> {
  return useQuery(getExpenseSummaryOptions({ query }));
}

/** Updates the expense `id`, which keeps its branch, or creates one if `id` is undefined. */
export function useSaveExpense(id: string | undefined): ApiMutation<ExpenseCreate, ExpenseRead> {
  return useApiMutation(({ branchId, ...body }) =>
    id ? updateExpense({ path: { id }, body }) : createExpense({ body: { ...body, branchId } }),
  );
}

export function useDeleteExpense(): ApiMutation<string, ExpenseRead> {
  return useApiMutation(id => deleteExpense({ path: { id } }));
}
