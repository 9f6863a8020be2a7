import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { QueryScreen } from '../../components/QueryScreen';
import { RollGauge } from '../../components/RollGauge';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Swatch } from '../../components/Swatch';
import { useFormatters, useMember } from '../../context/MemberContext';
import { getItemName } from '../../domain/items';
import { useRoll, useRollMovements } from '../../hooks/stock';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { RollRead, RollStatus } from '../../services/generated';
import type { Tone } from '../../theme';
import { joinParts } from '../../utils/formatters';
import { MovementRow } from './components/MovementRow';

const STATUS_TONES: Record<RollStatus, Tone> = {
  active: 'success',
  depleted: 'neutral',
  inTransit: 'warning',
};

export function RollDetailScreen({ route }: StaticScreenProps<{ rollId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('stock.roll')} query={useRoll(route.params.rollId)}>
      {roll => <RollView roll={roll} />}
    </QueryScreen>
  );
}

function RollView({ roll }: { roll: RollRead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { branch, getBranch } = useMember();
  const movements = useRollMovements(roll.id);
  const canSell = roll.status === 'active' && roll.branchId === branch.id;
  return (
    <Screen
      title={t('common.roll', { rollNo: roll.rollNo })}
      subtitle={getBranch(roll.branchId).name}
      footer={
        canSell && (
          <Button
            icon="cut-outline"
            label={t('stock.sellCut')}
            onPress={() => navigation.navigate('SlipBuilder', { code: roll.barcode })}
          />
        )
      }
    >
      <PagedList
        query={movements}
        header={
          <>
            <RollCard roll={roll} />
            <SectionTitle title={t('common.history')} />
          </>
        }
        renderItem={movement => <MovementRow movement={movement} unit="meter" />}
        empty={{ icon: 'layers-outline', title: t('stock.noMovements') }}
      />
    </Screen>
  );
}

function RollCard({ roll }: { roll: RollRead }): ReactNode {
  const { t } = useTranslation();
  const { formatMeters } = useFormatters();
  const { dyeLot } = roll;
  return (
    <Card>
      <Row>
        <Swatch item={roll.item} size={56} />
        <Stack gap="none" fills>
          <AppText preset="section">{getItemName(roll.item)}</AppText>
          <AppText preset="caption" color="textSecondary">
            {joinParts(dyeLot && t('common.dyeLot', { dyeLot }), roll.barcode)}
          </AppText>
        </Stack>
        <Badge tone={STATUS_TONES[roll.status]} label={t(`stock.rollStatus.${roll.status}`)} />
      </Row>
      <Row gap="sm" align="baseline" wraps>
        <AppText preset="amount">{formatMeters(roll.remainingMeters)}</AppText>
        <AppText color="textSecondary">
          {t('stock.leftOf', { meters: formatMeters(roll.initialMeters) })}
        </AppText>
      </Row>
      <RollGauge
        initialMeters={Number(roll.initialMeters)}
        remainingMeters={Number(roll.remainingMeters)}
      />
    </Card>
  );
}
