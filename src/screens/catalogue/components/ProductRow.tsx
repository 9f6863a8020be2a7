import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { Swatch } from '../../../components/Swatch';
import { useFormatters } from '../../../context/MemberContext';
import type { ProductRead } from '../../../services/generated';
import { joinParts } from '../../../utils/formatters';

interface ProductRowProps {
  product: ProductRead;
  onPress: () => void;
}

export function ProductRow({ product, onPress }: ProductRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  const variants = product.variants.filter(variant => !variant.archived);
  const [first] = variants;
  return (
    <ListRow
      leading={<Swatch item={first ?? {}} />}
      title={product.name}
      subtitle={joinParts(
        product.brand || product.fabricType,
        variants.length === 1
          ? joinParts(first?.color, first?.size)
          : t('catalogue.variantCount', { count: variants.length }),
      )}
      value={formatShortMoney(product.basePrice)}
      valueCaption={t(`catalogue.per.${product.unit}`)}
      onPress={onPress}
    />
  );
}
