import Big from 'big.js';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Stack } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../context/AppThemeContext';
import { useFormatters } from '../../../context/MemberContext';
import type { SlipCustomer } from '../../../domain/slipDraft';
import { useCustomer } from '../../../hooks/customers';
import { type ColorName, CONTROL_HEIGHT, radius, spacing } from '../../../theme';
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

/** Two lines at most, so that the number pad below stays in place. */
function CreditRow({ customer, amount, onPress }: CreditRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  const styles = useStyles();
  const account = useCustomer(customer.id).data;

  function describeCredit(): { text: string; color: ColorName } {
    if (!account) return { text: t('sales.changeCustomer'), color: 'textSecondary' };
    const available = new Big(account.creditLimit).minus(account.balance);
    const excess = amount.minus(available);
    return excess.gt(0)
      ? { text: t('customers.overLimit', { amount: formatShortMoney(excess) }), color: 'danger' }
      : {
          text: t('customers.available', { amount: formatShortMoney(available) }),
          color: 'success',
        };
  }

  const credit = describeCredit();
  return (
    <Touchable label={`${customer.name}, ${credit.text}`} onPress={onPress} style={styles.row}>
      <Stack gap="none" fills>
        <AppText preset="control" numberOfLines={1}>
          {customer.name}
        </AppText>
        <AppText preset="badge" color={credit.color} shrinksToFit>
          {credit.text}
        </AppText>
      </Stack>
      <Icon name="chevron-down" size={18} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
}));
