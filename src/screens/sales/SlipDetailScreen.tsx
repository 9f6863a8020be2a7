import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TotalLine } from '../../components/TotalLine';
import { useFormatters, useMember } from '../../context/MemberContext';
import { createPaymentEntry, listTenders } from '../../domain/payments';
import { convertSlipToDraft } from '../../domain/slipDraft';
import { useSlip } from '../../hooks/slips';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { SlipRead } from '../../services/generated';
import { CancelSlipSheet } from './components/CancelSlipSheet';
import { ClosedSlipView } from './components/ClosedSlipView';
import { DiscountCapBanner } from './components/DiscountCapBanner';
import { SettlementError } from './components/SettlementError';
import { SlipHeaderCard } from './components/SlipHeaderCard';
import { SlipSummary } from './components/SlipSummary';
import { StockChangedView } from './components/StockChangedView';
import { useEditSlip } from './useEditSlip';
import { useSettlement } from './useSettlement';

export function SlipDetailScreen({ route }: StaticScreenProps<{ slipId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('sales.slip')} query={useSlip(route.params.slipId)}>
      {slip => <SlipView slip={slip} />}
    </QueryScreen>
  );
}

function SlipView({ slip }: { slip: SlipRead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member, hasPermission, getBranch } = useMember();
  const { formatMoney } = useFormatters();
  const editSlip = useEditSlip();
  const settlement = useSettlement(slip);
  const [isCancelling, setIsCancelling] = useState(false);
  if (slip.status !== 'pending') return <ClosedSlipView slip={slip} />;
  if (settlement.shortLineIds) {
    return <StockChangedView slip={slip} shortLineIds={settlement.shortLineIds} />;
  }

  const canSettle = hasPermission('handle_payments');
  const canEdit = canSettle || slip.createdBy === member.id;
  const exactCash = {
    expectedTotal: slip.total,
    payments: listTenders(createPaymentEntry(), slip.total),
  };
  const footer = (
    <>
      <SettlementError error={settlement.error} />
      <TotalLine label={t('sales.toPay')} value={formatMoney(slip.total)} />
      <Row gap="sm">
        <Button
          fills
          variant="secondary"
          label={t('sales.exactCash')}
          isLoading={settlement.isRunning}
          onPress={() => settlement.settle(exactCash)}
        />
        <Button
          fills
          label={t('sales.takePayment')}
          onPress={() => navigation.navigate('Payment', { slipId: slip.id })}
        />
      </Row>
    </>
  );
  return (
    <Screen
      title={t('sales.slipNumber', { number: slip.number })}
      subtitle={getBranch(slip.branchId).name}
      actions={[
        canEdit && {
          icon: 'create-outline',
          label: t('sales.editSlip'),
          onPress: () => editSlip(convertSlipToDraft(slip)),
        },
        canEdit && {
          icon: 'trash-outline',
          label: t('sales.cancelSlip'),
          onPress: () => setIsCancelling(true),
        },
      ]}
      footer={canSettle && footer}
    >
      <ScrollContent isRefreshable>
        <DiscountCapBanner lines={slip.lines} />
        <SlipHeaderCard slip={slip} />
        <SlipSummary slip={slip} />
      </ScrollContent>
      {settlement.prompt}
      {isCancelling && <CancelSlipSheet slip={slip} onClose={() => setIsCancelling(false)} />}
    </Screen>
  );
}
