import type { IconName } from '../../components/Icon';
import type { MovementKind } from '../../services/generated';
import type { Tone } from '../../theme';

/** A sale of fabric is shown as a cut, and a re-measurement of pieces as a recount. */
export type MovementDisplayKind = MovementKind | 'cut' | 'recount';

export const MOVEMENT_ICONS: Record<MovementDisplayKind, { icon: IconName; tone: Tone }> = {
  opening: { icon: 'cube-outline', tone: 'success' },
  sale: { icon: 'receipt-outline', tone: 'brand' },
  cut: { icon: 'cut-outline', tone: 'brand' },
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
  recount: { icon: 'calculator-outline', tone: 'warning' },
  end_piece: { icon: 'trash-outline', tone: 'warning' },
  stocktake: { icon: 'clipboard-outline', tone: 'warning' },
};
