import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { boolean, mixed, object, string } from 'yup';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { DateField } from '../../../components/DateField';
import { FormField } from '../../../components/FormField';
import { FormSheet } from '../../../components/FormSheet';
import { Row } from '../../../components/Layout';
import { MoneyField } from '../../../components/MoneyField';
import { SelectField } from '../../../components/SelectField';
import { SwitchRow } from '../../../components/SwitchRow';
import { FieldFrame } from '../../../components/TextField';
import { useFormatters, useMember } from '../../../context/MemberContext';
import { useShowToast } from '../../../context/ToastContext';
import { listBranchOptions } from '../../../domain/branches';
import { useSaveExpense } from '../../../hooks/expenses';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import type { ExpenseCategory, ExpenseRead } from '../../../services/generated';
import { joinParts } from '../../../utils/formatters';
import { formatMoneyInput } from '../../../utils/numberInput';
import { noteSchema, positiveAmountSchema } from '../../../utils/validation';
import { CATEGORIES, CATEGORY_ICONS } from '../categories';
import { DeleteExpenseSheet } from './DeleteExpenseSheet';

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
  onClose: () => void;
}

export function ExpenseSheet({ expense, branchId, onClose }: ExpenseSheetProps): ReactNode {
  const { t } = useTranslation();
  const { branch, ownBranches, getBranch } = useMember();
  const today = useFormatters().getToday();
  const showToast = useShowToast();
  const saveExpense = useSaveExpense(expense?.id);
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useValidatedForm(schema, {
    branchId: expense?.branchId ?? branchId ?? branch.id,
    amount: formatMoneyInput(expense?.amount),
    category: expense?.category ?? 'other',
    date: expense?.date ?? today,
    note: expense?.note ?? '',
    paidFromDrawer: expense?.paidFromDrawer ?? false,
  });
  const { control } = form;
  const branchField = useController({ control, name: 'branchId' }).field;
  const category = useController({ control, name: 'category' }).field;
  const date = useController({ control, name: 'date' });
  const paidFromDrawer = useController({ control, name: 'paidFromDrawer' }).field;
  return (
    <FormSheet
      title={t(expense ? 'expenses.edit' : 'expenses.add')}
      subtitle={joinParts(
        getBranch(branchField.value).name,
        expense && t('common.byName', { name: expense.createdByName }),
      )}
      form={form}
      submitLabel={t('expenses.save')}
      onClose={onClose}
      onSubmit={async values => {
        await saveExpense.mutateAsync(values);
        showToast({ message: t('expenses.saved') });
      }}
    >
      {expense?.isShiftClosed && (
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          title={t('expenses.shiftClosed')}
          message={t('expenses.shiftClosedHint')}
        />
      )}
      {!expense && !branchId && ownBranches.length > 1 && (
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
      <CategoryField value={category.value} onChange={category.onChange} />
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
      <RowGroup>
        <SwitchRow
          title={t('expenses.paidFromDrawer')}
          subtitle={expense?.isShiftClosed ? undefined : t('expenses.paidFromDrawerHint')}
          value={paidFromDrawer.value}
          onChange={paidFromDrawer.onChange}
        />
      </RowGroup>
      {expense && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('expenses.delete')}
          onPress={() => setIsDeleting(true)}
        />
      )}
      {expense && isDeleting && (
        <DeleteExpenseSheet
          expense={expense}
          onDeleted={onClose}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormSheet>
  );
}

interface CategoryFieldProps {
  value: ExpenseCategory;
  onChange: (category: ExpenseCategory) => void;
}

function CategoryField({ value, onChange }: CategoryFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('expenses.category')}>
      <Row gap="sm" wraps>
        {CATEGORIES.map(category => (
          <Chip
            key={category}
            fills
            icon={CATEGORY_ICONS[category]}
            label={t(`expenses.categories.${category}`)}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
