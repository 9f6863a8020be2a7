import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '../../components/Badge';
import { isReversible } from '../../domain/reversals';
import type { SlipRead, SlipStatus } from '../../services/generated';
import type { Tone } from '../../theme';
import { isPositive } from '../../utils/decimal';

const STATUS_TONES: Record<SlipStatus, Tone> = {
  pending: 'warning',
  settled: 'success',
  voided: 'danger',
  cancelled: 'neutral',
};

/** The status of `slip` or, for a paid slip with returns, how much of it has come back. */
export function useSlipBadge(slip: SlipRead): BadgeProps {
  const { t } = useTranslation();
  if (slip.status === 'settled' && slip.lines.some(line => isPositive(line.returnedQty))) {
    return { label: t(isReversible(slip) ? 'returns.partlyReturned' : 'returns.fullyReturned') };
  }
  return { tone: STATUS_TONES[slip.status], label: t(`sales.statuses.${slip.status}`) };
}
