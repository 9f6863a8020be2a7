import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';

export function UncountedBanner({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      title={t('stocktakes.uncountedCount', { count })}
      message={t('stocktakes.uncountedHint')}
    />
  );
}
