import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Row, Stack } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { useFormatters } from '../../../context/MemberContext';
import type { CustomerAccountRead } from '../../../services/generated';
import { AmountCard } from '../../shared/AmountCard';
import { buildOverdueBadge } from '../ledgerText';

export function AccountCard({ customer }: { customer: CustomerAccountRead }): ReactNode {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  const balance = new Big(customer.balance);
  const creditLimit = new Big(customer.creditLimit);
  return (
    <AmountCard
      label={t(balance.lt(0) ? 'customers.paidInAdvance' : 'customers.owesYou')}
      amount={formatShortMoney(balance.abs())}
      badge={buildOverdueBadge(customer.overdueAmount, t, formatShortMoney)}
    >
      {creditLimit.gt(0) ? (
        <CreditUsage balance={balance} creditLimit={creditLimit} />
      ) : (
        <AppText preset="caption" color="textSecondary">
          {t('customers.noCredit')}
        </AppText>
      )}
    </AmountCard>
  );
}

function CreditUsage({ balance, creditLimit }: { balance: Big; creditLimit: Big }): ReactNode {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  const isOverLimit = balance.gt(creditLimit);
  const amount = formatShortMoney(creditLimit.minus(balance).abs());
  return (
    <Stack gap="sm">
      <ProgressBar
        label={t('customers.limitUsed')}
        fraction={balance.div(creditLimit).toNumber()}
        color={isOverLimit ? 'danger' : 'brand'}
      />
      <Row gap="xs" justify="space-between" wraps>
        <AppText preset="caption" color="textSecondary">
          {t('customers.limit', { amount: formatShortMoney(creditLimit) })}
        </AppText>
        <AppText preset="caption" color={isOverLimit ? 'danger' : 'textSecondary'}>
          {t(isOverLimit ? 'customers.overLimit' : 'customers.available', { amount })}
        </AppText>
      </Row>
    </Stack>
  );
}
