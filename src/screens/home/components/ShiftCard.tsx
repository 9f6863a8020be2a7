import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Skeleton } from '../../../components/Skeleton';
import { useFormatters } from '../../../context/MemberContext';
import { useCurrentShift } from '../../../hooks/shifts';

export function ShiftCard({ onOpenShift }: { onOpenShift: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { data, isLoading } = useCurrentShift();
  if (!data) return isLoading && <Skeleton rowCount={1} />;
  return (
    <RowGroup>
      {data.shift ? (
        <ListRow
          icon="time-outline"
          tone="success"
          title={t('home.shiftOpen')}
          subtitle={t('home.since', { time: formatTime(data.shift.openedAt) })}
        />
      ) : (
        <ListRow
          icon="time-outline"
          tone="neutral"
          title={t('home.noShift')}
          subtitle={t('home.noShiftHint')}
          onPress={onOpenShift}
        />
      )}
    </RowGroup>
  );
}
