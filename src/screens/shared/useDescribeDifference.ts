import type Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/MemberContext';
import type { Unit } from '../../services/generated';

/** Returns a function that describes a measured quantity less the expected one. */
export function useDescribeDifference(unit: Unit): (difference: Big) => string {
  const { t } = useTranslation();
  const { formatQty } = useFormatters();
  return difference => {
    if (difference.eq(0)) return t('stock.difference.none');
    const qty = formatQty(difference.abs(), unit);
    return t(difference.lt(0) ? 'stock.difference.short' : 'stock.difference.extra', { qty });
  };
}
