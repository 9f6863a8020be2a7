import type { SlipStatus } from '../../services/generated';
import type { Tone } from '../../theme';

export const SLIP_STATUS_TONES: Record<SlipStatus, Tone> = {
  pending: 'warning',
  settled: 'success',
  voided: 'danger',
  cancelled: 'neutral',
};
