import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useFormatters } from '../../../context/MemberContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { CashMovementKind, CashMovementRead } from '../../../services/generated';
import type { Tone } from '../../../theme';
import { joinParts } from '../../../utils/formatters';
import { describeMovementState } from '../statement';

const KIND_ICONS: Record<CashMovementKind, { icon: IconName; tone: Tone }> = {
  paid_in: { icon: 'arrow-down', tone: 'success' },
  paid_out: { icon: 'arrow-up', tone: 'danger' },
  bank_deposit: { icon: 'business-outline', tone: 'brand' },
  expense: { icon: 'wallet-outline', tone: 'warning' },
  supplier_payment: { icon: 'cube-outline', tone: 'warning' },
};

export function CashMovementRow({ movement }: { movement: CashMovementRead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatAmountChange, formatTime } = useFormatters();
  const stateLabel = describeMovementState(movement, t);
  return (
    <ListRow
      {...KIND_ICONS[movement.kind]}
      title={t(`shifts.movements.kinds.${movement.kind}`)}
      subtitle={joinParts(formatTime(movement.at), movement.reason)}
      value={formatAmountChange(movement.amount)}
      valueColor={movement.isReversed ? 'textSecondary' : 'textPrimary'}
      badge={stateLabel !== null && { tone: 'warning', label: stateLabel }}
      onPress={() => navigation.navigate('CashMovement', { movementId: movement.id })}
    />
  );
}
