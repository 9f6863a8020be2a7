import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { RowGroup } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { useFormatters, useMember } from '../../../context/MemberContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type {
  CashMovementKind,
  CashMovementRead,
  CorrectionKind,
  CorrectionRead,
  ShiftDetailRead,
} from '../../../services/generated';
import type { Tone } from '../../../theme';
import { joinParts } from '../../../utils/formatters';
import { describeMovementState, listNonCashLines } from '../statement';
import { StatementSection } from './StatementSection';

const KIND_ICONS: Record<CashMovementKind, { icon: IconName; tone: Tone }> = {
  paid_in: { icon: 'arrow-down', tone: 'success' },
  paid_out: { icon: 'arrow-up', tone: 'danger' },
  bank_deposit: { icon: 'business-outline', tone: 'brand' },
  expense: { icon: 'wallet-outline', tone: 'warning' },
  supplier_payment: { icon: 'cube-outline', tone: 'warning' },
};

/** What open and closed shifts both list: other payment methods, cash movements, corrections. */
export function ShiftActivity({ shift }: { shift: ShiftDetailRead }): ReactNode {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  const { cashMovements, corrections, expectedFloat, openingFloat } = shift;
  return (
    <>
      {expectedFloat !== null && expectedFloat !== openingFloat && (
        <Banner
          title={t('shifts.floatDiffers')}
          message={t('shifts.floatDiffersHint', {
            expected: formatShortMoney(expectedFloat),
            actual: formatShortMoney(openingFloat),
          })}
        />
      )}
      <StatementSection
        title={t('shifts.notInDrawer')}
        lines={listNonCashLines(shift.nonCashTotals, t)}
      />
      {cashMovements.length > 0 && (
        <>
          <SectionTitle title={t('shifts.movements.title')} />
          <RowGroup>
            {cashMovements.map(movement => (
              <CashMovementRow key={movement.id} movement={movement} />
            ))}
          </RowGroup>
        </>
      )}
      {corrections.length > 0 && (
        <>
          <SectionTitle title={t('shifts.corrections')} />
          <RowGroup>
            {corrections.map(correction => (
              <CorrectionRow key={correction.id} correction={correction} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

function CashMovementRow({ movement }: { movement: CashMovementRead }): ReactNode {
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

function CorrectionRow({ correction }: { correction: CorrectionRead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime, formatShortAmount } = useFormatters();
  const { hasPermission } = useMember();
  const { newAmount, originalId } = correction;
  const openersByKind: Partial<Record<CorrectionKind, () => void>> = {
    cash_movement: () => navigation.navigate('CashMovement', { movementId: originalId }),
    repayment: () => navigation.navigate('LedgerEntry', { entryId: originalId }),
    supplier_payment: hasPermission('manage_purchasing')
      ? () => navigation.navigate('SupplierEntry', { entryId: originalId })
      : undefined,
  };
  return (
    <ListRow
      icon="create-outline"
      tone="warning"
      title={correction.subject}
      subtitle={joinParts(
        formatDateTime(correction.at),
        t('common.byName', { name: correction.createdByName }),
        correction.reason,
      )}
      value={newAmount === null ? t('shifts.reversed') : formatShortAmount(newAmount)}
      valueCaption={t('corrections.was', { value: formatShortAmount(correction.oldAmount) })}
      onPress={openersByKind[correction.kind]}
    />
  );
}
