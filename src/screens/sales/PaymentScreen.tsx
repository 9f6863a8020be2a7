import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row, Stack } from '../../components/Layout';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Sheet } from '../../components/Sheet';
import { TextLink } from '../../components/TextLink';
import { useFormatters } from '../../context/MemberContext';
import {
  computePaymentBalance,
  createPaymentEntry,
  getMethodAmount,
  listTenders,
} from '../../domain/payments';
import { convertSlipToDraft, getSlipCustomer, type SlipCustomer } from '../../domain/slipDraft';
import { useSlip } from '../../hooks/slips';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { getApiError, hasErrorCode, isOutcomeUnknown } from '../../services/apiErrors';
import type { SlipRead } from '../../services/generated';
import { isPositive } from '../../utils/decimal';
import { joinParts } from '../../utils/formatters';
import { ClosedSlipView } from './components/ClosedSlipView';
import { ExchangeBanner } from './components/ExchangeBanner';
import { LedgerCustomerRow } from './components/LedgerCustomerRow';
import { PaymentBalanceLine } from './components/PaymentBalanceLine';
import { SettlementError } from './components/SettlementError';
import { SlipSummary } from './components/SlipSummary';
import { TenderPad } from './components/TenderPad';
import { useEditSlip } from './useEditSlip';
import { useSettlement } from './useSettlement';

type Props = StaticScreenProps<{ slipId: string; exchangeCredit?: string | null }>;

export function PaymentScreen({ route }: Props): ReactNode {
  const { slipId, exchangeCredit = null } = route.params;
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('sales.takePayment')} query={useSlip(slipId)}>
      {slip => <PaymentView slip={slip} exchangeCredit={exchangeCredit} />}
    </QueryScreen>
  );
}

interface PaymentViewProps {
  slip: SlipRead;
  exchangeCredit: string | null;
}

function PaymentView({ slip, exchangeCredit }: PaymentViewProps): ReactNode {
  const { t } = useTranslation();
  const editSlip = useEditSlip();
  const settlement = useSettlement(slip);
  const [entry, setEntry] = useState(() => createPaymentEntry(exchangeCredit));
  const [pickedCustomer, setPickedCustomer] = useState<SlipCustomer | null>(null);
  const customer = pickedCustomer ?? getSlipCustomer(slip);
  const payments = listTenders(entry, slip.total);
  const balance = computePaymentBalance(payments, slip.total);
  const header = {
    title: t('sales.takePayment'),
    subtitle: joinParts(t('sales.slipNumber', { number: slip.number }), customer?.name),
  };

  if (settlement.isClosedElsewhere) {
    return (
      <ClosedSlipView slip={slip}>
        <Banner title={t('errors.slip_not_pending')} message={t('sales.nothingTakenHere')} />
      </ClosedSlipView>
    );
  }
  if (hasErrorCode(settlement.error, 'stock_changed')) {
    return (
      <Screen
        {...header}
        footer={
          <Button
            icon="create-outline"
            label={t('sales.editSlip')}
            onPress={() => editSlip({ ...convertSlipToDraft(slip), exchangeCredit })}
          />
        }
      >
        <ScrollContent>
          <SettlementError error={settlement.error} />
          <SlipSummary slip={slip} shortLineIds={getApiError(settlement.error)?.lineIds} />
        </ScrollContent>
      </Screen>
    );
  }

  const isRetry = isOutcomeUnknown(settlement.error);
  return (
    <Screen
      {...header}
      footer={
        <>
          <SettlementError error={settlement.error} />
          <PaymentBalanceLine balance={balance} />
          <Button
            label={t(isRetry ? 'common.retry' : 'sales.confirmPayment')}
            isDisabled={balance.status !== 'covered'}
            isLoading={settlement.isRunning}
            onPress={() =>
              settlement.settle({
                expectedTotal: slip.total,
                payments,
                customerId: pickedCustomer?.id,
              })
            }
          />
        </>
      }
    >
      <ScrollContent>
        <AmountDue slip={slip} />
        {exchangeCredit && <ExchangeBanner credit={exchangeCredit} />}
        <TenderPad
          total={slip.total}
          entry={entry}
          onChange={setEntry}
          ledgerDetail={
            <LedgerCustomerRow
              customer={customer}
              amount={getMethodAmount(entry, slip.total, 'ledger')}
              onChange={setPickedCustomer}
            />
          }
        />
      </ScrollContent>
      {settlement.prompt}
    </Screen>
  );
}

function AmountDue({ slip }: { slip: SlipRead }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [showsLines, setShowsLines] = useState(false);
  const linesLink = <TextLink label={t('sales.viewLines')} onPress={() => setShowsLines(true)} />;
  return (
    <>
      {useIsShortScreen() ? (
        <Row justify="space-between">
          <AppText preset="total" shrinksToFit>
            {formatMoney(slip.total)}
          </AppText>
          {linesLink}
        </Row>
      ) : (
        <Stack gap="none" align="center">
          <AppText preset="label" color="textSecondary">
            {t('sales.toPay')}
          </AppText>
          <AppText preset="amount" shrinksToFit>
            {formatMoney(slip.total)}
          </AppText>
          <Row gap="sm" justify="center" wraps>
            <AppText preset="caption" color="textSecondary">
              {joinParts(
                t('common.itemCount', { count: slip.lines.length }),
                isPositive(slip.taxTotal) &&
                  t('sales.includesTax', { amount: formatMoney(slip.taxTotal) }),
              )}
            </AppText>
            {linesLink}
          </Row>
        </Stack>
      )}
      {showsLines && (
        <Sheet
          title={t('sales.slipNumber', { number: slip.number })}
          onClose={() => setShowsLines(false)}
        >
          <SlipSummary slip={slip} />
        </Sheet>
      )}
    </>
  );
}
