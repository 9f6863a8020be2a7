import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BreakdownCard } from '../../../components/BreakdownCard';
import { useFormatters } from '../../../context/MemberContext';
import type { ExpenseCategory, ExpenseSummaryRead } from '../../../services/generated';
import { AmountCard } from '../../shared/AmountCard';
import { listExpenseParts } from '../../shared/expenseParts';

interface SpendingCardProps {
  summary: ExpenseSummaryRead;
  category: ExpenseCategory | undefined;
  onSelect: (category: ExpenseCategory) => void;
}

/** The total of `category` or, without one, of each category. */
export function SpendingCard({ summary, category, onSelect }: SpendingCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  if (!category) {
    const parts = listExpenseParts(summary, t, onSelect);
    return <BreakdownCard totalLabel={t('expenses.spent')} parts={parts} />;
  }
  const amount = summary.categories.find(total => total.category === category)?.amount ?? 0;
  return (
    <AmountCard label={t(`expenses.categories.${category}`)} amount={formatShortMoney(amount)} />
  );
}
