import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { useFormatters, useMember } from '../../context/MemberContext';
import { useCatalogue } from '../../hooks/catalogue';
import { useStocktake } from '../../hooks/stocktakes';
import type { StocktakeRead } from '../../services/generated';
import { joinParts } from '../../utils/formatters';
import { CountingView } from './components/CountingView';
import { CountList } from './components/StocktakeLists';
import { type StocktakeTab, StocktakeTabs } from './components/StocktakeTabs';
import { UncountedBanner } from './components/UncountedBanner';
import { STOCKTAKE_STATUS_TONES } from './stocktakeStatus';

export function StocktakeDetailScreen({
  route,
}: StaticScreenProps<{ stocktakeId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('stocktakes.title')} query={useStocktake(route.params.stocktakeId)}>
      {stocktake =>
        stocktake.status === 'open' ? (
          <OpenView stocktake={stocktake} />
        ) : (
          <ClosedView stocktake={stocktake} />
        )
      }
    </QueryScreen>
  );
}

function OpenView({ stocktake }: { stocktake: StocktakeRead }): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('stocktakes.title')} query={useCatalogue(stocktake.branchId)}>
      {catalogue => <CountingView stocktake={stocktake} catalogue={catalogue} />}
    </QueryScreen>
  );
}

function ClosedView({ stocktake }: { stocktake: StocktakeRead }): ReactNode {
  const { id, number, status, uncountedCount } = stocktake;
  const { t } = useTranslation();
  const { getBranch } = useMember();
  const { formatDateTime, formatMoney } = useFormatters();
  const [tab, setTab] = useState<StocktakeTab>('differences');
  const header = (
    <>
      <Card gap="xs">
        <Row justify="space-between">
          <AppText preset="label" color="textSecondary">
            {t('stocktakes.differenceValue')}
          </AppText>
          <Badge tone={STOCKTAKE_STATUS_TONES[status]} label={t(`stocktakes.statuses.${status}`)} />
        </Row>
        <AppText preset="amount" shrinksToFit>
          {formatMoney(stocktake.differenceValue)}
        </AppText>
        <AppText preset="caption" color="textSecondary">
          {joinParts(
            formatDateTime(stocktake.closedAt ?? stocktake.startedAt),
            t('common.byName', { name: stocktake.closedByName }),
          )}
        </AppText>
      </Card>
      {status === 'cancelled' && <Banner tone="neutral" title={t('stocktakes.nothingPosted')} />}
      {status === 'posted' && uncountedCount > 0 && <UncountedBanner count={uncountedCount} />}
      <StocktakeTabs stocktake={stocktake} value={tab} onChange={setTab} />
    </>
  );
  return (
    <Screen
      title={t('stocktakes.number', { number })}
      subtitle={getBranch(stocktake.branchId).name}
    >
      <CountList stocktakeId={id} onlyDifferences={tab === 'differences'} header={header} />
    </Screen>
  );
}
