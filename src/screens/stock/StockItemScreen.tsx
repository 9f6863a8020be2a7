import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useMember } from '../../context/MemberContext';
import { findItem } from '../../domain/catalogue';
import { useCatalogue } from '../../hooks/catalogue';
import { useCanManageStock, useVariantMovements } from '../../hooks/stock';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSheet } from '../../hooks/useSheet';
import type { CatalogueItem } from '../../services/generated';
import { isPositive } from '../../utils/decimal';
import { ActionRow } from '../shared/ActionRow';
import { BranchPriceSheet } from '../shared/BranchPriceSheet';
import { AddPiecesSheet } from './components/AddPiecesSheet';
import { AddRollSheet } from './components/AddRollSheet';
import { AdjustmentSheet } from './components/AdjustmentSheet';
import { BranchSection, ItemStockCard, RollSection } from './components/ItemSections';
import { MovementRow } from './components/MovementRow';

export function StockItemScreen({
  route,
}: StaticScreenProps<{ variantId: string; branchId: string }>): ReactNode {
  const { variantId, branchId } = route.params;
  const { t } = useTranslation();
  const { data, error, isPaused, refetch } = useCatalogue(branchId);
  return (
    <QueryScreen
      title={t('stock.title')}
      query={{ data: data && findItem(data, variantId), error, isPaused, refetch }}
    >
      {item => <StockItemView item={item} branchId={branchId} />}
    </QueryScreen>
  );
}

function StockItemView({ item, branchId }: { item: CatalogueItem; branchId: string }): ReactNode {
  const { variantId, productId, unit } = item;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hasPermission, hasSeveralBranches, getBranch } = useMember();
  const movements = useVariantMovements(branchId, variantId);
  const sheet = useSheet<'add' | 'price' | 'adjust'>();
  const canManage = useCanManageStock(branchId);
  // A roll is adjusted on its own screen.
  const canAdjust = canManage && (unit === 'piece' || isPositive(item.qty));
  const canSetPrice = canManage && hasSeveralBranches && hasPermission('set_branch_prices');
  const stock = { item, qty: item.qty };

  const header = (
    <>
      <ItemStockCard item={item} />
      <ActionRow
        actions={[
          {
            icon: 'pricetag-outline',
            label: t('stock.label'),
            onPress: () => navigation.navigate('Labels', { variantIds: [variantId], branchId }),
          },
          canAdjust && {
            icon: 'create-outline',
            label: t('stock.adjust'),
            onPress: () => sheet.open('adjust'),
          },
          canSetPrice && {
            icon: 'cash-outline',
            label: t('stock.price'),
            onPress: () => sheet.open('price'),
          },
        ]}
      />
      {item.rolls.length > 0 && <RollSection item={item} />}
      {hasSeveralBranches && <BranchSection item={item} branchId={branchId} />}
      <SectionTitle title={t('common.history')} />
    </>
  );

  return (
    <Screen
      title={item.productName}
      subtitle={getBranch(branchId).name}
      footer={
        canManage &&
        !item.archived && (
          <Button icon="add" label={t(`stock.add.${unit}`)} onPress={() => sheet.open('add')} />
        )
      }
    >
      <PagedList
        query={movements}
        header={header}
        renderItem={movement => <MovementRow movement={movement} unit={unit} showsRoll />}
        empty={{
          icon: 'layers-outline',
          title: t('stock.noMovements'),
          message: t('stock.noMovementsHint'),
        }}
      />
      {sheet.name === 'add' && unit === 'meter' && (
        <AddRollSheet item={item} branchId={branchId} onClose={sheet.close} />
      )}
      {sheet.name === 'add' && unit === 'piece' && (
        <AddPiecesSheet branchId={branchId} stock={stock} onClose={sheet.close} />
      )}
      {sheet.name === 'price' && (
        <BranchPriceSheet
          productId={productId}
          variantId={variantId}
          branchId={branchId}
          onClose={sheet.close}
        />
      )}
      {sheet.name === 'adjust' && (
        <AdjustmentSheet branchId={branchId} stock={stock} onClose={sheet.close} />
      )}
    </Screen>
  );
}
