import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BreakdownCard, type BreakdownPart } from '../../components/BreakdownCard';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { useMember } from '../../context/MemberContext';
import { useWriteOffs } from '../../hooks/reports';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { WriteOffCause, WriteOffTotal } from '../../services/generated';
import { sumDecimals } from '../../utils/decimal';
import { BreakdownFallback } from './components/BreakdownContent';
import { EmptyPeriodState } from './components/EmptyPeriodState';
import { ReportFrame } from './components/ReportFrame';
import { buildWriteOffsExport } from './export/definitions';
import { type ReportScreenProps, useReportScope } from './useReportScope';

export function WriteOffsScreen({ route }: ReportScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getBranch } = useMember();
  const scope = useReportScope(route.params);
  const writeOffs = useWriteOffs(scope.query);
  const totals = writeOffs.data ?? [];
  const branchIds = [...new Set(totals.map(total => total.branchId))];

  const listBranchTotals = (branchId: string): WriteOffTotal[] =>
    totals.filter(total => total.branchId === branchId);
  const openWriteOffs = (branchId: string, cause?: WriteOffCause): void =>
    navigation.push('Exceptions', { ...scope.range, branchId, kind: 'write_off', cause });
  const buildBranchPart = (branchId: string): BreakdownPart => ({
    label: getBranch(branchId).name,
    amount: sumDecimals(listBranchTotals(branchId).map(total => total.cost)).toString(),
    onPress: () => openWriteOffs(branchId),
  });
  const buildCausePart = ({ branchId, cause, cost }: WriteOffTotal): BreakdownPart => ({
    label: t(`reports.causes.${cause}`),
    amount: cost,
    caption: Number(cost) < 0 ? t('reports.stockGain') : undefined,
    onPress: () => openWriteOffs(branchId, cause),
  });

  return (
    <ReportFrame
      title={t('reports.names.writeOffs')}
      scope={scope}
      query={writeOffs}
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
        {totals.length > 0 && (
          <BreakdownCard
            totalLabel={t('reports.figures.writeOffCost')}
            parts={
              scope.coversSeveralBranches
                ? branchIds.map(buildBranchPart)
                : totals.map(buildCausePart)
            }
          />
        )}
        {scope.coversSeveralBranches &&
          branchIds.map(branchId => (
            <Fragment key={branchId}>
              <SectionTitle title={getBranch(branchId).name} />
              <BreakdownCard parts={listBranchTotals(branchId).map(buildCausePart)} />
            </Fragment>
          ))}
      </ScrollContent>
    </ReportFrame>
  );
}
