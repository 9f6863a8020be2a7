import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TotalLine } from '../../../components/TotalLine';
import { useFormatters } from '../../../context/MemberContext';
import type { PaymentBalance } from '../../../domain/payments';

export function PaymentBalanceLine({ balance }: { balance: PaymentBalance }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  switch (balance.status) {
    case 'covered':
      return (
        <TotalLine
          label={t('sales.changeDue')}
          value={formatMoney(balance.change)}
          valueColor="success"
        />
      );
    case 'short':
      return (
        <TotalLine
          label={t('sales.stillToPay')}
          value={formatMoney(balance.missing)}
          valueColor="warning"
        />
      );
    case 'overpaid':
      return (
        <TotalLine
          label={t('sales.overpaid')}
          caption={t('sales.overpaidHint')}
          value={formatMoney(balance.excess)}
          valueColor="danger"
        />
      );
  }
}
