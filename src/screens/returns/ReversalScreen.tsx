import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { QueryScreen } from '../../components/QueryScreen';
import { ReceiptView } from '../../components/ReceiptView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SuccessSummary } from '../../components/SuccessSummary';
import { useFormatters, useMember } from '../../context/MemberContext';
import { findCashRefund, listRemnantIds } from '../../domain/reversals';
import { useReversal } from '../../hooks/reversals';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ReversalRead } from '../../services/generated';
import { joinParts } from '../../utils/formatters';
import { ReceiptActions } from '../shared/ReceiptActions';
import { RefundRows } from './components/RefundBreakdown';
import { buildReversalReceipt } from './reversalReceipt';

type Props = StaticScreenProps<{
  reversalId: string;
  /** Set right after the void or return, to confirm it and to say what cash to give back. */
  isNew?: boolean;
}>;

export function ReversalScreen({ route }: Props): ReactNode {
  const { reversalId, isNew = false } = route.params;
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('returns.receipt')} query={useReversal(reversalId)}>
      {reversal => <ReversalView reversal={reversal} isNew={isNew} />}
    </QueryScreen>
  );
}

function ReversalView({ reversal, isNew }: { reversal: ReversalRead; isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { business, getBranch } = useMember();
  const receipt = buildReversalReceipt(reversal, business, getBranch);
  const title = t(`returns.numbers.${reversal.kind}`, { number: reversal.number });
  const rollIds = listRemnantIds(reversal);
  return (
    <Screen
      title={isNew ? undefined : title}
      subtitle={t('returns.forSlip', { number: reversal.slipNumber })}
      footer={
        <>
          <ReceiptActions
            receipt={receipt}
            fileName={`${reversal.kind}-${reversal.number}`}
            printsAutomatically={isNew}
            isReprint={!isNew}
          />
          {isNew && <Button label={t('common.done')} onPress={() => navigation.goBack()} />}
        </>
      }
    >
      <ScrollContent>
        {isNew && <RefundConfirmation reversal={reversal} />}
        {rollIds.length > 0 && (
          <Banner
            tone="brand"
            icon="pricetag-outline"
            title={t('returns.newRemnants', { count: rollIds.length })}
            message={joinParts(...reversal.lines.map(line => line.remnantRollNo))}
            action={{
              label: t('returns.printLabels', { count: rollIds.length }),
              onPress: () =>
                navigation.navigate('Labels', { rollIds, branchId: reversal.branchId }),
            }}
          />
        )}
        <ReceiptView receipt={receipt} />
      </ScrollContent>
    </Screen>
  );
}

function RefundConfirmation({ reversal }: { reversal: ReversalRead }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const cash = findCashRefund(reversal);
  return (
    <>
      <SuccessSummary
        label={t(cash ? 'returns.giveCash' : 'returns.refunded')}
        amount={formatMoney(cash ?? reversal.total)}
      />
      {reversal.refunds.some(({ method }) => method !== 'cash') && (
        <RefundRows refunds={reversal.refunds} />
      )}
    </>
  );
}
