import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '../../components/Badge';
import type { CorrectionRead } from '../../services/generated';

export function useCorrectionBadge(correction: CorrectionRead | null): BadgeProps | null {
  const { t } = useTranslation();
  if (!correction) return null;
  return correction.replacementId
    ? { tone: 'warning', label: t('corrections.corrected') }
    : { tone: 'danger', label: t('suppliers.entries.reversal') };
}
