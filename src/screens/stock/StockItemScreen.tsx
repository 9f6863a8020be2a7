import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card, RowGroup } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Swatch } from '../../components/Swatch';
import { useFormatters, useMember } from '../../context/MemberContext';
import { findItem } from '../../domain/catalogue';
import { computeTotalQty, getItemName } from '../../domain/items';
import { useCatalogue } from '../../hooks/catalogue';
import { useVariantMovements } from '../../hooks/stock';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { CatalogueItem } from '../../services/generated';
import { joinParts } from '../../utils/formatters';
import { AddStockSheet } from './components/AddStockSheet';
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
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hasPermission, getBranch } = useMember();
  const { formatQty, formatMeters } = useFormatters();
  const movements = useVariantMovements(branchId, item.variantId);
  const [isAdding, setIsAdding] = useState(false);

  const header = (
    <>
      <Card>
        <Row>
          <Swatch item={item} size={56} />
          <Stack gap="none" fills>
            <AppText preset="label" color="textSecondary">
              {t('stock.inStock')}
            </AppText>
            <AppText preset="amount" shrinksToFit>
              {formatQty(computeTotalQty(item), item.unit)}
            </AppText>
          </Stack>
          {item.isLow && <Badge tone="warning" label={t('common.lowStock')} />}
        </Row>
      </Card>
      {item.rolls.length > 0 && (
        <>
          <SectionTitle title={t('stock.rolls')} />
          <RowGroup>
            {item.rolls.map(({ id, rollNo, dyeLot, isRemnant, remainingMeters, initialMeters }) => (
              <ListRow
                key={id}
                title={t('common.roll', { rollNo })}
                subtitle={joinParts(
                  dyeLot && t('common.dyeLot', { dyeLot }),
                  isRemnant && t('common.remnant'),
                )}
                value={formatMeters(remainingMeters)}
                valueCaption={t('stock.leftOf', { meters: formatMeters(initialMeters) })}
                onPress={() => navigation.navigate('RollDetail', { rollId: id })}
              />
            ))}
          </RowGroup>
        </>
      )}
      <SectionTitle title={t('common.history')} />
    </>
  );

  return (
    <Screen
      title={getItemName(item)}
      subtitle={getBranch(branchId).name}
      footer={
        hasPermission('manage_stock') && (
          <Button
            icon="add"
            label={t(`stock.add.${item.unit}`)}
            onPress={() => setIsAdding(true)}
          />
        )
      }
    >
      <PagedList
        query={movements}
        header={header}
        renderItem={movement => <MovementRow movement={movement} unit={item.unit} showsRoll />}
        empty={{
          icon: 'layers-outline',
          title: t('stock.noMovements'),
          message: t('stock.noMovementsHint'),
        }}
      />
      {isAdding && (
        <AddStockSheet item={item} branchId={branchId} onClose={() => setIsAdding(false)} />
      )}
    </Screen>
  );
}
