import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Sheet } from '../../components/Sheet';
import { useFormatters } from '../../context/MemberContext';
import {
  computeAmountDue,
  computePaymentBalance,
  createPaymentEntry,
  getMethodAmount,
  listTenders,
} from '../../domain/payments';
import { getSlipCustomer, type SlipCustomer } from '../../domain/slipDraft';
import { useSlip } from '../../hooks/slips';
import { useBannerHeight } from '../../hooks/useBannerHeight';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { isOutcomeUnknown } from '../../services/apiErrors';
import type { SlipRead } from '../../services/generated';
import { joinParts } from '../../utils/formatters';
import { AmountDue } from './components/AmountDue';
import { ClosedSlipView } from './components/ClosedSlipView';
import { DiscountCapBanner } from './components/DiscountCapBanner';
import { LedgerCustomerRow } from './components/LedgerCustomerRow';
import { PaymentBalanceLine } from './components/PaymentBalanceLine';
import { SettlementError } from './components/SettlementError';
import { SlipSummary } from './components/SlipSummary';
import { StockChangedView } from './components/StockChangedView';
import { TenderPad } from './components/TenderPad';
import { useExceedsDiscountCap } from './useExceedsDiscountCap';
import { useSettlement } from './useSettlement';

const FULL_LAYOUT_HEIGHT = 800;
const HEIGHT_WITH_SHORTCUTS = 520;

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
  const { formatMoney, formatShortAmount } = useFormatters();
  const settlement = useSettlement(slip);
  const bannerHeight = useBannerHeight(settlement.error, useExceedsDiscountCap(slip.lines));
  const isShort = useIsShortScreen(FULL_LAYOUT_HEIGHT + bannerHeight);
  const isMinimal = useIsShortScreen(HEIGHT_WITH_SHORTCUTS + bannerHeight);
  const [entry, setEntry] = useState(() => createPaymentEntry(exchangeCredit));
  const [pickedCustomer, setPickedCustomer] = useState<SlipCustomer | null>(null);
  const [showsLines, setShowsLines] = useState(false);
  const customer = pickedCustomer ?? getSlipCustomer(slip);
  const payments = listTenders(entry, slip.total);
  const balance = computePaymentBalance(payments, slip.total);
  const amountDue = formatMoney(computeAmountDue(entry, slip.total));
  const exchangeNote =
    exchangeCredit &&
    t('sales.lessExchange', {
      total: formatShortAmount(slip.total),
      credit: formatShortAmount(exchangeCredit),
    });
  const slipName = t('sales.slipNumber', { number: slip.number });

  if (settlement.isClosedElsewhere) {
    return (
      <ClosedSlipView slip={slip}>
        <Banner title={t('errors.slip_not_pending')} message={t('sales.nothingTakenHere')} />
      </ClosedSlipView>
    );
  }
  if (settlement.shortLineIds) {
    return (
      <StockChangedView
        slip={slip}
        shortLineIds={settlement.shortLineIds}
        exchangeCredit={exchangeCredit}
      />
    );
  }

  const isRetry = isOutcomeUnknown(settlement.error);
  const isExact = balance.status === 'covered' && balance.change.eq(0);
  const showsBalance = !isMinimal || !isExact || !settlement.error;
  // Without room for all, the warning yields to an error and to the field of a non-cash method.
  const showsCapWarning = !isMinimal || (!settlement.error && entry.activeMethod === 'cash');
  const openLines = (): void => setShowsLines(true);
  return (
    <Screen
      // A short screen shows the amount in its header, which leaves room for the number pad.
      title={isShort ? amountDue : t('sales.takePayment')}
      subtitle={isShort && exchangeNote ? exchangeNote : joinParts(slipName, customer?.name)}
      actions={[
        isShort && { icon: 'list-outline', label: t('sales.viewLines'), onPress: openLines },
      ]}
      footer={
        <>
          <SettlementError error={settlement.error} />
          {showsBalance && <PaymentBalanceLine balance={balance} />}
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
        {showsCapWarning && <DiscountCapBanner lines={slip.lines} />}
        {!isShort && (
          <AmountDue slip={slip} amount={amountDue} note={exchangeNote} onViewLines={openLines} />
        )}
        <TenderPad
          total={slip.total}
          entry={entry}
          isCompact={isShort}
          hasCashShortcuts={!isMinimal}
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
      {showsLines && (
        <Sheet title={slipName} onClose={() => setShowsLines(false)}>
          <SlipSummary slip={slip} />
        </Sheet>
      )}
    </Screen>
  );
}
