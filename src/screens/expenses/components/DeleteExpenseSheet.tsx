import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useFormatters } from '../../../context/MemberContext';
import { useShowToast } from '../../../context/ToastContext';
import { useDeleteExpense } from '../../../hooks/expenses';
import type { ExpenseRead } from '../../../services/generated';

interface DeleteExpenseSheetProps {
  expense: ExpenseRead;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteExpenseSheet({
  expense,
  onDeleted,
  onClose,
}: DeleteExpenseSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  const showToast = useShowToast();
  const deleteExpense = useDeleteExpense();
  const returnsCash = expense.paidFromDrawer && !expense.isShiftClosed;
  return (
    <ConfirmSheet
      isDestructive
      title={t('expenses.deleteTitle')}
      message={t(returnsCash ? 'expenses.deleteFromDrawerMessage' : 'expenses.deleteMessage', {
        amount: formatShortMoney(expense.amount),
      })}
      confirmLabel={t('common.delete')}
      onClose={onClose}
      onConfirm={async () => {
        await deleteExpense.mutateAsync(expense.id);
        showToast({ message: t('expenses.deleted') });
        onDeleted();
      }}
    />
  );
}
