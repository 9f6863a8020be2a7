import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useMember } from '../../../context/MemberContext';
import { getItemName } from '../../../domain/items';
import type { CatalogueItem } from '../../../services/generated';

export function OutOfStockNotice({ item }: { item: CatalogueItem }): ReactNode {
  const { t } = useTranslation();
  const { branch } = useMember();
  return (
    <Banner
      tone="danger"
      title={t('common.outOfStock')}
      message={t('sales.noneHere', { name: getItemName(item), branch: branch.name })}
    />
  );
}
