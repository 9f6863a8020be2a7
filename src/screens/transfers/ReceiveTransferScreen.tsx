import type { StaticScreenProps } from '@react-navigation/native';
import Big from 'big.js';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { Row } from '../../components/Layout';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { useDependencies } from '../../context/DependenciesContext';
import { useFormatters, useMember } from '../../context/MemberContext';
import type { Toast } from '../../context/ToastContext';
import { getItemName } from '../../domain/items';
import { useTransfer } from '../../hooks/transfers';
import { useSavedEntry } from '../../hooks/useSavedEntry';
import { useSheet } from '../../hooks/useSheet';
import type { TransferLineRead, TransferRead } from '../../services/generated';
import { BatchScanner } from '../shared/BatchScanner';
import { ProgressCard } from '../shared/ProgressCard';
import { ConfirmReceiptSheet, ReceivedQtySheet } from './components/ReceivingSheets';
import { TransferLineRow } from './components/TransferLineRow';
import { findLineByCode, listShortLines } from './receiving';
import { useRequireStatus } from './useRequireStatus';

export function ReceiveTransferScreen({
  route,
}: StaticScreenProps<{ transferId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('transfers.receive')} query={useTransfer(route.params.transferId)}>
      {transfer => <ReceivingView transfer={transfer} />}
    </QueryScreen>
  );
}

function ReceivingView({ transfer }: { transfer: TransferRead }): ReactNode {
  const { t } = useTranslation();
  const { getBranch } = useMember();
  const { formatQty, formatNumber } = useFormatters();
  const { haptics } = useDependencies();
  const entry = useSavedEntry<Record<string, string>>(`transferReceipt:${transfer.id}`);
  const [editedLine, setEditedLine] = useState<TransferLineRead | null>(null);
  const sheet = useSheet<'camera' | 'confirm'>();
  const lines = transfer.lines.map(line => ({
    ...line,
    receivedQty: entry.value?.[line.id] ?? null,
  }));
  const checkedCount = lines.filter(line => line.receivedQty !== null).length;
  const progress = t('transfers.checkedProgress', { checked: checkedCount, total: lines.length });
  useRequireStatus(transfer, 'sent');

  function saveQty(line: TransferLineRead, qty: Big): void {
    entry.save({ ...entry.value, [line.id]: qty.toFixed() });
  }

  function markRestArrived(): void {
    entry.save(Object.fromEntries(lines.map(line => [line.id, line.receivedQty ?? line.qty])));
  }

  function refuseCode(message: string): Toast {
    haptics.signalFailure();
    return { tone: 'danger', message };
  }

  function checkCode(code: string): Toast | undefined {
    const line = findLineByCode(lines, code);
    if (!line) return refuseCode(t('transfers.notOnTransfer'));
    const { item, roll } = line;
    if (!roll && item.unit === 'meter') {
      setEditedLine(line);
      return undefined;
    }
    const name = getItemName(item);
    const total = formatQty(line.qty, item.unit);
    const qty = roll ? new Big(line.qty) : new Big(line.receivedQty ?? 0).plus(1);
    if (qty.gt(line.qty)) return refuseCode(t('transfers.moreThanSent', { total }));
    haptics.signalSuccess();
    saveQty(line, qty);
    if (roll) return { message: t('transfers.rollArrived', { rollNo: roll.rollNo }) };
    return { message: t('transfers.piecesArrived', { name, qty: formatNumber(qty), total }) };
  }

  function renderSheet(): ReactNode {
    if (editedLine) {
      return (
        <ReceivedQtySheet
          line={editedLine}
          onSubmit={qty => saveQty(editedLine, qty)}
          onClose={() => setEditedLine(null)}
        />
      );
    }
    if (sheet.name !== 'confirm') return null;
    const shortLines = checkedCount === 0 ? [] : listShortLines(lines);
    return (
      <ConfirmReceiptSheet
        transfer={transfer}
        shortLines={shortLines}
        onReceived={entry.clear}
        onClose={sheet.close}
      />
    );
  }

  const header = (
    <ProgressCard
      title={progress}
      completedCount={checkedCount}
      totalCount={lines.length}
      hint={t('transfers.receiveHint')}
    />
  );

  return (
    <Screen
      title={t('transfers.receiveTitle', { number: transfer.number })}
      subtitle={t('transfers.otherBranch.incoming', {
        branch: getBranch(transfer.fromBranch).name,
      })}
      footer={
        <>
          {checkedCount > 0 && checkedCount < lines.length && (
            <Button
              variant="text"
              icon="checkmark-done"
              label={t('transfers.restArrived')}
              onPress={markRestArrived}
            />
          )}
          <Row gap="sm">
            <Button
              variant="secondary"
              icon="barcode-outline"
              label={t('common.scan')}
              onPress={() => sheet.open('camera')}
            />
            <Button
              fills
              label={t(checkedCount === 0 ? 'transfers.receiveAll' : 'transfers.finish')}
              onPress={() => sheet.open('confirm')}
            />
          </Row>
        </>
      }
    >
      <CardList
        items={lines}
        getKey={line => line.id}
        renderItem={line => <TransferLineRow line={line} onPress={() => setEditedLine(line)} />}
        header={header}
      />
      <BatchScanner
        isCameraOpen={sheet.name === 'camera'}
        sheet={renderSheet()}
        onCode={checkCode}
        onCloseCamera={sheet.close}
      />
    </Screen>
  );
}
