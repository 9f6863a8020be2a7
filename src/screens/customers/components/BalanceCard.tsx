import type { BigSource } from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Row, Stack } from '../../../components/Layout';
import { useFormatters } from '../../../context/MemberContext';
import { isPositive } from '../../../utils/decimal';

interface BalanceCardProps {
  label: string;
  amount: BigSource;
  overdueAmount?: BigSource;
  children?: ReactNode;
}

export function BalanceCard(props: BalanceCardProps): ReactNode {
  const { label, amount, overdueAmount = 0, children } = props;
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  const amountText = formatShortMoney(amount);
  return (
    <Card gap="sm">
      <Stack gap="none">
        <Row gap="xs" justify="space-between" wraps>
          <AppText preset="label" color="textSecondary">
            {label}
          </AppText>
          {isPositive(overdueAmount) && (
            <Badge
              tone="danger"
              label={t('customers.amountOverdue', { amount: formatShortMoney(overdueAmount) })}
            />
          )}
        </Row>
        <AppText preset="amount" shrinksToFit>
          {amountText}
        </AppText>
      </Stack>
      {children}
    </Card>
  );
}
