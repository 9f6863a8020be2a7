import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useMember } from '../../../context/MemberContext';
import { type DiscountedLine, exceedsDiscountCap } from '../../../domain/pricing';

/** Warns, before any money is taken, that settling `lines` will ask for a manager PIN. */
export function DiscountCapBanner({ lines }: { lines: DiscountedLine[] }): ReactNode {
  const { t } = useTranslation();
  const { discountCapPercent } = useMember().business;
  if (discountCapPercent === null || !exceedsDiscountCap(lines, discountCapPercent)) return null;
  return <Banner icon="shield-checkmark-outline" title={t('sales.discountNeedsPin')} />;
}
