import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Row, Stack } from '../../../components/Layout';
import { RollGauge } from '../../../components/RollGauge';
import { Swatch } from '../../../components/Swatch';
import { useFormatters } from '../../../context/MemberContext';
import { findItem } from '../../../domain/catalogue';
import { getItemName } from '../../../domain/items';
import { useCatalogue } from '../../../hooks/catalogue';
import type { RollRead, RollStatus } from '../../../services/generated';
import type { Tone } from '../../../theme';
import { joinParts } from '../../../utils/formatters';

const STATUS_TONES: Record<RollStatus, Tone> = {
  active: 'success',
  depleted: 'neutral',
  inTransit: 'warning',
};

export function RollCard({ roll }: { roll: RollRead }): ReactNode {
  const { t } = useTranslation();
  const { formatMeters, formatShortMoney } = useFormatters();
  const catalogue = useCatalogue(roll.branchId).data;
  const price = catalogue && findItem(catalogue, roll.variantId)?.price;
  const { dyeLot } = roll;
  return (
    <Card>
      <Row>
        <Swatch item={roll.item} size={56} />
        <Stack gap="none" fills>
          <AppText preset="section">{getItemName(roll.item)}</AppText>
          <AppText preset="caption" color="textSecondary">
            {joinParts(
              dyeLot && t('common.dyeLot', { dyeLot }),
              roll.parentRollId && t('common.remnant'),
              price && t('common.pricePer.meter', { price: formatShortMoney(price) }),
            )}
          </AppText>
        </Stack>
        <Badge tone={STATUS_TONES[roll.status]} label={t(`stock.rollStatus.${roll.status}`)} />
      </Row>
      <Row gap="sm" align="baseline" wraps>
        <AppText preset="amount">{formatMeters(roll.remainingMeters)}</AppText>
        <AppText color="textSecondary">
          {t('stock.leftOf', { meters: formatMeters(roll.initialMeters) })}
        </AppText>
      </Row>
      <RollGauge
        initialMeters={Number(roll.initialMeters)}
        remainingMeters={Number(roll.remainingMeters)}
      />
    </Card>
  );
}
