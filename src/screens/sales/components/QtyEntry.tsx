import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { ChipGroup } from '../../../components/Chip';
import { NumberDisplay } from '../../../components/NumberDisplay';
import { RollGauge } from '../../../components/RollGauge';
import { useFormatters, useMember } from '../../../context/MemberContext';
import { computeLongestCut, findQtyError } from '../../../domain/cuts';
import { type StockSource, sumLineQty } from '../../../domain/draftPricing';
import { listPagedItems } from '../../../hooks/paging';
import { useSlipDrafts } from '../../../hooks/slipDrafts';
import { usePendingSlips } from '../../../hooks/slips';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import type { NumberEntry } from '../../../hooks/useNumberEntry';
import type { CatalogueItem } from '../../../services/generated';

const COMMON_QUANTITIES = { meter: ['1', '2.5', '3.5', '5'], piece: ['1', '2', '3', '4', '5'] };
const HEIGHT_WITH_GAUGE = 620;

interface QtyEntryProps {
  item: CatalogueItem;
  source: StockSource;
  entry: NumberEntry;
  isOverDiscounted: boolean;
}

/** The typed quantity with what it leaves, and shortcuts to common quantities. */
export function QtyEntry({ item, source, entry, isOverDiscounted }: QtyEntryProps): ReactNode {
  const { roll, available } = source;
  const { t } = useTranslation();
  const { formatQty } = useFormatters();
  const hasRoomForGauge = !useIsShortScreen(HEIGHT_WITH_GAUGE);
  const draftId = useSlipDrafts().draft?.id;
  const pendingSlips = usePendingSlips(useMember().branch.id);
  const otherSlips = listPagedItems(pendingSlips).filter(slip => slip.id !== draftId);
  const pendingQty = sumLineQty(
    otherSlips.flatMap(slip => slip.lines),
    item.variantId,
    roll?.id ?? null,
  );
  const options = COMMON_QUANTITIES[item.unit].map(value => ({ value, label: value }));
  if (roll)
    options.push({ value: computeLongestCut(available).toFixed(), label: t('sales.restOfRoll') });

  function findErrorMessage(): string | null {
    if (entry.value.eq(0)) return null;
    const error = findQtyError(entry.value, item.unit, available);
    if (error === 'exceedsStock') {
      return t(roll ? 'sales.onlyLeftOnRoll' : 'sales.onlyLeft', {
        qty: formatQty(available, item.unit),
      });
    }
    if (error) return t(`sales.cutErrors.${error}`);
    return isOverDiscounted ? t('errors.discount_too_large') : null;
  }

  const errorMessage = findErrorMessage();
  return (
    <>
      <NumberDisplay
        text={entry.text}
        unit={item.unit === 'meter' ? t('common.meterSymbol') : undefined}
        isInvalid={errorMessage !== null}
        message={
          errorMessage ??
          t('sales.leaves', { qty: formatQty(available.minus(entry.value), item.unit) })
        }
      />
      {roll && hasRoomForGauge && (
        <RollGauge
          initialMeters={Number(roll.initialMeters)}
          remainingMeters={available.toNumber()}
          cutMeters={entry.value.toNumber()}
        />
      )}
      {pendingQty.gt(0) && (
        <AppText preset="caption" color="warning">
          {t('sales.askedByOthers', { qty: formatQty(pendingQty, item.unit) })}
        </AppText>
      )}
      <ChipGroup options={options} value={entry.text} onChange={entry.suggest} />
    </>
  );
}
