import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { RowGroup } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { MetricCard } from '../../../components/MetricCard';
import { Skeleton } from '../../../components/Skeleton';
import { useFormatters, useMember } from '../../../context/MemberContext';
import { selectOwnOutbox, useAppSelector } from '../../../features/store';
import { useDashboard } from '../../../hooks/dashboard';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { describeError } from '../../../services/apiErrors';
import type { DashboardRead } from '../../../services/generated';
import { BranchOverview } from './BranchOverview';
import { FirstRunChecklist } from './FirstRunChecklist';
import { SalesCard } from './SalesCard';

interface DashboardProps {
  showsAllBranches: boolean;
  onShowBranch: (branchId: string) => void;
  onShowLowStock: () => void;
  onOpenShift: () => void;
}

export function Dashboard({
  showsAllBranches,
  onShowBranch,
  onShowLowStock,
  onOpenShift,
}: DashboardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { branch, hasPermission } = useMember();
  const { formatNumber } = useFormatters();
  const {
    data: dashboard,
    error,
    isLoading,
    refetch,
  } = useDashboard(showsAllBranches ? undefined : branch.id);
  const unsentCount = useAppSelector(selectOwnOutbox).filter(
    ({ result }) => result.status !== 'repriced',
  ).length;

  if (isLoading) {
    return (
      <Skeleton cardHeights={hasPermission('handle_payments') ? [196, 72] : [72]} rowCount={0} />
    );
  }
  const waitingCount = (dashboard?.pendingSlipCount ?? 0) + unsentCount;
  const isFirstRun = dashboard?.hasSold === false && hasPermission('manage_catalogue');
  return (
    <>
      {error && (
        <Banner
          tone="danger"
          title={describeError(error)}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
      {isFirstRun ? (
        <FirstRunChecklist onOpenShift={onOpenShift} />
      ) : (
        dashboard?.sales && <SalesCard sales={dashboard.sales} />
      )}
      <Row align="stretch">
        <MetricCard
          icon="receipt-outline"
          value={dashboard || waitingCount > 0 ? formatNumber(waitingCount) : '–'}
          caption={t('home.slipsWaiting')}
          onPress={() =>
            showsAllBranches
              ? navigation.navigate('Slips', {
                  subtitle: t('common.allBranches'),
                  filter: { status: 'pending' },
                })
              : navigation.navigate('Queue')
          }
        />
        <MetricCard
          icon="alert-circle-outline"
          tone={dashboard?.lowStockCount ? 'warning' : 'neutral'}
          value={dashboard ? formatNumber(dashboard.lowStockCount) : '–'}
          caption={t('home.lowOnStock')}
          onPress={onShowLowStock}
        />
      </Row>
      <WaitingTasks dashboard={dashboard} />
      {showsAllBranches && dashboard?.sales && (
        <BranchOverview dashboard={dashboard} onShowBranch={onShowBranch} />
      )}
    </>
  );
}

function WaitingTasks({ dashboard }: { dashboard?: DashboardRead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const outbox = useAppSelector(selectOwnOutbox);
  const tasks = [
    {
      name: 'slipsToCheck',
      icon: 'alert-circle-outline',
      count: outbox.filter(({ result }) => result.status !== 'queued').length,
      onPress: () => navigation.navigate('Queue'),
    },
    {
      name: 'shiftsToApprove',
      icon: 'shield-checkmark-outline',
      count: dashboard?.shiftApprovalCount ?? 0,
      onPress: () => navigation.navigate('Shifts', { status: 'closed' }),
    },
    {
      name: 'transfersToReceive',
      icon: 'swap-horizontal-outline',
      count: dashboard?.incomingTransferCount ?? 0,
      onPress: () => navigation.navigate('Transfers', { status: 'sent' }),
    },
  ] as const;
  const openTasks = tasks.filter(task => task.count > 0);
  if (openTasks.length === 0) return null;
  return (
    <RowGroup>
      {openTasks.map(({ name, icon, count, onPress }) => (
        <ListRow
          key={name}
          icon={icon}
          tone="warning"
          title={t(`home.${name}`, { count })}
          onPress={onPress}
        />
      ))}
    </RowGroup>
  );
}
