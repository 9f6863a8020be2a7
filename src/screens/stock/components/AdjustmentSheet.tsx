import Big from 'big.js';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { RowGroup } from '../../../components/Card';
import { FormField } from '../../../components/FormField';
import { FormSheet } from '../../../components/FormSheet';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useFormatters } from '../../../context/MemberContext';
import { useShowToast } from '../../../context/ToastContext';
import { getItemName } from '../../../domain/items';
import type { StockQuantity, StockTarget } from '../../../domain/stockTargets';
import { useAdjustStock, useExpectedQty } from '../../../hooks/stock';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import type { StockAdjustmentCreate } from '../../../services/generated';
import { joinParts } from '../../../utils/formatters';
import { formatNumberInput } from '../../../utils/numberInput';
import {
  makePositive,
  makeRequired,
  metersSchema,
  noteSchema,
  piecesSchema,
} from '../../../utils/validation';
import { QtySheet, useDescribeDifference } from '../../shared/QtySheet';
import { MOVEMENT_ICONS } from '../movementIcons';

const REASONS = ['remeasure', 'damage', 'sample', 'end_piece'] as const;

type Reason = (typeof REASONS)[number];

interface AdjustmentSheetProps {
  branchId: string;
  stock: StockQuantity;
  onClose: () => void;
}

export function buildAdjustmentTarget(
  branchId: string,
  { item, roll }: StockTarget,
): Pick<StockAdjustmentCreate, 'branchId' | 'variantId' | 'rollId'> {
  return { branchId, variantId: item.variantId, rollId: roll?.id };
}

/** Asks for the reason of an adjustment, and then for its quantity. */
export function AdjustmentSheet(props: AdjustmentSheetProps): ReactNode {
  const { item } = props.stock;
  const { t } = useTranslation();
  const [reason, setReason] = useState<Reason | null>(null);
  if (reason === 'remeasure') return <RemeasureSheet {...props} />;
  if (reason) return <WriteOffSheet {...props} reason={reason} />;
  return (
    <Sheet title={t('stock.adjustTitle')} subtitle={getItemName(item)} onClose={props.onClose}>
      <RowGroup>
        {REASONS.filter(value => value !== 'end_piece' || item.unit === 'meter').map(value => {
          const name = value === 'remeasure' && item.unit === 'piece' ? 'recount' : value;
          return (
            <ListRow
              key={value}
              {...MOVEMENT_ICONS[value]}
              title={t(`stock.reasons.${name}.title`)}
              subtitle={t(`stock.reasons.${name}.hint`)}
              onPress={() => setReason(value)}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}

export function RemeasureSheet({ branchId, stock, onClose }: AdjustmentSheetProps): ReactNode {
  const { unit } = stock.item;
  const { t } = useTranslation();
  const { formatQty } = useFormatters();
  const showToast = useShowToast();
  const describeDifference = useDescribeDifference(unit);
  const adjustment = useAdjustStock();
  const expectedQty = useExpectedQty(stock.qty, adjustment.error);

  async function saveQty(qty: Big): Promise<void> {
    if (qty.eq(expectedQty)) return showToast({ message: t('stock.difference.none') });
    await adjustment.mutateAsync({
      ...buildAdjustmentTarget(branchId, stock),
      reason: 'remeasure',
      qtyChange: qty.minus(expectedQty).toFixed(),
      expectedQty,
    });
    showToast({ message: t('stock.corrected', { qty: formatQty(qty, unit) }) });
  }

  return (
    <QtySheet
      allowsZero
      target={stock}
      subtitle={t('stock.recordedQty', { qty: formatQty(expectedQty, unit) })}
      describeQty={qty => describeDifference(qty.minus(expectedQty))}
      submitLabel={t(`stock.saveMeasurement.${unit}`)}
      onSubmit={saveQty}
      onClose={onClose}
    />
  );
}

function WriteOffSheet(
  props: AdjustmentSheetProps & { reason: Exclude<Reason, 'remeasure'> },
): ReactNode {
  const { branchId, stock, reason, onClose } = props;
  const { t } = useTranslation();
  const { formatQty } = useFormatters();
  const showToast = useShowToast();
  const adjustment = useAdjustStock();
  const { unit } = stock.item;
  const isFabric = unit === 'meter';
  const availableText = formatQty(stock.qty, unit);
  const qtySchema = makePositive(makeRequired(isFabric ? metersSchema : piecesSchema));
  const form = useValidatedForm(object({ qty: qtySchema, note: noteSchema }), {
    qty: reason === 'end_piece' ? formatNumberInput(stock.qty) : '',
    note: '',
  });

  async function writeOffQty({ qty, note }: { qty: string; note: string }): Promise<boolean> {
    if (new Big(qty).gt(stock.qty)) {
      form.setError('qty', { message: t('sales.onlyLeft', { qty: availableText }) });
      return false;
    }
    const target = buildAdjustmentTarget(branchId, stock);
    await adjustment.mutateAsync({ ...target, reason, qtyChange: `-${qty}`, note });
    showToast({ message: t('stock.writtenOff', { qty: formatQty(qty, unit) }) });
    return true;
  }

  return (
    <FormSheet
      isDestructive
      title={t(`stock.reasons.${reason}.title`)}
      subtitle={joinParts(getItemName(stock.item), t('sales.qtyLeft', { qty: availableText }))}
      form={form}
      submitLabel={t('stock.writeOff')}
      onSubmit={writeOffQty}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="qty"
        next="note"
        kind={isFabric ? 'decimal' : 'integer'}
        autoFocus
        label={t(isFabric ? 'stock.length' : 'stock.pieceCount')}
        suffix={isFabric ? t('common.meterSymbol') : undefined}
      />
      <FormField
        form={form}
        name="note"
        label={t('common.note')}
        placeholder={t('common.optional')}
      />
    </FormSheet>
  );
}
