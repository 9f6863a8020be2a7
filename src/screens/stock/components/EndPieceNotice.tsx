import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useFormatters } from '../../../context/MemberContext';
import { useShowToast } from '../../../context/ToastContext';
import { useAdjustStock } from '../../../hooks/stock';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { RollRead } from '../../../services/generated';
import { buildAdjustmentTarget } from '../adjustments';

/** Offers to write off, in one tap, a remainder that is too short to sell. */
export function EndPieceNotice({ roll }: { roll: RollRead }): ReactNode {
  const { item, branchId, remainingMeters } = roll;
  const { t } = useTranslation();
  const showToast = useShowToast();
  const adjustment = useAdjustStock();
  const qty = useFormatters().formatMeters(remainingMeters);
  const writeOff = useAsyncAction(async () => {
    await adjustment.mutateAsync({
      ...buildAdjustmentTarget(branchId, { item, roll }),
      reason: 'end_piece',
      qtyChange: `-${remainingMeters}`,
      expectedQty: remainingMeters,
    });
    showToast({ message: t('stock.writtenOff', { qty }) });
  });
  return (
    <>
      <AppText preset="caption" color="textSecondary" align="center">
        {t('stock.tooShortToSell')}
      </AppText>
      <ErrorBanner error={writeOff.error} />
      <Button
        icon="trash-outline"
        label={t('stock.writeOffRest', { qty })}
        isLoading={writeOff.isRunning}
        onPress={writeOff.run}
      />
    </>
  );
}
