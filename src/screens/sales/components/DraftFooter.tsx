import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { TotalLine } from '../../../components/TotalLine';
import { useFormatters, useMember } from '../../../context/MemberContext';
import type { PricedDraft } from '../../../domain/draftPricing';
import { useSlipDrafts } from '../../../hooks/slipDrafts';
import type { DraftSubmission } from '../useDraftSubmission';

interface DraftFooterProps {
  priced: PricedDraft;
  submission: DraftSubmission;
}

export function DraftFooter({ priced, submission }: DraftFooterProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatShortAmount } = useFormatters();
  const exchangeCredit = useSlipDrafts().draft?.exchangeCredit;
  const canSettle = useMember().hasPermission('handle_payments');
  // An exchange's refund is known only to this phone, so the slip is settled here.
  const canSend = !canSettle || !exchangeCredit;

  function describeTax(): string | undefined {
    const addedTax = priced.total.minus(priced.subtotal).plus(priced.discountTotal);
    if (addedTax.gt(0)) return t('sales.withAddedTax', { amount: formatShortAmount(addedTax) });
    return priced.taxTotal.gt(0) ? t('sales.taxIncluded') : undefined;
  }

  return (
    <>
      <ErrorBanner error={submission.error} />
      <TotalLine
        label={t('common.total')}
        caption={describeTax()}
        value={formatMoney(priced.total)}
      />
      <Row gap="sm">
        {canSend && (
          <Button
            fills
            variant={canSettle ? 'secondary' : 'primary'}
            label={t('sales.sendToCashier')}
            isLoading={submission.runningDestination === 'cashier'}
            onPress={() => submission.submit('cashier')}
          />
        )}
        {canSettle && (
          <Button
            fills
            label={t('sales.settleNow')}
            isLoading={submission.runningDestination === 'payment'}
            onPress={() => submission.submit('payment')}
          />
        )}
      </Row>
    </>
  );
}
