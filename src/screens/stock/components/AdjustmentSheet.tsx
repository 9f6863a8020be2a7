import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Swatch } from '../../../components/Swatch';
import { getItemName } from '../../../domain/items';
import { useRollReceipt } from '../../../hooks/goodsReceipts';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Unit } from '../../../services/generated';
import type { AdjustmentSheetProps } from '../adjustments';
import { MOVEMENT_ICONS } from '../movementIcons';
import { RemeasureSheet } from './RemeasureSheet';
import { WriteOffSheet } from './WriteOffSheet';

type Reason = 'remeasure' | 'recount' | 'damage' | 'sample' | 'end_piece';

const REASONS_BY_UNIT: Record<Unit, Reason[]> = {
  meter: ['remeasure', 'damage', 'sample', 'end_piece'],
  piece: ['recount', 'damage', 'sample'],
};

/** Asks for the reason of an adjustment, and then for its quantity. */
export function AdjustmentSheet(props: AdjustmentSheetProps): ReactNode {
  const { item, roll } = props.stock;
  const { t } = useTranslation();
  const [reason, setReason] = useState<Reason | null>(null);
  if (reason === 'remeasure' || reason === 'recount') return <RemeasureSheet {...props} />;
  if (reason) return <WriteOffSheet {...props} reason={reason} />;
  return (
    <Sheet
      title={getItemName(item)}
      subtitle={t('stock.adjustTitle')}
      leading={<Swatch item={item} />}
      onClose={props.onClose}
    >
      <RowGroup>
        {REASONS_BY_UNIT[item.unit].map(value => (
          <ListRow
            key={value}
            {...MOVEMENT_ICONS[value]}
            title={t(`stock.reasons.${value}.title`)}
            subtitle={t(`stock.reasons.${value}.hint`)}
            onPress={() => setReason(value)}
          />
        ))}
      </RowGroup>
      {roll && <ShortMeasureLink rollId={roll.id} onClose={props.onClose} />}
    </Sheet>
  );
}

/** A supplier's short measure corrects the goods receipt and its payable, and is no write-off. */
function ShortMeasureLink({ rollId, onClose }: { rollId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const receipt = useRollReceipt(rollId);
  if (!receipt) return null;
  return (
    <RowGroup>
      <ListRow
        {...MOVEMENT_ICONS.receipt_correction}
        title={t('stock.reasons.shortMeasure.title')}
        subtitle={t('stock.reasons.shortMeasure.hint')}
        onPress={() => {
          onClose();
          navigation.navigate('CorrectReceipt', { receiptId: receipt.id, rollId });
        }}
      />
    </RowGroup>
  );
}
