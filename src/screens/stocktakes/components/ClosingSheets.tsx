import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useShowToast } from '../../../context/ToastContext';
import { useCancelStocktake } from '../../../hooks/stocktakes';
import type { StocktakeRead } from '../../../services/generated';
import { UncountedBanner } from './UncountedBanner';

interface ClosingSheetProps {
  stocktake: StocktakeRead;
  onClose: () => void;
}

export function PostSheet({
  stocktake,
  onPost,
  onClose,
}: ClosingSheetProps & { onPost: () => Promise<unknown> }): ReactNode {
  const { differenceCount, uncountedCount } = stocktake;
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (
    <ConfirmSheet
      title={t('stocktakes.postTitle')}
      message={
        differenceCount > 0
          ? t('stocktakes.postMessage', { count: differenceCount })
          : t('stocktakes.postNothingMessage')
      }
      confirmLabel={t('stocktakes.confirmPost')}
      cancelLabel={t('stocktakes.keepCounting')}
      onConfirm={() => onPost().then(() => showToast({ message: t('stocktakes.posted') }))}
      onClose={onClose}
    >
      {uncountedCount > 0 && <UncountedBanner count={uncountedCount} />}
    </ConfirmSheet>
  );
}

export function CancelSheet({ stocktake, onClose }: ClosingSheetProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const cancellation = useCancelStocktake(stocktake.id);
  return (
    <ConfirmSheet
      isDestructive
      title={t('stocktakes.cancelTitle')}
      message={t('stocktakes.cancelMessage')}
      confirmLabel={t('stocktakes.cancel')}
      cancelLabel={t('stocktakes.keepCounting')}
      onConfirm={async () => {
        await cancellation.mutateAsync();
        showToast({ message: t('stocktakes.cancelled') });
      }}
      onClose={onClose}
    />
  );
}
