import Big, { type BigSource } from 'big.js';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/MemberContext';

/** Returns a formatter that shows a negative payable as an advance. */
export function useFormatPayable(): (payable: BigSource) => string {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  return payable => {
    const amount = formatShortMoney(new Big(payable).abs());
    return new Big(payable).lt(0) ? t('suppliers.advanceAmount', { amount }) : amount;
  };
}
