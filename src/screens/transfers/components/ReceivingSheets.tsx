import type Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useFormatters } from '../../../context/MemberContext';
import { useShowToast } from '../../../context/ToastContext';
import { useReceiveTransfer } from '../../../hooks/transfers';
import type { TransferLineRead, TransferRead } from '../../../services/generated';
import { QtySheet } from '../../shared/QtySheet';
import { useDescribeDifference } from '../../shared/useDescribeDifference';
import type { ShortLine } from '../receiving';
import { useBranchNames } from '../useBranchNames';
import { TransferLineRow } from './TransferLineRow';

interface ReceivedQtySheetProps {
  line: TransferLineRead;
  onSubmit: (qty: Big) => void;
  onClose: () => void;
}

export function ReceivedQtySheet({ line, ...sheetProps }: ReceivedQtySheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatQty } = useFormatters();
  const describeDifference = useDescribeDifference(line.item.unit);
  return (
    <QtySheet
      allowsZero
      target={line}
      subtitle={t('transfers.sentQty', { qty: formatQty(line.qty, line.item.unit) })}
      initialQty={line.receivedQty ?? line.qty}
      maxQty={line.qty}
      describeQty={qty => describeDifference(qty.minus(line.qty))}
      submitLabel={t('transfers.saveArrived')}
      {...sheetProps}
    />
  );
}

interface ConfirmReceiptSheetProps {
  transfer: TransferRead;
  shortLines: ShortLine[];
  onReceived: () => void;
  onClose: () => void;
}

export function ConfirmReceiptSheet({
  transfer,
  shortLines,
  onReceived,
  onClose,
}: ConfirmReceiptSheetProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const receipt = useReceiveTransfer(transfer.id);
  const outcome = shortLines.length > 0 ? 'short' : 'full';
  const branchNames = useBranchNames(transfer);

  async function confirmReceipt(): Promise<void> {
    const lines = shortLines.map(({ id, receivedQty }) => ({ lineId: id, receivedQty }));
    await receipt.mutateAsync({ lines });
    onReceived();
    showToast({ message: t('transfers.received') });
  }

  return (
    <ConfirmSheet
      title={t(`transfers.receipt.${outcome}.title`)}
      message={t(`transfers.receipt.${outcome}.message`, branchNames)}
      confirmLabel={t(`transfers.receipt.${outcome}.confirm`)}
      cancelLabel={t('transfers.keepChecking')}
      onConfirm={confirmReceipt}
      onClose={onClose}
    >
      {outcome === 'short' && (
        <RowGroup>
          {shortLines.map(line => (
            <TransferLineRow key={line.id} line={line} />
          ))}
        </RowGroup>
      )}
    </ConfirmSheet>
  );
}
