import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useFormatters, useMember } from '../../context/MemberContext';
import { listPagedItems } from '../../hooks/paging';
import { useStartStocktake, useStocktakes } from '../../hooks/stocktakes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { StocktakeSummary } from '../../services/generated';
import { joinParts } from '../../utils/formatters';
import { STOCKTAKE_STATUS_TONES } from './stocktakeStatus';

export function StocktakesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { branch } = useMember();
  const { formatDay, getBusinessDate } = useFormatters();
  const stocktakes = useStocktakes(branch.id);
  const startStocktake = useStartStocktake();
  const openStocktake = listPagedItems(stocktakes).find(({ status }) => status === 'open');
  const counting = useAsyncAction(async () => {
    const { id } = openStocktake ?? (await startStocktake.mutateAsync({ branchId: branch.id }));
    if (navigation.isFocused()) navigation.navigate('StocktakeDetail', { stocktakeId: id });
  });

  function renderRow(stocktake: StocktakeSummary): ReactNode {
    const { id, number, status, countedCount, differenceCount } = stocktake;
    const tone = STOCKTAKE_STATUS_TONES[status];
    return (
      <ListRow
        icon="clipboard-outline"
        tone={tone}
        title={t('stocktakes.number', { number })}
        subtitle={joinParts(
          formatDay(getBusinessDate(stocktake.closedAt ?? stocktake.startedAt)),
          differenceCount > 0 && t('stocktakes.differenceCount', { count: differenceCount }),
        )}
        value={t('common.itemCount', { count: countedCount })}
        badge={{ tone, label: t(`stocktakes.statuses.${status}`) }}
        onPress={() => navigation.navigate('StocktakeDetail', { stocktakeId: id })}
      />
    );
  }

  return (
    <Screen
      title={t('stocktakes.title')}
      subtitle={branch.name}
      query={stocktakes}
      footer={
        stocktakes.data && (
          <>
            <ErrorBanner error={counting.error} />
            <Button
              icon={openStocktake ? 'barcode-outline' : 'add'}
              label={t(openStocktake ? 'stocktakes.continue' : 'stocktakes.start')}
              isLoading={counting.isRunning}
              onPress={counting.run}
            />
          </>
        )
      }
    >
      <PagedList
        query={stocktakes}
        renderItem={renderRow}
        empty={{
          icon: 'clipboard-outline',
          title: t('stocktakes.emptyTitle'),
          message: t('stocktakes.emptyMessage'),
        }}
      />
    </Screen>
  );
}
