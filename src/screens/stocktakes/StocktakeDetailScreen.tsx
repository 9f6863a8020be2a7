import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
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
import { AmountCard } from '../shared/AmountCard';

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
  const { formatDateTime, formatShortMoney } = useFormatters();
  const [tab, setTab] = useState<StocktakeTab>('differences');
  const header = (
    <>
      <AmountCard
        label={t('stocktakes.differenceValue')}
        amount={formatShortMoney(stocktake.differenceValue)}
        badge={{ tone: STOCKTAKE_STATUS_TONES[status], label: t(`stocktakes.statuses.${status}`) }}
        caption={joinParts(
          formatDateTime(stocktake.closedAt ?? stocktake.startedAt),
          t('common.byName', { name: stocktake.closedByName }),
        )}
      />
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
