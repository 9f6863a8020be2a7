import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { Row } from '../../components/Layout';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useCanManageStock } from '../../hooks/stock';
import { useSendTransfer, useTransfer } from '../../hooks/transfers';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getApiError } from '../../services/apiErrors';
import type { TransferRead } from '../../services/generated';
import { CancelSheet, SendSheet } from './components/SenderSheets';
import { TransferCard } from './components/TransferCard';
import { TransferLineRow } from './components/TransferLineRow';

/** With `isSending`, a draft shows the confirmation of its sending. */
export function TransferDetailScreen({
  route,
}: StaticScreenProps<{ transferId: string; isSending?: boolean }>): ReactNode {
  const { transferId, isSending = false } = route.params;
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('transfers.transfer')} query={useTransfer(transferId)}>
      {transfer => <TransferView transfer={transfer} isSending={isSending} />}
    </QueryScreen>
  );
}

function TransferView({
  transfer,
  isSending,
}: {
  transfer: TransferRead;
  isSending: boolean;
}): ReactNode {
  const { id: transferId, status, lines } = transfer;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sending = useSendTransfer(transferId);
  const [isCancelling, setIsCancelling] = useState(false);
  const isSender = useCanManageStock(transfer.fromBranch);
  const isReceiver = useCanManageStock(transfer.toBranch);
  const refusedLineIds = getApiError(sending.error)?.lineIds ?? [];
  const setIsSending = (value: boolean): void => navigation.setParams({ isSending: value });

  function renderFooter(): ReactNode {
    if (status === 'sent' && isReceiver) {
      return (
        <Button
          icon="download-outline"
          label={t('transfers.receive')}
          onPress={() => navigation.navigate('ReceiveTransfer', { transferId })}
        />
      );
    }
    if (status !== 'draft' || !isSender) return null;
    return (
      <Row gap="sm">
        <Button
          fills
          variant="secondary"
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('EditTransfer', { transferId })}
        />
        <Button
          fills
          icon="paper-plane-outline"
          label={t('transfers.send')}
          onPress={() => setIsSending(true)}
        />
      </Row>
    );
  }

  return (
    <Screen title={t('transfers.number', { number: transfer.number })} footer={renderFooter()}>
      <CardList
        items={lines}
        getKey={line => line.id}
        renderItem={line => (
          <TransferLineRow line={line} isRefused={refusedLineIds.includes(line.id)} />
        )}
        header={
          <>
            <TransferCard transfer={transfer} />
            <SectionTitle title={t('common.itemCount', { count: lines.length })} />
          </>
        }
        footer={
          isSender &&
          !transfer.closedAt && (
            <Button
              variant="text"
              label={t('transfers.cancel')}
              onPress={() => setIsCancelling(true)}
            />
          )
        }
      />
      {isSending && (
        <SendSheet
          transfer={transfer}
          onSend={sending.mutateAsync}
          onClose={() => setIsSending(false)}
        />
      )}
      {isCancelling && <CancelSheet transfer={transfer} onClose={() => setIsCancelling(false)} />}
    </Screen>
  );
}
