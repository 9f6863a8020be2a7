import type { ReactNode } from 'react';

import { ListRow } from '../../../components/ListRow';
import { Swatch } from '../../../components/Swatch';
import { useFormatters } from '../../../context/MemberContext';
import type { ProductSales, TopItemsOrder } from '../../../services/generated';
import type { ReportScope } from '../useReportScope';

interface TopItemRowProps {
  product: ProductSales;
  orderBy: TopItemsOrder;
  scope: ReportScope;
}

export function TopItemRow({ product, orderBy, scope }: TopItemRowProps): ReactNode {
  const { formatQty, formatShortMoney } = useFormatters();
  const revenue = formatShortMoney(product.revenue);
  const qty = formatQty(product.qty, product.unit);
  return (
    <ListRow
      leading={<Swatch item={product} />}
      title={product.name}
      subtitle={orderBy === 'revenue' ? qty : revenue}
      value={orderBy === 'revenue' ? revenue : qty}
      onPress={() => scope.openSlips({ subtitle: product.name, filter: { productId: product.id } })}
    />
  );
}
