import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ChipGroup } from '../../components/Chip';
import type { EmptyStateProps } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useMember } from '../../context/MemberContext';
import { isPagedListEmpty } from '../../hooks/paging';
import { useCurrentShift, useShifts } from '../../hooks/shifts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ShiftStatus } from '../../services/generated';
import { OpenShiftSheet } from '../shared/OpenShiftSheet';
import { useBranchFilter } from '../shared/useBranchFilter';
import { ShiftRow } from './components/ShiftRow';

const STATUSES: ShiftStatus[] = ['open', 'closed', 'approved'];

/** Without params it starts with the current branch. With them, with all of the member's. */
type Props = StaticScreenProps<{ status?: ShiftStatus } | undefined>;

export function ShiftsScreen({ route: { params } }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { branch, hasSeveralBranches } = useMember();
  const branchFilter = useBranchFilter(params ? undefined : branch.id);
  const [status, setStatus] = useState(params?.status);
  const [isOpening, setIsOpening] = useState(false);
  const shifts = useShifts({ branchId: branchFilter.branchId, status });
  const branchId = branchFilter.branchId ?? branch.id;
  const currentShift = useCurrentShift(branchId).data;
  const ownShift = currentShift?.shift;
  const hasNoShifts = !status && isPagedListEmpty(shifts);

  const openAction: ButtonProps = {
    icon: 'add',
    label: t('shifts.openOne'),
    onPress: () => setIsOpening(true),
  };
  const mainAction: ButtonProps = ownShift
    ? {
        icon: 'time-outline',
        label: t('shifts.viewOwn'),
        onPress: () => navigation.navigate('ShiftDetail', { shiftId: ownShift.id }),
      }
    : openAction;
  const emptyText: EmptyStateProps = status
    ? { title: t(`shifts.noneWithStatus.${status}`) }
    : { title: t('shifts.noShifts'), message: t('shifts.noShiftsHint'), actions: [openAction] };
  const reconciliationLink = (
    <RowGroup>
      <ListRow
        icon="calculator-outline"
        title={t('shifts.reconciliation.daily')}
        subtitle={t('shifts.reconciliation.hint')}
        onPress={() => navigation.navigate('Reconciliation', { branchId })}
      />
    </RowGroup>
  );
  return (
    <Screen
      title={t('shifts.title')}
      {...branchFilter.headerProps}
      query={shifts}
      toolbar={
        !hasNoShifts && (
          <ChipGroup
            options={[
              { value: undefined, label: t('common.all') },
              ...STATUSES.map(value => ({ value, label: t(`shifts.statuses.${value}`) })),
            ]}
            value={status}
            onChange={setStatus}
          />
        )
      }
      footer={currentShift && !hasNoShifts && <Button {...mainAction} />}
    >
      <PagedList
        query={shifts}
        header={!hasNoShifts && reconciliationLink}
        renderItem={shift => (
          <ShiftRow shift={shift} showsBranch={hasSeveralBranches && !branchFilter.branchId} />
        )}
        empty={{ icon: 'time-outline', ...emptyText }}
      />
      {branchFilter.picker}
      {isOpening && <OpenShiftSheet branchId={branchId} onClose={() => setIsOpening(false)} />}
    </Screen>
  );
}
