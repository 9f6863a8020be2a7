import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../../../components/Banner';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { PAYMENT_ICONS } from '../../../components/paymentIcons';
import { QueryFallback, type QueryState } from '../../../components/QueryScreen';
import { Skeleton } from '../../../components/Skeleton';
import { useFormatters } from '../../../context/MemberContext';
import { isRefusal } from '../../../services/apiErrors';
import type { RefundRead, ReversalPreview } from '../../../services/generated';

interface RefundBreakdownProps {
  preview: QueryState<ReversalPreview>;
  isExchange?: boolean;
}

/** How much of a previewed refund goes out by each method. */
export function RefundBreakdown({ preview, isExchange }: RefundBreakdownProps): ReactNode {
  if (isRefusal(preview.error)) return <ErrorBanner error={preview.error} />;
  if (!preview.data) return <QueryFallback query={preview} skeleton={<Skeleton rowCount={1} />} />;
  return <RefundRows refunds={preview.data.refunds} isExchange={isExchange} />;
}

interface RefundRowsProps {
  refunds: RefundRead[];
  isExchange?: boolean;
}

export function RefundRows({ refunds, isExchange = false }: RefundRowsProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  if (refunds.length === 0) return null;
  return (
    <RowGroup>
      {refunds.map(({ method, amount }) => (
        <ListRow
          key={method}
          icon={PAYMENT_ICONS[method]}
          title={t(`common.methods.${method}`)}
          subtitle={t(
            `returns.refundHints.${isExchange && method === 'cash' ? 'exchange' : method}`,
          )}
          value={formatAmount(amount)}
        />
      ))}
    </RowGroup>
  );
}
