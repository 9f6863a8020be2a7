import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import type { DiscountedLine } from '../../../domain/pricing';
import { useExceedsDiscountCap } from '../useExceedsDiscountCap';

/** Warns, before any money is taken, that settling `lines` will ask for a manager PIN. */
export function DiscountCapBanner({ lines }: { lines: DiscountedLine[] }): ReactNode {
  const { t } = useTranslation();
  if (!useExceedsDiscountCap(lines)) return null;
  return <Banner icon="shield-checkmark-outline" title={t('sales.discountNeedsPin')} />;
}
