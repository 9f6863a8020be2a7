import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../hooks/useAsyncAction';
import { AppText } from './AppText';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes once this has finished, and shows its error if it fails. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
  const { title, message, confirmLabel, cancelLabel, isDestructive, onConfirm, onClose } = props;
  const { t } = useTranslation();
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });
  const footer = (
    <>
      <ErrorBanner error={confirmation.error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={confirmation.isRunning}
        onPress={confirmation.run}
      />
      <Button variant="neutral" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <AppText color="textSecondary">{message}</AppText>
      {props.children}
    </Sheet>
  );
}

export function DiscardSheet(props: Pick<ConfirmSheetProps, 'onConfirm' | 'onClose'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isDestructive
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      {...props}
    />
  );
}
