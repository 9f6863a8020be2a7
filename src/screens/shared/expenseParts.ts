import type { TFunction } from 'i18next';

import type { BreakdownPart } from '../../components/BreakdownCard';
import type { ExpenseCategory, ExpenseSummaryRead } from '../../services/generated';

export function listExpenseParts(
  summary: ExpenseSummaryRead,
  t: TFunction,
  onSelect: (category: ExpenseCategory) => void,
): BreakdownPart[] {
  return summary.categories.map(({ category, amount }) => ({
    label: t(`expenses.categories.${category}`),
    amount,
    onPress: () => onSelect(category),
  }));
}
