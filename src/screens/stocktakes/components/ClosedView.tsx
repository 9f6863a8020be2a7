import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Screen } from '../../../components/Screen';
import { useFormatters, useMember } from '../../../context/MemberContext';
import type { StocktakeRead } from '../../../services/generated';
import { joinParts } from '../../../utils/formatters';
import { AmountCard } from '../../shared/AmountCard';
import { getDifferenceKind, STOCKTAKE_STATUS_TONES } from '../stocktakeStatus';
import { CountList } from './StocktakeLists';
import { type StocktakeTab, StocktakeTabs } from './StocktakeTabs';
import { UncountedBanner } from './UncountedBanner';

/** A posted or cancelled stocktake. */
export function ClosedView({ stocktake }: { stocktake: StocktakeRead }): ReactNode {
  const { id, number, status, uncountedCount } = stocktake;
  const { t } = useTranslation();
  const { getBranch } = useMember();
  const { formatDateTime, formatShortMoney } = useFormatters();
  const [tab, setTab] = useState<StocktakeTab>('differences');
  const header = (
    <>
      <AmountCard
        label={t(`stocktakes.differenceValues.${getDifferenceKind(stocktake)}`)}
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
      <CountList
        stocktakeId={id}
        onlyDifferences={stocktake.countedCount > 0 && tab === 'differences'}
        header={header}
      />
    </Screen>
  );
}
