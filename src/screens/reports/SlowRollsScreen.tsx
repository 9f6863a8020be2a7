import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ChipGroup } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Swatch } from '../../components/Swatch';
import { useFormatters, useMember } from '../../context/MemberContext';
import { getItemName } from '../../domain/items';
import { listPagedItems } from '../../hooks/paging';
import { useSlowRolls } from '../../hooks/reports';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { SlowRoll } from '../../services/generated';
import { joinParts } from '../../utils/formatters';
import { ReportFrame } from './components/ReportFrame';
import { buildSlowRollsExport } from './export/definitions';
import { computeRollCost } from './rollCost';
import { type ReportScreenProps, useReportScope } from './useReportScope';

const IDLE_DAY_COUNTS = [30, 60, 90, 180];
const DEFAULT_IDLE_DAY_COUNT = 60;

export function SlowRollsScreen({ route }: ReportScreenProps): ReactNode {
  const { t } = useTranslation();
  const scope = useReportScope(route.params);
  const [idleDayCount, setIdleDayCount] = useState(DEFAULT_IDLE_DAY_COUNT);
  const query = { branchId: scope.query.branchId, idleDayCount };
  const rolls = useSlowRolls(query);
  return (
    <ReportFrame
      isSnapshot
      title={t('reports.names.slowRolls')}
      scope={scope}
      query={rolls}
      csv={buildSlowRollsExport(query)}
      toolbar={
        <ChipGroup
          options={IDLE_DAY_COUNTS.map(count => ({
            value: count,
            label: t('reports.idleDays', { count }),
          }))}
          value={idleDayCount}
          onChange={setIdleDayCount}
        />
      }
    >
      <PagedList
        query={rolls}
        header={
          listPagedItems(rolls).length > 0 && (
            <AppText preset="caption" color="textSecondary">
              {t('reports.idleHint', { count: idleDayCount })}
            </AppText>
          )
        }
        renderItem={roll => <SlowRollRow roll={roll} showsBranch={scope.coversSeveralBranches} />}
        empty={{
          icon: 'checkmark-circle-outline',
          tone: 'success',
          title: t('reports.empty.slowRolls'),
          message: t('reports.empty.slowRollsHint'),
        }}
      />
    </ReportFrame>
  );
}

function SlowRollRow({ roll, showsBranch }: { roll: SlowRoll; showsBranch: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getBranch } = useMember();
  const { formatDate, formatMeters, formatShortMoney } = useFormatters();
  const location = joinParts(
    t('common.roll', { rollNo: roll.rollNo }),
    showsBranch && getBranch(roll.branchId).name,
  );
  const lastSale = roll.lastSaleDate
    ? t('reports.lastSold', { date: formatDate(roll.lastSaleDate) })
    : t('reports.neverSold');
  return (
    <ListRow
      leading={<Swatch item={roll.item} />}
      title={getItemName(roll.item)}
      subtitle={`${location}\n${lastSale}`}
      value={formatMeters(roll.remainingMeters)}
      valueCaption={formatShortMoney(computeRollCost(roll))}
      onPress={() => navigation.navigate('RollDetail', { rollId: roll.id })}
    />
  );
}
