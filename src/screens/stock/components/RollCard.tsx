import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { RollGauge } from '../../../components/RollGauge';
import { useFormatters } from '../../../context/MemberContext';
import { useCatalogueItem } from '../../../hooks/catalogue';
import type { RollRead, RollStatus } from '../../../services/generated';
import type { Tone } from '../../../theme';
import { joinParts } from '../../../utils/formatters';
import { useDescribeRollLength } from '../useDescribeRollLength';
import { ItemHeading } from './ItemHeading';

const STATUS_TONES: Record<RollStatus, Tone> = {
  active: 'success',
  depleted: 'neutral',
  inTransit: 'warning',
};

export function RollCard({ roll }: { roll: RollRead }): ReactNode {
  const { t } = useTranslation();
  const { formatMeters, formatShortMoney } = useFormatters();
  const describeRollLength = useDescribeRollLength();
  const { price, archived } = useCatalogueItem(roll.branchId, roll.variantId) ?? {};
  const { dyeLot } = roll;
  return (
    <Card>
      <ItemHeading
        item={roll.item}
        caption={joinParts(
          dyeLot && t('common.dyeLot', { dyeLot }),
          roll.parentRollId && t('common.remnant'),
          price && t('common.pricePer.meter', { price: formatShortMoney(price) }),
        )}
        badge={
          archived
            ? { tone: 'neutral', label: t('catalogue.archived') }
            : { tone: STATUS_TONES[roll.status], label: t(`stock.rollStatus.${roll.status}`) }
        }
        qty={formatMeters(roll.remainingMeters)}
        qtyCaption={describeRollLength(roll)}
      />
      <RollGauge
        initialMeters={Number(roll.initialMeters)}
        remainingMeters={Number(roll.remainingMeters)}
      />
    </Card>
  );
}
