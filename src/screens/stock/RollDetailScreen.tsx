import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useMember } from '../../context/MemberContext';
import { computeLongestCut } from '../../domain/cuts';
import { useCatalogueItem } from '../../hooks/catalogue';
import { useCanManageStock, useRoll, useRollMovements } from '../../hooks/stock';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSheet } from '../../hooks/useSheet';
import type { RollRead } from '../../services/generated';
import { ActionRow } from '../shared/ActionRow';
import { EndPieceNotice } from '../shared/EndPieceNotice';
import { AdjustmentSheet } from './components/AdjustmentSheet';
import { MovementRow } from './components/MovementRow';
import { RemeasureSheet } from './components/RemeasureSheet';
import { RollCard } from './components/RollCard';

export function RollDetailScreen({ route }: StaticScreenProps<{ rollId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('stock.roll')} query={useRoll(route.params.rollId)}>
      {roll => <RollView roll={roll} />}
    </QueryScreen>
  );
}

function RollView({ roll }: { roll: RollRead }): ReactNode {
  const { branchId, barcode } = roll;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { branch, getBranch, hasSeveralBranches } = useMember();
  const movements = useRollMovements(roll.id);
  const sheet = useSheet<'adjust' | 'remeasure'>();
  const item = useCatalogueItem(branchId, roll.variantId);
  const isActive = roll.status === 'active';
  const isOnSale = isActive && !item?.archived;
  const canAdjust = useCanManageStock(branchId) && roll.status !== 'inTransit';
  const stock = { item: roll.item, roll, qty: roll.remainingMeters };

  function renderFooter(): ReactNode {
    if (!isActive) return null;
    if (computeLongestCut(roll.remainingMeters).eq(0)) return <EndPieceNotice roll={roll} />;
    const sellCut = (): void => navigation.navigate('SlipBuilder', { code: barcode });
    return (
      isOnSale &&
      branchId === branch.id && (
        <Button icon="cut-outline" label={t('stock.sellCut')} onPress={sellCut} />
      )
    );
  }

  const header = (
    <>
      <RollCard roll={roll} />
      <ActionRow
        actions={[
          isActive && {
            icon: 'pricetag-outline',
            label: t('stock.label'),
            onPress: () => navigation.navigate('Labels', { rollIds: [roll.id], branchId }),
          },
          canAdjust && {
            icon: 'resize-outline',
            label: t('stock.reasons.remeasure.title'),
            onPress: () => sheet.open('remeasure'),
          },
          canAdjust &&
            isOnSale &&
            hasSeveralBranches && {
              icon: 'swap-horizontal-outline',
              label: t('stock.transfer'),
              onPress: () =>
                navigation.navigate('NewTransfer', { fromBranch: branchId, code: barcode }),
            },
        ]}
      />
      <SectionTitle title={t('common.history')} />
    </>
  );

  return (
    <Screen
      title={t('common.roll', { rollNo: roll.rollNo })}
      subtitle={getBranch(branchId).name}
      actions={[
        canAdjust &&
          isActive && {
            icon: 'ellipsis-horizontal',
            label: t('stock.adjustTitle'),
            onPress: () => sheet.open('adjust'),
          },
      ]}
      footer={renderFooter()}
    >
      <PagedList
        query={movements}
        header={header}
        renderItem={movement => <MovementRow movement={movement} unit="meter" />}
        empty={{ icon: 'layers-outline', title: t('stock.noMovements') }}
      />
      {sheet.name === 'adjust' && (
        <AdjustmentSheet branchId={branchId} stock={stock} onClose={sheet.close} />
      )}
      {sheet.name === 'remeasure' && (
        <RemeasureSheet branchId={branchId} stock={stock} onClose={sheet.close} />
      )}
    </Screen>
  );
}
