import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { QueryScreen } from '../../components/QueryScreen';
import { ReceiptView } from '../../components/ReceiptView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SuccessSummary } from '../../components/SuccessSummary';
import { useFormatters } from '../../context/MemberContext';
import { useLedgerEntry } from '../../hooks/ledger';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { LedgerEntryDetailRead } from '../../services/generated';
import { ReceiptActions } from '../shared/ReceiptActions';
import { useRepaymentReceipt } from './useRepaymentReceipt';

export function RepaymentReceiptScreen({
  route,
}: StaticScreenProps<{ entryId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('customers.paymentReceived')}
      query={useLedgerEntry(route.params.entryId)}
    >
      {entry => <RepaymentReceiptView entry={entry} />}
    </QueryScreen>
  );
}

function RepaymentReceiptView({ entry }: { entry: LedgerEntryDetailRead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const { receipt, fileName } = useRepaymentReceipt(entry);
  return (
    <Screen
      footer={
        <>
          <ReceiptActions printsAutomatically receipt={receipt} fileName={fileName} />
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </>
      }
    >
      <ScrollContent>
        <SuccessSummary label={t('customers.paymentReceived')} amount={formatMoney(entry.amount)} />
        <ReceiptView receipt={receipt} />
      </ScrollContent>
    </Screen>
  );
}
