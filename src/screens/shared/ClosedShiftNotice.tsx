import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';

/** Says that a correction will not change the figures of the entry's closed shift. */
export function ClosedShiftNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="neutral"
      icon="lock-closed-outline"
      title={t('corrections.shiftClosed')}
      message={t('corrections.shiftClosedHint')}
    />
  );
}
