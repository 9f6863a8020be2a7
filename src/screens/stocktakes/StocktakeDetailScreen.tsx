import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/QueryScreen';
import { useCatalogue } from '../../hooks/catalogue';
import { useStocktake } from '../../hooks/stocktakes';
import type { StocktakeRead } from '../../services/generated';
import { ClosedView } from './components/ClosedView';
import { CountingView } from './components/CountingView';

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
