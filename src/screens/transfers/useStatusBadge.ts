import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '../../components/Badge';
import type { TransferStatus, TransferSummary } from '../../services/generated';
import type { Tone } from '../../theme';

const STATUS_TONES: Record<TransferStatus | 'short', Tone> = {
  draft: 'brand',
  sent: 'warning',
  received: 'success',
  short: 'danger',
  cancelled: 'neutral',
};

export function useStatusBadge({ status, hasShortage }: TransferSummary): Required<BadgeProps> {
  const { t } = useTranslation();
  const name = hasShortage ? 'short' : status;
  return { tone: STATUS_TONES[name], label: t(`transfers.statuses.${name}`) };
}
