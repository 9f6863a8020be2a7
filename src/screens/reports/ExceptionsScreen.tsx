import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { QueryFallback } from '../../components/QueryScreen';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormatters } from '../../context/MemberContext';
import { listPagedItems } from '../../hooks/paging';
import { type ReportQuery, useExceptions, useExceptionTotals } from '../../hooks/reports';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ExceptionKind, WriteOffCause } from '../../services/generated';
import { ExceptionListRow } from './components/ExceptionListRow';
import { ReportFrame } from './components/ReportFrame';
import { EXCEPTION_ICONS } from './exceptions';
import { buildExceptionsExport } from './export/definitions';
import { useReportScope } from './useReportScope';

/** Without a `kind`, it lists every kind under the total of each. */
type Props = StaticScreenProps<ReportQuery & { kind?: ExceptionKind; cause?: WriteOffCause }>;

export function ExceptionsScreen({ route }: Props): ReactNode {
  const { kind, cause, ...initialQuery } = route.params;
  const { t } = useTranslation();
  const scope = useReportScope(initialQuery);
  const query = { ...scope.query, kind, cause };
  const exceptions = useExceptions(query);
  const kindTitle = t(kind ? `reports.exceptionKinds.${kind}` : 'reports.names.exceptions');
  return (
    <ReportFrame
      title={cause ? t(`reports.causes.${cause}`) : kindTitle}
      scope={scope}
      query={exceptions}
      csv={buildExceptionsExport(query)}
    >
      <PagedList
        query={exceptions}
        header={
          !kind && listPagedItems(exceptions).length > 0 && <KindTotals query={scope.query} />
        }
        renderItem={row => <ExceptionListRow row={row} showsBranch={scope.coversSeveralBranches} />}
        empty={{
          icon: 'checkmark-circle-outline',
          tone: 'success',
          title: t('reports.empty.exceptions'),
          message: t('reports.empty.periodHint'),
        }}
      />
    </ReportFrame>
  );
}

function KindTotals({ query }: { query: ReportQuery }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatShortMoney } = useFormatters();
  const totals = useExceptionTotals(query);
  if (!totals.data) return <QueryFallback query={totals} />;
  return (
    <>
      <RowGroup>
        {totals.data.map(({ kind, rowCount, amount }) => (
          <ListRow
            key={kind}
            {...EXCEPTION_ICONS[kind]}
            title={t(`reports.exceptionKinds.${kind}`)}
            subtitle={t('reports.entryCount', { count: rowCount })}
            value={formatShortMoney(amount)}
            onPress={() => navigation.push('Exceptions', { ...query, kind })}
          />
        ))}
      </RowGroup>
      <SectionTitle title={t('reports.newestFirst')} />
    </>
  );
}
