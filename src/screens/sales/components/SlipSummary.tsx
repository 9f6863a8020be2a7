import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/Card';
import { ValueRow } from '../../../components/ListRow';
import { useFormatters } from '../../../context/MemberContext';
import { listTaxTotals } from '../../../domain/taxTotals';
import type { SlipRead } from '../../../services/generated';
import { isPositive } from '../../../utils/decimal';
import { LineRow } from './LineRow';

interface SlipSummaryProps {
  slip: SlipRead;
  shortLineIds?: string[];
}

/** A stored slip's lines, tax and total. */
export function SlipSummary({ slip, shortLineIds }: SlipSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatMoney, formatPercent, formatQty } = useFormatters();
  const hasDiscount = isPositive(slip.discountTotal);
  return (
    <>
      <RowGroup>
        {slip.lines.map(line => (
          <LineRow
            key={line.id}
            line={isPositive(line.allocatedDiscount) ? { ...line, discountPercent: null } : line}
            isShort={shortLineIds?.includes(line.id)}
            note={
              isPositive(line.returnedQty) &&
              t('sales.qtyReturned', { qty: formatQty(line.returnedQty, line.unit) })
            }
          />
        ))}
      </RowGroup>
      <RowGroup>
        {slip.subtotal !== slip.total && (
          <ValueRow label={t('sales.subtotal')} value={formatAmount(slip.subtotal)} />
        )}
        {hasDiscount && (
          <ValueRow
            label={t('sales.discount')}
            value={formatAmount(`-${slip.discountTotal}`)}
            valueColor="success"
          />
        )}
        {listTaxTotals(slip.lines).map(({ name, percent, inclusive, tax }, index) => (
          <ValueRow
            key={index}
            label={t(inclusive ? 'sales.includedTax' : 'sales.addedTax', {
              name,
              percent: formatPercent(percent),
            })}
            value={formatAmount(tax)}
          />
        ))}
        <ValueRow isTotal label={t('common.total')} value={formatMoney(slip.total)} />
      </RowGroup>
    </>
  );
}
