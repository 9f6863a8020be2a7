import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useFormatters } from '../../context/MemberContext';
import { useShowToast } from '../../context/ToastContext';
import { useAdjustStock, useCanManageStock } from '../../hooks/stock';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { RollRead } from '../../services/generated';

interface EndPieceNoticeProps {
  roll: Pick<RollRead, 'id' | 'branchId' | 'variantId' | 'remainingMeters'>;
  onWrittenOff?: () => void;
}

/** Says that a remainder is too short to sell, and offers those who may a one-tap write-off. */
export function EndPieceNotice({ roll, onWrittenOff }: EndPieceNoticeProps): ReactNode {
  const { branchId, variantId, remainingMeters } = roll;
  const { t } = useTranslation();
  const showToast = useShowToast();
  const adjustment = useAdjustStock();
  const canWriteOff = useCanManageStock(branchId);
  const qty = useFormatters().formatMeters(remainingMeters);
  const writeOff = useAsyncAction(async () => {
    await adjustment.mutateAsync({
      branchId,
      variantId,
      rollId: roll.id,
      reason: 'end_piece',
      qtyChange: `-${remainingMeters}`,
      expectedQty: remainingMeters,
    });
    showToast({ message: t('stock.writtenOff', { qty }) });
    onWrittenOff?.();
  });
  return (
    <>
      <Banner
        icon="cut-outline"
        title={t('stock.tooShortToSell')}
        message={canWriteOff ? undefined : t('stock.tooShortToSellHint')}
      />
      <ErrorBanner error={writeOff.error} />
      {canWriteOff && (
        <Button
          icon="trash-outline"
          label={t('stock.writeOffRest', { qty })}
          isLoading={writeOff.isRunning}
          onPress={writeOff.run}
        />
      )}
    </>
  );
}
