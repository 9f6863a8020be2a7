import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BreakdownCard, type BreakdownPart } from '../../components/BreakdownCard';
import { Row } from '../../components/Layout';
import { MetricCard } from '../../components/MetricCard';
import { ScrollContent } from '../../components/ScrollContent';
import { useFormatters, useMember } from '../../context/MemberContext';
import { useWriteOffs } from '../../hooks/reports';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { WriteOffTotal } from '../../services/generated';
import { sumDecimals } from '../../utils/decimal';
import { BreakdownFallback, EmptyPeriodState } from './components/BreakdownContent';
import { ReportFrame } from './components/ReportFrame';
import { buildWriteOffsExport } from './export/definitions';
import { type ReportScreenProps, useReportScope } from './useReportScope';

export function WriteOffsScreen({ route }: ReportScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getBranch } = useMember();
  const { formatShortMoney } = useFormatters();
  const scope = useReportScope(route.params);
  const writeOffs = useWriteOffs(scope.query);
  const totals = writeOffs.data ?? [];
  const branchIds = [...new Set(totals.map(total => total.branchId))];
  const totalLabel = t('reports.figures.writeOffCost');

  const buildPart = ({ branchId, cause, cost }: WriteOffTotal): BreakdownPart => ({
    label: t(`reports.causes.${cause}`),
    amount: cost,
    onPress: () =>
      navigation.push('Exceptions', { ...scope.range, branchId, kind: 'write_off', cause }),
  });

  return (
    <ReportFrame
      title={t('reports.names.writeOffs')}
      scope={scope}
      csv={buildWriteOffsExport(scope.query)}
    >
      <ScrollContent isRefreshable>
        {!writeOffs.data && <BreakdownFallback query={writeOffs} />}
        {writeOffs.data?.length === 0 && (
          <EmptyPeriodState
            icon="checkmark-circle-outline"
            tone="success"
            title={t('reports.empty.writeOffs')}
          />
        )}
        {scope.coversSeveralBranches && totals.length > 0 && (
          <Row>
            <MetricCard
              icon="trash-outline"
              tone="warning"
              label={totalLabel}
              value={formatShortMoney(sumDecimals(totals.map(total => total.cost)))}
            />
          </Row>
        )}
        {branchIds.map(branchId => (
          <BreakdownCard
            key={branchId}
            totalLabel={scope.coversSeveralBranches ? getBranch(branchId).name : totalLabel}
            parts={totals.filter(total => total.branchId === branchId).map(buildPart)}
          />
        ))}
      </ScrollContent>
    </ReportFrame>
  );
}
