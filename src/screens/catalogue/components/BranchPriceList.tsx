import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { RowGroup } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { FieldFrame } from '../../../components/TextField';
import { useFormatters, useMember } from '../../../context/MemberContext';
import type { ProductRead } from '../../../services/generated';
import { BranchPriceSheet } from '../../shared/BranchPriceSheet';

interface BranchPriceListProps {
  product?: ProductRead;
  /** Null until the variant is saved. */
  variantId: string | null;
}

/** What each branch charges for a saved variant. A change is saved at once, apart from the form. */
export function BranchPriceList({ product, variantId }: BranchPriceListProps): ReactNode {
  const { t } = useTranslation();
  const { ownBranches } = useMember();
  const { formatShortMoney } = useFormatters();
  const [selectedBranchId, setSelectedBranchId] = useState<string | null>(null);
  const variant = product?.variants.find(({ id }) => id === variantId);
  if (!product || !variant) {
    return (
      <AppText preset="caption" color="textSecondary">
        {t('catalogue.branchPricesAfterSave')}
      </AppText>
    );
  }
  return (
    <FieldFrame label={t('catalogue.branchPrices')}>
      <RowGroup>
        {ownBranches.map(branch => {
          const override = variant.branchPrices.find(price => price.branchId === branch.id);
          return (
            <ListRow
              key={branch.id}
              title={branch.name}
              subtitle={t(override ? 'catalogue.ownPrice' : 'catalogue.usualPrice')}
              value={formatShortMoney(override?.price ?? product.basePrice)}
              valueColor={override ? 'brandText' : 'textSecondary'}
              trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
              onPress={() => setSelectedBranchId(branch.id)}
            />
          );
        })}
      </RowGroup>
      {selectedBranchId && (
        <BranchPriceSheet
          productId={product.id}
          variantId={variant.id}
          branchId={selectedBranchId}
          onClose={() => setSelectedBranchId(null)}
        />
      )}
    </FieldFrame>
  );
}
