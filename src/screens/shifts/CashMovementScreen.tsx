import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { CorrectionBanner } from '../../components/Corrections';
import { ListRow, ValueRow } from '../../components/ListRow';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useFormatters, useMember } from '../../context/MemberContext';
import { useCashMovement } from '../../hooks/shifts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { CashMovementRead } from '../../services/generated';
import { buildDateRange } from '../../utils/dates';
import { AmountCard } from '../shared/AmountCard';
import { CorrectCashMovementSheet } from './components/CorrectCashMovementSheet';
import { isManualKind } from './movementForm';
import { describeMovementState } from './statement';

// An expense can be dated earlier than the day on which the drawer paid it.
const EXPENSE_RANGE_DAYS = 30;

export function CashMovementScreen({
  route,
}: StaticScreenProps<{ movementId: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useCashMovement(route.params.movementId);
  return (
    <QueryScreen title={t('shifts.movements.title')} query={query}>
      {movement => <CashMovementView movement={movement} />}
    </QueryScreen>
  );
}

function CashMovementView({ movement }: { movement: CashMovementRead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getBranch, hasPermission } = useMember();
  const { formatDateTime, formatMoney } = useFormatters();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { kind, correction, approvedByName } = movement;
  const stateLabel = describeMovementState(movement, t);
  const canCorrect = hasPermission('correct_entries') && isManualKind(kind) && !correction;
  return (
    <Screen
      title={t(`shifts.movements.kinds.${kind}`)}
      subtitle={getBranch(movement.branchId).name}
      footer={
        canCorrect && (
          <Button
            variant="neutral"
            icon="create-outline"
            label={t('corrections.correct')}
            onPress={() => setIsCorrecting(true)}
          />
        )
      }
    >
      <ScrollContent isRefreshable>
        {correction && (
          <CorrectionBanner
            correction={correction}
            onOpenReplacement={movementId => navigation.push('CashMovement', { movementId })}
          />
        )}
        <AmountCard
          label={t('common.amount')}
          amount={formatMoney(movement.amount)}
          caption={movement.reason}
          badge={stateLabel !== null && { tone: 'warning', label: stateLabel }}
        />
        <RowGroup>
          <ValueRow label={t('common.date')} value={formatDateTime(movement.at)} />
          <ValueRow label={t('shifts.movements.recordedBy')} value={movement.createdByName} />
          {approvedByName ? (
            <ValueRow label={t('shifts.approvedBy')} value={approvedByName} />
          ) : null}
        </RowGroup>
        <RelatedLinks movement={movement} />
      </ScrollContent>
      {isCorrecting && isManualKind(kind) && (
        <CorrectCashMovementSheet
          movement={{ ...movement, kind }}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </Screen>
  );
}

function RelatedLinks({ movement }: { movement: CashMovementRead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hasPermission } = useMember();
  const { getBusinessDate } = useFormatters();
  const { kind, branchId, shiftId, sourceId } = movement;
  const range = buildDateRange(getBusinessDate(movement.at), EXPENSE_RANGE_DAYS);
  return (
    <RowGroup>
      <ListRow
        icon="time-outline"
        title={t('shifts.movements.viewShift')}
        onPress={() => navigation.navigate('ShiftDetail', { shiftId }, { pop: true })}
      />
      {kind === 'expense' && hasPermission('manage_expenses') && (
        <ListRow
          icon="wallet-outline"
          title={t('shifts.movements.viewExpenses')}
          subtitle={t('shifts.movements.expenseHint')}
          onPress={() => navigation.navigate('Expenses', { branchId, range })}
        />
      )}
      {kind === 'supplier_payment' && sourceId !== null && hasPermission('manage_purchasing') && (
        <ListRow
          icon="cube-outline"
          title={t('shifts.movements.viewSupplierPayment')}
          subtitle={t('shifts.movements.supplierPaymentHint')}
          onPress={() => navigation.navigate('SupplierEntry', { entryId: sourceId })}
        />
      )}
    </RowGroup>
  );
}
