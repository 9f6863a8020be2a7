import type { StaticScreenProps } from '@react-navigation/native';
import Big from 'big.js';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chip';
import { Stack } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { NumberDisplay } from '../../components/NumberDisplay';
import { NumberPad } from '../../components/NumberPad';
import { PaymentMethodChips } from '../../components/PaymentMethodChips';
import { PaymentReferenceField } from '../../components/PaymentReferenceField';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useFormatters, useMember } from '../../context/MemberContext';
import { DIRECT_METHODS } from '../../domain/payments';
import { useCustomer } from '../../hooks/customers';
import { useBannerHeight } from '../../hooks/useBannerHeight';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { AMOUNT_LIMITS, useNumberEntry } from '../../hooks/useNumberEntry';
import type { CustomerAccountRead, RepaymentMethod } from '../../services/generated';
import { isPositive } from '../../utils/decimal';
import { formatMoneyInput } from '../../utils/numberInput';
import { buildOverdueBadge, formatBalance } from './ledgerText';
import { useRepayment } from './useRepayment';

const FULL_LAYOUT_HEIGHT = 740;
const HEIGHT_WITH_SHORTCUTS = 540;

export function RepaymentScreen({ route }: StaticScreenProps<{ customerId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('customers.takePayment')} query={useCustomer(route.params.customerId)}>
      {customer => <RepaymentView customer={customer} />}
    </QueryScreen>
  );
}

function RepaymentView({ customer }: { customer: CustomerAccountRead }): ReactNode {
  const { t } = useTranslation();
  const { branch } = useMember();
  const { formatShortMoney, formatTypedMoney } = useFormatters();
  const isOnline = useIsOnline();
  const owedText = isPositive(customer.balance) ? formatMoneyInput(customer.balance) : '';
  const amount = useNumberEntry(owedText, AMOUNT_LIMITS);
  const [method, setMethod] = useState<RepaymentMethod>('cash');
  const [reference, setReference] = useState('');
  const repayment = useRepayment(customer, {
    branchId: branch.id,
    method,
    amount: amount.value.toFixed(2),
    cardRef: method === 'cash' ? null : reference,
  });
  const bannerHeight = useBannerHeight(repayment.isRetry || repayment.error);
  const isShort = useIsShortScreen(FULL_LAYOUT_HEIGHT + bannerHeight);
  const isMinimal = useIsShortScreen(HEIGHT_WITH_SHORTCUTS + bannerHeight);
  const showsMethod = !isMinimal || !repayment.isRetry;

  function describeNewBalance(): string {
    const balance = new Big(customer.balance).minus(amount.value);
    if (balance.eq(0)) return t('customers.clearsBalance');
    return t('customers.leaves', { balance: formatBalance(balance, t, formatShortMoney) });
  }

  function renderMethodDetail(): ReactNode {
    if (method === 'cash') {
      return !isMinimal && <AmountShortcuts customer={customer} onPick={amount.suggest} />;
    }
    if (isMinimal && !isOnline) return null;
    return <PaymentReferenceField method={method} value={reference} onChangeText={setReference} />;
  }

  const confirmLabel = t('customers.confirmAmount', { amount: formatShortMoney(amount.value) });
  const footer = (
    <>
      {repayment.isRetry ? (
        <Banner title={t('customers.noAnswer')} message={t('customers.noAnswerHint')} />
      ) : (
        <ErrorBanner error={repayment.error} />
      )}
      <Button
        label={repayment.isRetry ? t('common.retry') : confirmLabel}
        isDisabled={amount.value.eq(0) || (!isOnline && !repayment.isRetry)}
        isLoading={repayment.isRunning}
        onPress={repayment.submit}
      />
    </>
  );
  return (
    <Screen title={t('customers.takePayment')} subtitle={customer.name} footer={footer}>
      <ScrollContent>
        {!isShort && <BalanceRow customer={customer} />}
        <Stack gap="none" justify="center" style={styles.display}>
          {!isShort && (
            <AppText preset="label" color="textSecondary">
              {t('customers.amountReceived')}
            </AppText>
          )}
          <NumberDisplay
            text={formatTypedMoney(amount.text)}
            message={amount.value.gt(0) && !repayment.isRetry ? describeNewBalance() : undefined}
          />
        </Stack>
        {showsMethod && (
          <PaymentMethodChips methods={DIRECT_METHODS} value={method} onChange={setMethod} />
        )}
        {showsMethod && renderMethodDetail()}
        <NumberPad fills onKeyPress={amount.pressKey} />
      </ScrollContent>
      {repayment.prompt}
    </Screen>
  );
}

function BalanceRow({ customer }: { customer: CustomerAccountRead }): ReactNode {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  const balance = new Big(customer.balance);
  return (
    <RowGroup>
      <ListRow
        icon="book-outline"
        title={t(balance.lt(0) ? 'customers.paidInAdvance' : 'customers.owesYou')}
        value={formatShortMoney(balance.abs())}
        badge={buildOverdueBadge(customer.overdueAmount, t, formatShortMoney)}
      />
    </RowGroup>
  );
}

interface AmountShortcutsProps {
  customer: CustomerAccountRead;
  onPick: (amountText: string) => void;
}

function AmountShortcuts({ customer, onPick }: AmountShortcutsProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortAmount } = useFormatters();
  const { balance, overdueAmount } = customer;
  if (!isPositive(balance)) return null;
  return (
    <ChipRow>
      <Chip
        fills
        label={t('customers.wholeBalance', { amount: formatShortAmount(balance) })}
        onPress={() => onPick(formatMoneyInput(balance))}
      />
      {isPositive(overdueAmount) && overdueAmount !== balance && (
        <Chip
          fills
          label={t('customers.amountOverdue', { amount: formatShortAmount(overdueAmount) })}
          onPress={() => onPick(formatMoneyInput(overdueAmount))}
        />
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ display: { flexGrow: 1 } });
