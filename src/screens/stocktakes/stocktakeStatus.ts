import type { StocktakeStatus } from '../../services/generated';
import type { Tone } from '../../theme';

export const STOCKTAKE_STATUS_TONES: Record<StocktakeStatus, Tone> = {
  open: 'warning',
  posted: 'success',
  cancelled: 'neutral',
};
