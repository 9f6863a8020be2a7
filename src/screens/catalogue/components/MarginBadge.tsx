import Big from 'big.js';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { Row } from '../../../components/Layout';
import { useFormatters } from '../../../context/MemberContext';
import { priceLine } from '../../../domain/pricing';
import { useTaxRates } from '../../../hooks/taxRates';
import { parseNumberInput } from '../../../utils/numberInput';
import type { ProductFormProps } from '../productForm';

/** The margin on the price without tax, as reports will show it. */
export function MarginBadge({ form }: ProductFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent, formatShortMoney } = useFormatters();
  const [priceText, costText, taxRateId] = useWatch({
    control: form.control,
    name: ['basePrice', 'costPrice', 'taxRateId'],
  });
  const taxRate = useTaxRates().data?.find(({ id }) => id === taxRateId);
  const unitPrice = parseNumberInput(priceText);
  const cost = parseNumberInput(costText);
  if (!unitPrice || !cost) return null;
  const { totalWithTax, tax } = priceLine({
    qty: '1',
    unitPrice,
    taxPercent: taxRate?.percent,
    taxInclusive: taxRate?.inclusive,
  });
  const revenue = totalWithTax.minus(tax);
  if (revenue.lte(0)) return null;
  const profit = revenue.minus(cost);
  const percent = formatPercent(profit.times(100).div(revenue).round(1, Big.roundHalfUp));
  return (
    <Row>
      <Badge
        tone={profit.lt(0) ? 'danger' : 'success'}
        label={t(tax.gt(0) ? 'catalogue.marginAfterTax' : 'catalogue.margin', {
          percent,
          amount: formatShortMoney(profit),
        })}
      />
    </Row>
  );
}
