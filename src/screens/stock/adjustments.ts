import type { StockQuantity, StockTarget } from '../../domain/stockTargets';
import type { StockAdjustmentCreate } from '../../services/generated';

export interface AdjustmentSheetProps {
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
