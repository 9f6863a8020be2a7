import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { boolean, mixed, object, string } from 'yup';

import { Button } from '../../../components/Button';
import { DateField } from '../../../components/DateField';
import { FormField } from '../../../components/FormField';
import { FormSheet } from '../../../components/FormSheet';
import { MoneyField } from '../../../components/MoneyField';
import { SelectField } from '../../../components/SelectField';
import { useFormatters, useMember } from '../../../context/MemberContext';
import { useShowToast } from '../../../context/ToastContext';
import { listBranchOptions } from '../../../domain/branches';
import { useSaveExpense } from '../../../hooks/expenses';
import { useSheet } from '../../../hooks/useSheet';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { hasErrorCode } from '../../../services/apiErrors';
import type { ExpenseCategory, ExpenseCreate, ExpenseRead } from '../../../services/generated';
import { joinParts } from '../../../utils/formatters';
import { formatMoneyInput } from '../../../utils/numberInput';
import { noteSchema, positiveAmountSchema } from '../../../utils/validation';
import { OpenShiftSheet } from '../../shared/OpenShiftSheet';
import { CategoryField } from './CategoryField';
import { DeleteExpenseSheet } from './DeleteExpenseSheet';
import { DrawerField } from './DrawerField';

const schema = object({
  branchId: string().defined(),
  amount: positiveAmountSchema,
  category: mixed<ExpenseCategory>().defined(),
  date: string().defined(),
  note: noteSchema,
  paidFromDrawer: boolean().defined(),
});

interface ExpenseSheetProps {
  expense?: ExpenseRead;
  /** The branch of a new expense. Without it, a member of several branches chooses one. */
  branchId?: string;
  /** Preselected for a new expense. */
  category?: ExpenseCategory;
  onClose: () => void;
}

export function ExpenseSheet(props: ExpenseSheetProps): ReactNode {
  const { expense, branchId, category = 'other', onClose } = props;
  const { t } = useTranslation();
  const { branch, ownBranches, getBranch } = useMember();
  const today = useFormatters().getToday();
  const showToast = useShowToast();
  const saveExpense = useSaveExpense(expense?.id);
  const sheet = useSheet<'delete' | 'shift'>();
  const form = useValidatedForm(schema, {
    branchId: expense?.branchId ?? branchId ?? branch.id,
    amount: formatMoneyInput(expense?.amount),
    category: expense?.category ?? category,
    date: expense?.date ?? today,
    note: expense?.note ?? '',
    paidFromDrawer: expense?.paidFromDrawer ?? false,
  });
  const { control } = form;
  const branchField = useController({ control, name: 'branchId' }).field;
  const categoryField = useController({ control, name: 'category' }).field;
  const date = useController({ control, name: 'date' });
  const paidFromDrawer = useController({ control, name: 'paidFromDrawer' }).field;
  const hasBranchField = !expense && !branchId && ownBranches.length > 1;

  /** Returns whether the expense was saved. Without an open drawer it asks for a shift instead. */
  async function submitExpense(values: ExpenseCreate): Promise<boolean> {
    try {
      await saveExpense.mutateAsync(values);
    } catch (error) {
      if (!hasErrorCode(error, 'no_open_shift')) throw error;
      sheet.open('shift');
      return false;
    }
    showToast({ message: t('expenses.saved') });
    return true;
  }

  return (
    <FormSheet
      title={t(expense ? 'expenses.edit' : 'expenses.add')}
      subtitle={joinParts(
        !hasBranchField && getBranch(branchField.value).name,
        expense && t('common.byName', { name: expense.createdByName }),
      )}
      form={form}
      submitLabel={t('expenses.save')}
      onClose={onClose}
      onSubmit={submitExpense}
    >
      {hasBranchField && (
        <SelectField
          label={t('common.branch')}
          options={listBranchOptions(ownBranches)}
          value={branchField.value}
          onChange={branchField.onChange}
        />
      )}
      <MoneyField
        form={form}
        name="amount"
        next="note"
        autoFocus={!expense}
        label={t('common.amount')}
      />
      <CategoryField value={categoryField.value} onChange={categoryField.onChange} />
      <FormField
        form={form}
        name="note"
        label={t('common.note')}
        placeholder={t('common.optional')}
      />
      <DateField
        label={t('common.date')}
        value={date.field.value}
        maxDate={today}
        error={date.fieldState.error?.message}
        onChange={date.field.onChange}
      />
      <DrawerField
        isShiftClosed={expense?.isShiftClosed}
        value={paidFromDrawer.value}
        onChange={paidFromDrawer.onChange}
      />
      {expense && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('expenses.delete')}
          onPress={() => sheet.open('delete')}
        />
      )}
      {expense && sheet.name === 'delete' && (
        <DeleteExpenseSheet expense={expense} onDeleted={onClose} onClose={sheet.close} />
      )}
      {sheet.name === 'shift' && (
        <OpenShiftSheet branchId={branchField.value} onClose={sheet.close} />
      )}
    </FormSheet>
  );
}
