import type Big from 'big.js';
import { useTranslation } from 'react-i18next';

import type { CorrectionEffect } from '../../components/Corrections';
import { useFormatters } from '../../context/MemberContext';
import { useCustomer } from '../../hooks/customers';
import { formatBalance } from './ledgerText';

/** Returns what `balanceChange` does to the customer's balance, or nothing until that has loaded. */
export function useBalanceEffects(customerId: string, balanceChange: Big): CorrectionEffect[] {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  const customer = useCustomer(customerId).data;
  if (!customer) return [];
  return [
    {
      label: t('customers.ledgerOf', { name: customer.name }),
      before: formatBalance(customer.balance, t, formatShortMoney),
      after: formatBalance(balanceChange.plus(customer.balance), t, formatShortMoney),
    },
  ];
}
