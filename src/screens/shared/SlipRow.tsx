import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { Swatch } from '../../components/Swatch';
import { useFormatters } from '../../context/MemberContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { SlipRead, SlipStatus } from '../../services/generated';
import type { Tone } from '../../theme';
import { joinParts } from '../../utils/formatters';

export const SLIP_STATUS_TONES: Record<SlipStatus, Tone> = {
  pending: 'warning',
  settled: 'success',
  voided: 'danger',
  cancelled: 'neutral',
};

export function SlipRow({ slip }: { slip: SlipRead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatAmount, formatDateTime } = useFormatters();
  return (
    <ListRow
      leading={<Swatch item={slip.lines[0] ?? {}} />}
      title={joinParts(t('sales.slipNumber', { number: slip.number }), slip.customerName)}
      subtitle={joinParts(
        formatDateTime(slip.settledAt ?? slip.createdAt),
        t('common.itemCount', { count: slip.lines.length }),
      )}
      value={formatAmount(slip.total)}
      badge={{ tone: SLIP_STATUS_TONES[slip.status], label: t(`sales.statuses.${slip.status}`) }}
      onPress={() => navigation.navigate('SlipDetail', { slipId: slip.id })}
    />
  );
}
