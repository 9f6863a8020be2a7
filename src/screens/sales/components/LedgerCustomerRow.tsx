import Big from 'big.js';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useFormatters } from '../../../context/MemberContext';
import type { SlipCustomer } from '../../../domain/slipDraft';
import { useCustomer } from '../../../hooks/customers';
import { CustomerPickerSheet } from '../../shared/CustomerPickerSheet';

interface LedgerCustomerRowProps {
  customer: SlipCustomer | null;
  /** What is about to go on the ledger. */
  amount: Big;
  onChange: (customer: SlipCustomer) => void;
}

/** Whose khata a payment goes on. Without a customer, it opens the picker at once. */
export function LedgerCustomerRow({
  customer,
  amount,
  onChange,
}: LedgerCustomerRowProps): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(customer === null);
  const openPicker = (): void => setIsPicking(true);
  return (
    <>
      {customer ? (
        <CreditRow customer={customer} amount={amount} onPress={openPicker} />
      ) : (
        <Button
          isCompact
          variant="secondary"
          icon="person-add-outline"
          label={t('customers.chooseCustomer')}
          onPress={openPicker}
        />
      )}
      {isPicking && <CustomerPickerSheet onPick={onChange} onClose={() => setIsPicking(false)} />}
    </>
  );
}

interface CreditRowProps {
  customer: SlipCustomer;
  amount: Big;
  onPress: () => void;
}

function CreditRow({ customer, amount, onPress }: CreditRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  const account = useCustomer(customer.id).data;

  function getBadge(): BadgeProps | null {
    if (!account) return null;
    const available = new Big(account.creditLimit).minus(account.balance);
    const excess = amount.minus(available);
    return excess.gt(0)
      ? { tone: 'danger', label: t('customers.overLimit', { amount: formatShortMoney(excess) }) }
      : {
          tone: 'success',
          label: t('customers.available', { amount: formatShortMoney(available) }),
        };
  }

  return (
    <RowGroup>
      <ListRow title={customer.name} badge={getBadge()} trailing={null} onPress={onPress} />
    </RowGroup>
  );
}
