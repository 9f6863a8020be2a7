import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { RowGroup } from '../../../components/Card';
import { QueryFallback } from '../../../components/QueryScreen';
import { SectionTitle } from '../../../components/SectionTitle';
import { Skeleton } from '../../../components/Skeleton';
import { useMember } from '../../../context/MemberContext';
import { getItemName } from '../../../domain/items';
import { useVariantStock } from '../../../hooks/stock';
import type { CatalogueItem } from '../../../services/generated';
import { isPositive } from '../../../utils/decimal';
import { BranchStockRow } from '../../shared/BranchStockRow';

/** Says that the branch has none of `item`, and which branches have some. */
export function OutOfStockNotice({ item }: { item: CatalogueItem }): ReactNode {
  const { t } = useTranslation();
  const { branch, hasSeveralBranches } = useMember();
  return (
    <>
      <Banner
        tone="danger"
        title={t('common.outOfStock')}
        message={t('sales.noneHere', { name: getItemName(item), branch: branch.name })}
      />
      {hasSeveralBranches && <StockedBranchList item={item} />}
    </>
  );
}

function StockedBranchList({ item }: { item: CatalogueItem }): ReactNode {
  const { t } = useTranslation();
  const query = useVariantStock(item.variantId);
  if (!query.data) return <QueryFallback query={query} skeleton={<Skeleton rowCount={1} />} />;
  const stocks = query.data.branches.filter(
    ({ totalQty, incomingQty }) => isPositive(totalQty) || isPositive(incomingQty),
  );
  if (stocks.length === 0)
    return <AppText color="textSecondary">{t('stock.noneElsewhere')}</AppText>;
  return (
    <>
      <SectionTitle title={t('stock.whereToFind')} />
      <RowGroup>
        {stocks.map(stock => (
          <BranchStockRow key={stock.branchId} stock={stock} unit={item.unit} />
        ))}
      </RowGroup>
    </>
  );
}
