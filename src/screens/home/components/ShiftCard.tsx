import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Skeleton } from '../../../components/Skeleton';
import { useFormatters, useMember } from '../../../context/MemberContext';
import { listPagedItems } from '../../../hooks/paging';
import { useCurrentShift, useShifts } from '../../../hooks/shifts';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { ShiftRead } from '../../../services/generated';
import { joinParts } from '../../../utils/formatters';

interface ShiftCardProps {
  onOpenShift: () => void;
}

export function ShiftCard({ onOpenShift }: ShiftCardProps): ReactNode {
  const { data, isLoading } = useCurrentShift();
  if (!data) return isLoading && <Skeleton rowCount={1} />;
  return (
    <RowGroup>
      {data.shift ? <OpenShiftRow shift={data.shift} /> : <NoShiftRow onOpenShift={onOpenShift} />}
    </RowGroup>
  );
}

function NoShiftRow({ onOpenShift }: ShiftCardProps): ReactNode {
  const { t } = useTranslation();
  const otherShifts = listPagedItems(
    useShifts({ branchId: useMember().branch.id, status: 'open' }),
  );
  const names = joinParts(...otherShifts.map(shift => shift.cashierName));
  return (
    <ListRow
      icon="time-outline"
      tone={names ? 'success' : 'neutral'}
      title={names ? t('shifts.onShift', { names }) : t('shifts.noShift')}
      subtitle={t(names ? 'shifts.onShiftHint' : 'shifts.noShiftHint')}
      onPress={onOpenShift}
    />
  );
}

function OpenShiftRow({ shift }: { shift: ShiftRead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime, formatTime, getToday } = useFormatters();
  const isFromToday = shift.businessDate === getToday();
  const time = isFromToday ? formatTime(shift.openedAt) : formatDateTime(shift.openedAt);
  return (
    <ListRow
      icon="time-outline"
      tone={isFromToday ? 'success' : 'warning'}
      title={t('shifts.shiftOpen')}
      subtitle={joinParts(
        t('shifts.since', { time }),
        t('shifts.slipCount', { count: shift.slipCount }),
      )}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    />
  );
}
