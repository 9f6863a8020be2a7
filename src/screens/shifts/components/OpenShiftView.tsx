import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { MetricCard } from '../../../components/MetricCard';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { Sheet } from '../../../components/Sheet';
import { useFormatters, useMember } from '../../../context/MemberContext';
import { useSheet } from '../../../hooks/useSheet';
import type { ShiftDetailRead } from '../../../services/generated';
import { joinParts } from '../../../utils/formatters';
import { listCashLines } from '../statement';
import { CashMovementSheet } from './CashMovementSheet';
import { CloseShiftSheet } from './CloseShiftSheet';
import { ShiftActivity } from './ShiftActivity';
import { StatementSection } from './StatementSection';

export function OpenShiftView({ shift }: { shift: ShiftDetailRead }): ReactNode {
  const { t } = useTranslation();
  const { member, hasPermission } = useMember();
  const { formatDateTime, formatNumber, formatShortMoney } = useFormatters();
  const sheet = useSheet<'cashIn' | 'cashOut' | 'expectedCash' | 'close'>();
  const canWrite = shift.cashierUid === member.id || hasPermission('approve');

  const footer = (
    <>
      <Row gap="sm">
        <Button
          fills
          variant="secondary"
          icon="arrow-down"
          label={t('shifts.movements.cashIn')}
          onPress={() => sheet.open('cashIn')}
        />
        <Button
          fills
          variant="secondary"
          icon="arrow-up"
          label={t('shifts.movements.cashOut')}
          onPress={() => sheet.open('cashOut')}
        />
      </Row>
      <Button
        icon="lock-closed-outline"
        label={t('shifts.closing.start')}
        onPress={() => sheet.open('close')}
      />
    </>
  );
  return (
    <Screen
      title={t('shifts.shiftOpen')}
      subtitle={joinParts(formatDateTime(shift.openedAt), shift.cashierName)}
      footer={canWrite && footer}
    >
      <ScrollContent isRefreshable>
        <Row align="stretch">
          <MetricCard
            label={t('shifts.openingFloat')}
            value={formatShortMoney(shift.openingFloat)}
          />
          <MetricCard label={t('shifts.slipsPaid')} value={formatNumber(shift.slipCount)} />
        </Row>
        <RowGroup>
          <ListRow
            icon={shift.cashTotals ? 'eye-outline' : 'eye-off-outline'}
            title={t('shifts.expectedCash')}
            subtitle={t(shift.cashTotals ? 'shifts.expectedCashHint' : 'shifts.blindCountHint')}
            onPress={shift.cashTotals ? () => sheet.open('expectedCash') : undefined}
          />
        </RowGroup>
        <ShiftActivity shift={shift} />
        {shift.cashMovements.length === 0 && shift.nonCashTotals.length === 0 && (
          <EmptyState
            icon="swap-vertical-outline"
            tone="neutral"
            title={t('shifts.movements.none')}
            message={t('shifts.movements.noneHint')}
          />
        )}
      </ScrollContent>
      {sheet.name === 'expectedCash' && (
        <Sheet title={t('shifts.expectedCash')} onClose={sheet.close}>
          <StatementSection lines={listCashLines(shift, t)} />
        </Sheet>
      )}
      {(sheet.name === 'cashIn' || sheet.name === 'cashOut') && (
        <CashMovementSheet
          shift={shift}
          isPayout={sheet.name === 'cashOut'}
          onClose={sheet.close}
        />
      )}
      {sheet.name === 'close' && <CloseShiftSheet shift={shift} onClose={sheet.close} />}
    </Screen>
  );
}
