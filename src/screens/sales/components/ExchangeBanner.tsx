import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useFormatters } from '../../../context/MemberContext';

export function ExchangeBanner({ credit }: { credit: string }): ReactNode {
  const { t } = useTranslation();
  const amount = useFormatters().formatMoney(credit);
  return (
    <Banner
      tone="brand"
      icon="swap-horizontal-outline"
      title={t('sales.exchange')}
      message={t('sales.exchangeHint', { amount })}
    />
  );
}
