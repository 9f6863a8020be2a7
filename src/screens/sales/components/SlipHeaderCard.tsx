import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useFormatters } from '../../../context/MemberContext';
import type { SlipRead } from '../../../services/generated';
import { joinParts } from '../../../utils/formatters';
import { useSlipBadge } from '../../shared/useSlipBadge';

export function SlipHeaderCard({ slip }: { slip: SlipRead }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <RowGroup>
      <ListRow
        icon="person-outline"
        title={slip.customerName ?? t('sales.walkIn')}
        subtitle={[
          formatDateTime(slip.createdAt),
          t('common.byName', { name: slip.createdByName }),
        ].join('\n')}
        badge={useSlipBadge(slip)}
      />
      {slip.cancelledAt && (
        <ListRow
          icon="close-circle-outline"
          tone="neutral"
          title={t('sales.cancelledBy', { name: slip.cancelledByName })}
          subtitle={joinParts(formatDateTime(slip.cancelledAt), slip.cancelReason)}
        />
      )}
    </RowGroup>
  );
}
