import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import type { ListRowProps } from '../../../components/ListRow';
import { MenuSheet } from '../../../components/MenuSheet';
import { PeriodChips } from '../../../components/PeriodChips';
import { QueryFallback, type QueryState } from '../../../components/QueryScreen';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { useFormatters } from '../../../context/MemberContext';
import { useSheet } from '../../../hooks/useSheet';
import { hasErrorCode } from '../../../services/apiErrors';
import type { ReportExport } from '../export/reportExport';
import { useCsvExport } from '../export/useCsvExport';
import type { ReportScope } from '../useReportScope';

export interface ExportChoice extends ListRowProps {
  report: ReportExport;
}

interface ReportFrameProps {
  title: string;
  scope: ReportScope;
  /** If the server refuses it, the frame hides `children`, which may hold stored figures. */
  query: QueryState<unknown>;
  /** What the export button shares, or the menu that it opens. */
  csv: ReportExport | ExportChoice[];
  /** For a report of the present state, which has no period. */
  isSnapshot?: boolean;
  toolbar?: ReactNode;
  children: ReactNode;
}

/** The screen around a report: its branch, its period and its export. */
export function ReportFrame(props: ReportFrameProps): ReactNode {
  const { title, scope, query, csv, isSnapshot = false, toolbar, children } = props;
  const { range, setRange, branchFilter } = scope;
  const { t } = useTranslation();
  const { getToday } = useFormatters();
  const sheet = useSheet<'export'>();
  const dates = isSnapshot ? getToday() : `${range.startDate} ${range.endDate}`;
  const csvExport = useCsvExport(`${branchFilter.headerProps.subtitle} ${dates}`);
  const { rowCount } = csvExport;
  const isAllowed = !hasErrorCode(query.error, 'not_allowed');
  return (
    <Screen
      title={title}
      {...(isAllowed && branchFilter.headerProps)}
      query={query}
      actions={[
        {
          icon: 'download-outline',
          label: t('reports.export.action'),
          onPress: () => (Array.isArray(csv) ? sheet.open('export') : csvExport.start(csv)),
        },
      ]}
      toolbar={
        <>
          {!isSnapshot && <PeriodChips value={range} onChange={setRange} />}
          {toolbar}
          {csvExport.isRunning && (
            <Banner
              tone="brand"
              icon="hourglass-outline"
              title={t('reports.export.preparing')}
              message={rowCount > 0 ? t('reports.export.rowCount', { count: rowCount }) : undefined}
              action={{ label: t('common.cancel'), onPress: csvExport.cancel }}
            />
          )}
        </>
      }
    >
      {isAllowed ? (
        children
      ) : (
        <ScrollContent>
          <QueryFallback query={query} />
        </ScrollContent>
      )}
      {branchFilter.picker}
      {sheet.name === 'export' && Array.isArray(csv) && (
        <MenuSheet
          title={t('reports.export.action')}
          items={csv.map(({ report, ...row }) => ({
            ...row,
            onPress: () => csvExport.start(report),
          }))}
          onClose={sheet.close}
        />
      )}
    </Screen>
  );
}
