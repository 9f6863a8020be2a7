import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/Card';
import { ValueRow } from '../../../components/ListRow';
import { ReceiptView } from '../../../components/ReceiptView';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionTitle } from '../../../components/SectionTitle';
import { Sheet } from '../../../components/Sheet';
import { useFormatters, useMember } from '../../../context/MemberContext';
import type { ShiftDetailRead } from '../../../services/generated';
import { ReceiptActions } from '../../shared/ReceiptActions';
import { buildShiftReport } from '../shiftReceipts';
import { describeApproval, describeTimeSpan, listCashLines, sumRemovedCash } from '../statement';
import { ApproveShiftAction } from './ApproveShiftAction';
import { DifferenceCard } from './DifferenceCard';
import { ShiftActivity } from './ShiftActivity';
import { StatementSection } from './StatementSection';

export function ClosedShiftView({ shift }: { shift: ShiftDetailRead }): ReactNode {
  const { t } = useTranslation();
  const { business, getBranch, hasSeveralBranches } = useMember();
  const format = useFormatters();
  const [isReportOpen, setIsReportOpen] = useState(false);
  const branch = getBranch(shift.branchId);
  const report = isReportOpen && buildShiftReport(shift, business, branch);
  return (
    <Screen
      title={t('shifts.shiftClosed')}
      subtitle={describeTimeSpan(shift, t, format)}
      actions={[
        {
          icon: 'print-outline',
          label: t('shifts.printReport'),
          onPress: () => setIsReportOpen(true),
        },
      ]}
      footer={shift.status === 'closed' && <ApproveShiftAction shift={shift} />}
    >
      <ScrollContent isRefreshable>
        <DifferenceCard
          cashDifference={shift.cashDifference ?? 0}
          message={describeApproval(shift, t)}
        />
        <StatementSection title={t('shifts.cashDrawer')} lines={listCashLines(shift, t)} />
        <ShiftActivity shift={shift} />
        <SectionTitle title={t('common.details')} />
        <RowGroup>
          {hasSeveralBranches && <ValueRow label={t('common.branch')} value={branch.name} />}
          <ValueRow label={t('shifts.workedBy')} value={shift.cashierName} />
          <ValueRow label={t('shifts.countedBy')} value={shift.closedByName ?? ''} />
          <ValueRow label={t('shifts.slipsPaid')} value={format.formatNumber(shift.slipCount)} />
          <ValueRow
            label={t('shifts.retainedCash')}
            value={format.formatAmount(shift.retainedCash ?? 0)}
          />
          <ValueRow
            label={t('shifts.removedCash')}
            value={format.formatAmount(sumRemovedCash([shift]))}
          />
        </RowGroup>
      </ScrollContent>
      {report && (
        <Sheet
          title={t('shifts.report')}
          footer={<ReceiptActions receipt={report} fileName={`shift-${shift.businessDate}`} />}
          onClose={() => setIsReportOpen(false)}
        >
          <ReceiptView receipt={report} />
        </Sheet>
      )}
    </Screen>
  );
}
