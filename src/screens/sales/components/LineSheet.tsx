import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { SelectSheet } from '../../../components/SelectField';
import { Sheet } from '../../../components/Sheet';
import { Swatch } from '../../../components/Swatch';
import { useFormatters } from '../../../context/MemberContext';
import { type Catalogue, type CodeMatch, findItem } from '../../../domain/catalogue';
import { findQtyError, pickSmallestSufficient } from '../../../domain/cuts';
import { listStockSources, type StockSource } from '../../../domain/draftPricing';
import { computeTotalQty, getItemName } from '../../../domain/items';
import { type LineDiscount, priceLine } from '../../../domain/pricing';
import { type DraftLine, upsertLine } from '../../../domain/slipDraft';
import { useSlipDrafts } from '../../../hooks/slipDrafts';
import { QTY_LIMITS, useNumberEntry } from '../../../hooks/useNumberEntry';
import { useSheet } from '../../../hooks/useSheet';
import { ZERO } from '../../../utils/decimal';
import { joinParts } from '../../../utils/formatters';
import { formatNumberInput } from '../../../utils/numberInput';
import { useDiscountLabel } from '../useDiscountLabel';
import { useRemoveLine } from '../useRemoveLine';
import { DiscountSheet } from './DiscountSheet';
import { OutOfStockNotice } from './OutOfStockNotice';
import { QtyEntry } from './QtyEntry';

/** What to put on the slip or, with `line`, the line to edit. */
export interface LineTarget extends CodeMatch {
  line?: DraftLine;
}

interface LineSheetProps {
  catalogue: Catalogue;
  target: LineTarget;
  onClose: () => void;
}

/** Asks for a cut's meters and roll, or for a number of pieces. */
export function LineSheet({ catalogue, target, onClose }: LineSheetProps): ReactNode {
  const { line } = target;
  const item = findItem(catalogue, target.item.variantId) ?? target.item;
  const { t } = useTranslation();
  const { formatMoney, formatQty } = useFormatters();
  const drafts = useSlipDrafts();
  const removeLine = useRemoveLine();
  const sheet = useSheet<'rolls' | 'discount'>();
  const entry = useNumberEntry(
    formatNumberInput(line?.qty ?? (item.unit === 'piece' ? '1' : '')),
    QTY_LIMITS,
  );
  const [discount, setDiscount] = useState<LineDiscount>({
    discount: line?.discount,
    discountPercent: line?.discountPercent,
  });
  const discountLabel = useDiscountLabel(discount);
  // Undefined follows the typed length, and null is the stock that is not on a roll.
  const [chosenRollId, setChosenRollId] = useState(line ? line.rollId : target.roll?.id);

  const otherLines = drafts.draft?.lines.filter(({ id }) => id !== line?.id) ?? [];
  const sources = listStockSources(item, otherLines);
  const source = sources.find(({ roll }) => (roll?.id ?? null) === chosenRollId) ??
    pickSmallestSufficient(sources, entry.value) ?? { roll: null, available: ZERO };
  const pricingLine = { qty: entry.value.toFixed(), unitPrice: item.price };
  const { lineTotal } = priceLine({ ...pricingLine, ...discount });
  const isValid = !findQtyError(entry.value, item.unit, source.available) && lineTotal.gte(0);
  const isOutOfStock = computeTotalQty(item).eq(0);

  function describeSource({ roll }: StockSource): string {
    if (!roll) return item.unit === 'meter' ? t('sales.notOnRoll') : '';
    const { rollNo, dyeLot, isRemnant } = roll;
    return joinParts(
      t('common.roll', { rollNo }),
      dyeLot && t('common.dyeLot', { dyeLot }),
      isRemnant && t('common.remnant'),
    );
  }

  const describeAvailable = ({ available }: StockSource): string =>
    t('sales.qtyLeft', { qty: formatQty(available, item.unit) });

  function saveLine(): void {
    const saved = {
      id: line?.id ?? generateUuid(),
      variantId: item.variantId,
      rollId: source.roll?.id ?? null,
      rollNo: source.roll?.rollNo ?? null,
      qty: pricingLine.qty,
      ...discount,
    };
    drafts.update(({ lines }) => ({ lines: upsertLine(lines, saved) }));
    onClose();
  }

  const footer = (
    <Row gap="sm">
      {line && (
        <IconButton
          icon="trash-outline"
          label={t('sales.removeLine')}
          onPress={() => {
            removeLine(line);
            onClose();
          }}
        />
      )}
      <IconButton
        icon={discountLabel ? 'pricetag' : 'pricetag-outline'}
        label={t('sales.lineDiscount')}
        onPress={() => sheet.open('discount')}
      />
      <Button
        fills
        label={joinParts(
          t(line ? 'common.save' : `sales.add.${item.unit}`),
          isValid && formatMoney(lineTotal),
        )}
        isDisabled={!isValid}
        onPress={saveLine}
      />
    </Row>
  );

  return (
    <Sheet
      title={getItemName(item)}
      subtitle={
        isOutOfStock
          ? undefined
          : joinParts(describeSource(source), describeAvailable(source), discountLabel)
      }
      leading={<Swatch item={item} size={48} />}
      trailing={
        sources.length > 1 && (
          <Chip
            label={t('common.rollCount', { count: item.rolls.length })}
            trailingIcon="chevron-down"
            onPress={() => sheet.open('rolls')}
          />
        )
      }
      footer={(line !== undefined || !isOutOfStock) && footer}
      onClose={onClose}
    >
      {isOutOfStock ? (
        <OutOfStockNotice item={item} />
      ) : (
        <QtyEntry item={item} source={source} entry={entry} isOverDiscounted={lineTotal.lt(0)} />
      )}
      {sheet.name === 'rolls' && (
        <SelectSheet
          title={t('sales.whichRoll')}
          options={sources.map(option => ({
            value: option.roll?.id ?? null,
            label: describeAvailable(option),
            subtitle: describeSource(option),
          }))}
          value={source.roll?.id ?? null}
          onChange={setChosenRollId}
          onClose={sheet.close}
        />
      )}
      {sheet.name === 'discount' && (
        <DiscountSheet
          title={t('sales.lineDiscount')}
          kinds={['discountPercent', 'discount']}
          lines={[pricingLine]}
          value={discount}
          onChange={setDiscount}
          onClose={sheet.close}
        />
      )}
    </Sheet>
  );
}
