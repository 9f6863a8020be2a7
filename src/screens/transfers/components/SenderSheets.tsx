import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useFormatters } from '../../../context/MemberContext';
import { useShowToast } from '../../../context/ToastContext';
import { listUnitQuantities } from '../../../domain/stockTargets';
import { useCancelTransfer } from '../../../hooks/transfers';
import type { TransferRead } from '../../../services/generated';
import { useBranchNames } from '../useBranchNames';

interface SenderSheetProps {
  transfer: TransferRead;
  onClose: () => void;
}

interface SendSheetProps extends SenderSheetProps {
  onSend: () => Promise<unknown>;
}

export function SendSheet({ transfer, onSend, onClose }: SendSheetProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const branchNames = useBranchNames(transfer);
  const totals = useFormatters().formatQtyTotals(listUnitQuantities(transfer.lines));
  return (
    <ConfirmSheet
      title={t('transfers.sendTitle', branchNames)}
      message={t('transfers.sendMessage', { ...branchNames, totals })}
      confirmLabel={t('transfers.markSent')}
      cancelLabel={t('transfers.notYet')}
      onConfirm={async () => {
        await onSend();
        showToast({ message: t('transfers.sent', branchNames) });
      }}
      onClose={onClose}
    />
  );
}

export function CancelSheet({ transfer, onClose }: SenderSheetProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const branchNames = useBranchNames(transfer);
  const cancellation = useCancelTransfer(transfer.id);
  return (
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
      onClose={onClose}
    />
  );
}
