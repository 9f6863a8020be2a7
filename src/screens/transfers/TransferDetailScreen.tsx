import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Row } from '../../components/Layout';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormatters, useMember } from '../../context/MemberContext';
import { useShowToast } from '../../context/ToastContext';
import { listUnitQuantities } from '../../domain/stockTargets';
import { useCanManageStock } from '../../hooks/stock';
import { useCancelTransfer, useSendTransfer, useTransfer } from '../../hooks/transfers';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getApiError } from '../../services/apiErrors';
import type { TransferRead } from '../../services/generated';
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
  const { getBranch } = useMember();
  const { formatQtyTotals } = useFormatters();
  const showToast = useShowToast();
  const sending = useSendTransfer(transferId);
  const cancellation = useCancelTransfer(transferId);
  const [isCancelling, setIsCancelling] = useState(false);
  const isSender = useCanManageStock(transfer.fromBranch);
  const isReceiver = useCanManageStock(transfer.toBranch);
  const refusedLineIds = getApiError(sending.error)?.lineIds ?? [];
  const branchNames = {
    from: getBranch(transfer.fromBranch).name,
    to: getBranch(transfer.toBranch).name,
  };
  const totals = formatQtyTotals(listUnitQuantities(lines));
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
    <Screen
      title={t('transfers.number', { number: transfer.number })}

      footer={renderFooter()}
    >
      <CardList
        items={lines}
        getKey={line => line.id}
        renderItem={line => (
          <TransferLineRow line={line} isRefused={refusedLineIds.includes(line.id)} />
        )}
        header={
          <>
            <TransferCard transfer={transfer} totals={totals} />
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
        <ConfirmSheet
          title={t('transfers.sendTitle', branchNames)}
          message={t('transfers.sendMessage', { ...branchNames, totals })}
          confirmLabel={t('transfers.markSent')}
          cancelLabel={t('transfers.notYet')}
          onConfirm={async () => {
            await sending.mutateAsync();
            showToast({ message: t('transfers.sent', branchNames) });
          }}
          onClose={() => setIsSending(false)}
        />
      )}
      {isCancelling && (
        <ConfirmSheet
          isDestructive
          title={t('transfers.cancelTitle')}
          message={t(
            transfer.sentAt ? 'transfers.cancelSentMessage' : 'transfers.cancelDraftMessage',
            branchNames,
          )}
          confirmLabel={t('transfers.cancel')}
          cancelLabel={t('transfers.keep')}
          onConfirm={async () => {
            await cancellation.mutateAsync();
            showToast({ message: t('transfers.cancelled') });
          }}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </Screen>
  );
}
