import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import type { BadgeProps } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../context/MemberContext';
import type { CustomerRead } from '../../services/generated';

interface CustomerRowProps {
  customer: CustomerRead;
  /** In place of the phone number. */
  subtitle?: string;
  onPress: () => void;
}

export function CustomerRow({ customer, subtitle, onPress }: CustomerRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortAmount } = useFormatters();
  const balance = new Big(customer.balance ?? 0);
  const overdueAmount = new Big(customer.overdueAmount ?? 0);

  function getBadge(): BadgeProps | null {
    if (balance.lt(0)) return { tone: 'success', label: t('customers.advance') };
    if (overdueAmount.eq(0)) return null;
    const label = overdueAmount.eq(balance)
      ? t('customers.overdue')
      : t('customers.amountOverdue', { amount: formatShortAmount(overdueAmount) });
    return { tone: 'danger', label };
  }

  return (
    <ListRow
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={subtitle ?? customer.phone}
      value={balance.eq(0) ? undefined : formatShortAmount(balance.abs())}
      badge={getBadge()}
      onPress={onPress}
    />
  );
}
