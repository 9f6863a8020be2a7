import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { ChipGroup } from '../../../components/Chip';
import { useFormatters } from '../../../context/MemberContext';
import { sumLineQty } from '../../../domain/draftPricing';
import type { StockTarget } from '../../../domain/stockTargets';
import { listPagedItems } from '../../../hooks/paging';
import { usePendingSlips } from '../../../hooks/slips';
import { useRecordCount, useRemoveCount, useStoredCount } from '../../../hooks/stocktakes';
import { useExpectedQty } from '../../../hooks/useExpectedQty';
import type { StocktakeRead } from '../../../services/generated';
import { QtySheet } from '../../shared/QtySheet';
import { useDescribeDifference } from '../../shared/useDescribeDifference';

interface CountSheetProps {
  stocktake: StocktakeRead;
  target: StockTarget;
  recordedQty: string;
  onNextCode: (code: string) => void;
  onClose: () => void;
}

/** Asks what was found of a roll or an item. A roll starts at its recorded length. */
export function CountSheet({
  stocktake,
  target,
  recordedQty,
  onNextCode,
  onClose,
}: CountSheetProps): ReactNode {
  const { variantId, unit } = target.item;
  const rollId = target.roll?.id;
  const { t } = useTranslation();
  const { formatQty } = useFormatters();
  const describeDifference = useDescribeDifference(unit);
  const storedCount = useStoredCount(stocktake.id, variantId, rollId);
  const recordCount = useRecordCount(stocktake.id);
  const removeCount = useRemoveCount();
  const expectedQty = useExpectedQty(recordedQty, recordCount.error);
  const [isAddition, setIsAddition] = useState(false);
  const pendingSlips = listPagedItems(usePendingSlips(stocktake.branchId));
  const pendingQty = sumLineQty(
    pendingSlips.flatMap(slip => slip.lines),
    variantId,
    rollId ?? null,
  );

  return (
    <QtySheet
      allowsZero
      target={target}
      subtitle={t('stock.recordedQty', { qty: formatQty(expectedQty, unit) })}
      initialQty={rollId && recordedQty}
      describeQty={qty =>
        describeDifference(
          storedCount && isAddition ? qty.plus(storedCount.difference) : qty.minus(expectedQty),
        )
      }
      submitLabel={t(`stock.saveMeasurement.${unit}`)}
      onSubmit={qty =>
        recordCount.mutateAsync({ variantId, rollId, qty: qty.toFixed(), isAddition, expectedQty })
      }
      onRemove={storedCount && (() => removeCount.mutateAsync(storedCount.id))}
      onNextCode={onNextCode}
      onClose={onClose}
    >
      {pendingQty.gt(0) && (
        <AppText preset="caption" color="warning">
          {t('stocktakes.includePending', { qty: formatQty(pendingQty, unit) })}
        </AppText>
      )}
      {storedCount && (
        <AppText preset="caption" color="textSecondary">
          {t('stocktakes.countedBy', {
            qty: formatQty(storedCount.qty, unit),
            name: storedCount.countedByName,
          })}
        </AppText>
      )}
      {storedCount && !rollId && (
        <ChipGroup
          options={[
            { value: false, label: t('stocktakes.replaceCount') },
            { value: true, label: t('stocktakes.addToCount') },
          ]}
          value={isAddition}
          onChange={setIsAddition}
        />
      )}
    </QtySheet>
  );
}
