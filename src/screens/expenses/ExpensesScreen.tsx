import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { PeriodChips } from '../../components/PeriodChips';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Skeleton } from '../../components/Skeleton';
import { useFormatters, useMember } from '../../context/MemberContext';
import { useExpenses, useExpenseSummary } from '../../hooks/expenses';
import { isPagedListEmpty } from '../../hooks/paging';
import type { ExpenseCategory, ExpenseRead } from '../../services/generated';
import { buildDateRange, type DateRange } from '../../utils/dates';
import { useBranchFilter } from '../shared/useBranchFilter';
import { ExpenseRow } from './components/ExpenseRow';
import { ExpenseSheet } from './components/ExpenseSheet';
import { SpendingCard } from './components/SpendingCard';

const DEFAULT_RANGE_DAYS = 30;

/** Without params it lists the current branch. With params that name no branch, all branches. */
type Props = StaticScreenProps<
  { range?: DateRange; branchId?: string; category?: ExpenseCategory } | undefined
>;

export function ExpensesScreen({ route: { params } }: Props): ReactNode {
  const { t } = useTranslation();
  const { branch, hasSeveralBranches } = useMember();
  const { getToday } = useFormatters();
  const { branchId, headerProps, picker } = useBranchFilter(params ? params.branchId : branch.id);
  const [range, setRange] = useState(
    params?.range ?? buildDateRange(getToday(), DEFAULT_RANGE_DAYS),
  );
  const [category, setCategory] = useState(params?.category);
  const [editor, setEditor] = useState<{ expense?: ExpenseRead } | null>(null);
  const expenses = useExpenses({ ...range, branchId, category });
  const summary = useExpenseSummary({ ...range, branchId });
  const isEmpty = isPagedListEmpty(expenses);

  const addAction: ButtonProps = {
    icon: 'add',
    label: t('expenses.add'),
    onPress: () => setEditor({}),
  };
  const header = (
    <>
      {summary.isLoading && <Skeleton cardHeights={[180]} rowCount={0} />}
      {summary.data && (
        <SpendingCard summary={summary.data} category={category} onSelect={setCategory} />
      )}
      {(expenses.data || category) && (
        <SectionTitle
          title={t('common.history')}
          action={
            category && { label: t('expenses.showAll'), onPress: () => setCategory(undefined) }
          }
        />
      )}
    </>
  );
  return (
    <Screen
      title={t('expenses.title')}
      {...headerProps}
      query={expenses}
      toolbar={<PeriodChips value={range} onChange={setRange} />}
      footer={!isEmpty && <Button {...addAction} />}
    >
      <PagedList
        query={expenses}
        header={(!isEmpty || category) && header}
        renderItem={expense => (
          <ExpenseRow
            expense={expense}
            showsBranch={hasSeveralBranches && !branchId}
            onPress={() => setEditor({ expense })}
          />
        )}
        empty={{
          icon: 'wallet-outline',
          title: t('expenses.none'),
          message: t('expenses.noneHint'),
          actions: [addAction],
        }}
      />
      {picker}
      {editor && (
        <ExpenseSheet
          expense={editor.expense}
          branchId={branchId}
          category={category}
          onClose={() => setEditor(null)}
        />
      )}
    </Screen>
  );
}
