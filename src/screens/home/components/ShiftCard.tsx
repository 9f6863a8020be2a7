import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Skeleton } from '../../../components/Skeleton';
import { useFormatters } from '../../../context/MemberContext';
import { useCurrentShift } from '../../../hooks/shifts';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { ShiftRead } from '../../../services/generated';
import { joinParts } from '../../../utils/formatters';

export function ShiftCard({ onOpenShift }: { onOpenShift: () => void }): ReactNode {
  const { t } = useTranslation();
  const { data, isLoading } = useCurrentShift();
  if (!data) return isLoading && <Skeleton rowCount={1} />;
  return (
    <RowGroup>
      {data.shift ? (
        <OpenShiftRow shift={data.shift} />
      ) : (
        <ListRow
          icon="time-outline"
          tone="neutral"
          title={t('shifts.noShift')}
          subtitle={t('shifts.noShiftHint')}
          onPress={onOpenShift}
        />
      )}
    </RowGroup>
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
