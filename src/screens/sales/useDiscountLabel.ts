import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/MemberContext';
import type { LineDiscount } from '../../domain/pricing';
import { isPositive } from '../../utils/decimal';

/** "10% off", "200 off", or null without a discount. */
export function useDiscountLabel({ discount, discountPercent }: LineDiscount): string | null {
  const { t } = useTranslation();
  const { formatPercent, formatShortAmount } = useFormatters();
  if (discountPercent && isPositive(discountPercent)) {
    return t('sales.amountOff', { amount: formatPercent(discountPercent) });
  }
  return discount && isPositive(discount)
    ? t('sales.amountOff', { amount: formatShortAmount(discount) })
    : null;
}
