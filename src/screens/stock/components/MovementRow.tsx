import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useFormatters } from '../../../context/MemberContext';
import type { MovementKind, StockMovementRead, Unit } from '../../../services/generated';
import type { Tone } from '../../../theme';
import { joinParts } from '../../../utils/formatters';

const KIND_ICONS: Record<MovementKind, { icon: IconName; tone: Tone }> = {
  opening: { icon: 'cube-outline', tone: 'success' },
  sale: { icon: 'cut-outline', tone: 'brand' },
  void: { icon: 'arrow-undo-outline', tone: 'neutral' },
  return: { icon: 'arrow-undo-outline', tone: 'neutral' },
  cancelled_cut: { icon: 'cut-outline', tone: 'neutral' },
  receipt: { icon: 'cube-outline', tone: 'success' },
  receipt_correction: { icon: 'create-outline', tone: 'warning' },
  transfer_out: { icon: 'swap-horizontal-outline', tone: 'brand' },
  transfer_in: { icon: 'swap-horizontal-outline', tone: 'success' },
  transfer_return: { icon: 'swap-horizontal-outline', tone: 'neutral' },
  transfer_shortage: { icon: 'alert-circle-outline', tone: 'danger' },
  damage: { icon: 'warning-outline', tone: 'danger' },
  sample: { icon: 'color-palette-outline', tone: 'warning' },
  remeasure: { icon: 'resize-outline', tone: 'warning' },
  end_piece: { icon: 'trash-outline', tone: 'warning' },
  stocktake: { icon: 'clipboard-outline', tone: 'warning' },
};

interface MovementRowProps {
  movement: StockMovementRead;
  unit: Unit;
  showsRoll?: boolean;
}

export function MovementRow({ movement, unit, showsRoll = false }: MovementRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatQty, formatQtyChange } = useFormatters();
  const kind = movement.kind === 'sale' && unit === 'meter' ? 'cut' : movement.kind;
  return (
    <ListRow
      {...KIND_ICONS[movement.kind]}
      title={t(`stock.movements.${kind}`, { number: movement.documentNumber })}
      subtitle={joinParts(formatDateTime(movement.at), showsRoll && movement.rollNo, movement.note)}
      value={formatQtyChange(movement.qtyChange, unit)}
      valueCaption={formatQty(movement.qtyAfter, unit)}
    />
  );
}
