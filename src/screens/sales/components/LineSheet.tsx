import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { NumberPad } from '../../../components/NumberPad';
import { ScannerInput } from '../../../components/ScannerInput';
import { SelectSheet } from '../../../components/SelectField';
import { Sheet } from '../../../components/Sheet';
import { Swatch } from '../../../components/Swatch';
import { useDependencies } from '../../../context/DependenciesContext';
import { useFormatters, useMember } from '../../../context/MemberContext';
import { type Catalogue, type CodeMatch, findByCode, findItem } from '../../../domain/catalogue';
import { computeLongestCut, findQtyError, pickSmallestSufficient } from '../../../domain/cuts';
import { listStockSources } from '../../../domain/draftPricing';
import { computeTotalQty, getItemName } from '../../../domain/items';
import { type LineDiscount, priceLine } from '../../../domain/pricing';
import { type DraftLine, upsertLine } from '../../../domain/slipDraft';
import { useSlipDrafts } from '../../../hooks/slipDrafts';
import { QTY_LIMITS, useNumberEntry } from '../../../hooks/useNumberEntry';
import { useSheet } from '../../../hooks/useSheet';
import { ZERO } from '../../../utils/decimal';
import { joinParts } from '../../../utils/formatters';
import { formatNumberInput } from '../../../utils/numberInput';
import { EndPieceNotice } from '../../shared/EndPieceNotice';
import { useDiscountLabel } from '../useDiscountLabel';
import { useRemoveLine } from '../useRemoveLine';
import { useSourceLabels } from '../useSourceLabels';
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
  lineId: string;
  /** Called with the code of the next item, when it is scanned while the sheet is open. */
  onCode: (code: string) => void;
  onClose: () => void;
}

/** Asks for a cut's meters and roll, or for a number of pieces. */
export function LineSheet(props: LineSheetProps): ReactNode {
  const { catalogue, target, lineId, onCode, onClose } = props;
  const { line } = target;
  const item = findItem(catalogue, target.item.variantId) ?? target.item;
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { branch } = useMember();
  const { haptics } = useDependencies();
  const { describeSource, describeAvailable } = useSourceLabels(item.unit);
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

  const otherLines = drafts.draft?.lines.filter(({ id }) => id !== lineId) ?? [];
  const sources = listStockSources(item, otherLines);
  const source = sources.find(({ roll }) => (roll?.id ?? null) === chosenRollId) ??
    pickSmallestSufficient(sources, entry.value) ?? { roll: null, available: ZERO };
  const pricingLine = { qty: entry.value.toFixed(), unitPrice: item.price };
  const { lineTotal } = priceLine({ ...pricingLine, ...discount });
  const isValid = !findQtyError(entry.value, item.unit, source.available) && lineTotal.gte(0);
  const isOutOfStock = computeTotalQty(item).eq(0);

  function saveLine(): void {
    const saved = {
      id: lineId,
      variantId: item.variantId,
      rollId: source.roll?.id ?? null,
      rollNo: source.roll?.rollNo ?? null,
      qty: pricingLine.qty,
      ...discount,
    };
    drafts.update(({ lines }) => ({ lines: upsertLine(lines, saved) }));
    onClose();
  }

  /** The same price tag counts one more piece. Any other code accepts this line first. */
  function handleCode(code: string): void {
    if (item.unit === 'piece' && findByCode(catalogue, code)?.item === item) {
      haptics.signalSuccess();
      return entry.suggest(entry.value.plus(1).toFixed());
    }
    if (isValid) saveLine();
    else if (entry.value.eq(0) || source.available.eq(0)) onClose();
    else return haptics.signalFailure();
    onCode(code);
  }

  const header = { title: getItemName(item), leading: <Swatch item={item} size={48} /> };
  const scannerInput = <ScannerInput isActive={!sheet.name} onCode={handleCode} />;
  if (!line && source.roll && computeLongestCut(source.roll.remainingMeters).eq(0)) {
    return (
      <Sheet
        {...header}
        subtitle={joinParts(describeSource(source), describeAvailable(source))}
        onClose={onClose}
      >
        <EndPieceNotice
          roll={{ ...source.roll, branchId: branch.id, variantId: item.variantId }}
          onWrittenOff={onClose}
        />
        {scannerInput}
      </Sheet>
    );
  }

  const footer = (
    <>
      <NumberPad hasDecimalPoint={item.unit === 'meter'} onKeyPress={entry.pressKey} />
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
    </>
  );

  return (
    <Sheet
      {...header}
      subtitle={
        isOutOfStock
          ? undefined
          : joinParts(describeSource(source), describeAvailable(source), discountLabel)
      }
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
      {scannerInput}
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
