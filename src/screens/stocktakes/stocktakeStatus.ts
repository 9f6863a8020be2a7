import Big from 'big.js';

import type { StocktakeRead, StocktakeStatus } from '../../services/generated';
import type { Tone } from '../../theme';

export const STOCKTAKE_STATUS_TONES: Record<StocktakeStatus, Tone> = {
  open: 'warning',
  posted: 'success',
  cancelled: 'neutral',
};

export function getDifferenceKind(stocktake: StocktakeRead): 'none' | 'short' | 'extra' {
  const value = new Big(stocktake.differenceValue);
  if (value.eq(0)) return 'none';
  return value.lt(0) ? 'short' : 'extra';
}
