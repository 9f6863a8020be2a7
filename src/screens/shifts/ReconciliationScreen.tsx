import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/Card';
import { ChipGroup } from '../../components/Chip';
import { DateField } from '../../components/DateField';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormatters, useMember } from '../../context/MemberContext';
import { useReconciliation } from '../../hooks/shifts';
import { hasErrorCode } from '../../services/apiErrors';
import type { ReconciliationRead, ShiftStatus } from '../../services/generated';
import { addDays } from '../../utils/dates';
import { joinParts } from '../../utils/formatters';
import { ReceiptActions } from '../shared/ReceiptActions';
import { DifferenceCard } from './components/DifferenceCard';
import { ShiftRow } from './components/ShiftRow';
import { StatementSection } from './components/StatementSection';
import { buildReconciliationReport } from './shiftReceipts';
import { listCashLines, listNonCashLines, sumRemovedCash } from './statement';

type Props = StaticScreenProps<{ branchId: string } | undefined>;

export function ReconciliationScreen({ route: { params } }: Props): ReactNode {
  const { t } = useTranslation();
  const { business, branch: currentBranch, getBranch } = useMember();
  const today = useFormatters().getToday();
  const [businessDate, setBusinessDate] = useState(today);
  const yesterday = addDays(today, -1);
  const isEarlier = businessDate < yesterday;
  const earlierDate = isEarlier ? businessDate : addDays(yesterday, -1);
  const branch = params ? getBranch(params.branchId) : currentBranch;
  const query = useReconciliation({ branchId: branch.id, businessDate });
  const report = hasErrorCode(query.error, 'not_allowed') ? undefined : query.data;
  return (
    <Screen
      title={t('shifts.reconciliation.title')}
      subtitle={branch.name}
      query={query}
      toolbar={
        <ChipGroup
          options={[
            { value: today, label: t('common.today') },
            { value: yesterday, label: t('common.yesterday') },
            { value: earlierDate, label: t('shifts.reconciliation.earlier') },
          ]}
          value={businessDate}
          onChange={setBusinessDate}
        />
      }
      footer={
        report?.shifts.some(shift => shift.status !== 'open') && (
          <ReceiptActions
            key={businessDate}
            receipt={buildReconciliationReport(report, business, branch)}
            fileName={`reconciliation-${businessDate}`}
          />
        )
      }
    >
      <ScrollContent isRefreshable>
        {isEarlier && (
          <DateField
            hidesLabel
            label={t('common.date')}
            value={businessDate}
            maxDate={today}
            onChange={setBusinessDate}
          />
        )}
        {report ? <ReconciliationContent report={report} /> : <QueryFallback query={query} />}
      </ScrollContent>
    </Screen>
  );
}

function ReconciliationContent({ report }: { report: ReconciliationRead }): ReactNode {
  const { t } = useTranslation();
  const { shifts } = report;
  if (shifts.length === 0) {
    return (
      <EmptyState
        icon="calculator-outline"
        title={t('shifts.reconciliation.noShifts')}
        message={t('shifts.reconciliation.noShiftsHint')}
      />
    );
  }

  const countShifts = (status: ShiftStatus): number =>
    shifts.filter(shift => shift.status === status).length;
  const openCount = countShifts('open');
  const unapprovedCount = countShifts('closed');
  const closedCount = shifts.length - openCount;
  const removedCashLine = { label: t('shifts.removedCash'), amount: sumRemovedCash(shifts) };
  return (
    <>
      {closedCount > 0 && (
        <DifferenceCard
          cashDifference={report.cashDifference}
          message={joinParts(
            t('shifts.reconciliation.closedCount', { count: closedCount }),
            t('shifts.slipCount', { count: report.slipCount }),
            unapprovedCount > 0 &&
              t('shifts.reconciliation.unapprovedCount', { count: unapprovedCount }),
          )}
        />
      )}
      {openCount > 0 && (
        <Banner
          tone="brand"
          icon="time-outline"
          title={t('shifts.reconciliation.openCount', { count: openCount })}
          message={t('shifts.reconciliation.openHint')}
        />
      )}
      <SectionTitle title={t('shifts.title')} />
      <RowGroup>
        {shifts.map(shift => (
          <ShiftRow key={shift.id} shift={shift} />
        ))}
      </RowGroup>
      {closedCount > 0 && (
        <>
          <StatementSection
            title={t('shifts.reconciliation.cashOfAllShifts')}
            lines={[...listCashLines(report, t), removedCashLine]}
          />
          <StatementSection
            title={t('shifts.notInDrawer')}
            lines={listNonCashLines(report.nonCashTotals, t)}
          />
        </>
      )}
    </>
  );
}
