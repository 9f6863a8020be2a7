import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { useFormatters, useMember } from '../../../context/MemberContext';
import type { ExpenseRead } from '../../../services/generated';
import { joinParts } from '../../../utils/formatters';
import { CATEGORY_ICONS } from '../categories';

interface ExpenseRowProps {
  expense: ExpenseRead;
  showsBranch: boolean;
  onPress: () => void;
}

export function ExpenseRow({ expense, showsBranch, onPress }: ExpenseRowProps): ReactNode {
  const { t } = useTranslation();
  const { getBranch } = useMember();
  const { formatDay, formatShortAmount } = useFormatters();
  const categoryName = t(`expenses.categories.${expense.category}`);
  return (
    <ListRow
      icon={CATEGORY_ICONS[expense.category]}
      title={expense.note || categoryName}
      subtitle={joinParts(
        formatDay(expense.date),
        expense.note && categoryName,
        showsBranch && getBranch(expense.branchId).name,
      )}
      value={formatShortAmount(expense.amount)}
      valueCaption={expense.paidFromDrawer ? t('expenses.fromDrawer') : undefined}
      onPress={onPress}
    />
  );
}
