import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { useFormatters } from '../../../context/MemberContext';
import type { ImportReport } from '../../../hooks/imports';
import { ProblemRow } from './ProblemRow';
import { UnlistedNote } from './UnlistedNote';

interface ProblemBannerProps {
  report: ImportReport;
  onShow: () => void;
}

export function ProblemBanner({ report, onShow }: ProblemBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const hasInvalidRows = report.invalidRowCount > 0;
  const count = hasInvalidRows ? report.invalidRowCount : report.warningCount;
  if (count === 0) return null;
  const values = { count, number: formatNumber(count) };
  return (
    <Banner
      tone={hasInvalidRows ? 'danger' : 'warning'}
      title={t(hasInvalidRows ? 'imports.invalidRows' : 'imports.warnings', values)}
      action={{ label: t('common.show'), onPress: onShow }}
    />
  );
}

interface ProblemListProps {
  report: ImportReport;
  header?: ReactNode;
}

export function ProblemList({ report, header }: ProblemListProps): ReactNode {
  const { t } = useTranslation();
  const items = [...report.errors, ...report.warnings].map((problem, index) => ({
    problem,
    index,
  }));
  return (
    <CardList
      items={items}
      getKey={({ index }) => String(index)}
      renderItem={({ problem, index }) => (
        <ProblemRow problem={problem} isError={index < report.errors.length} />
      )}
      header={header}
      footer={<UnlistedNote count={report.errorCount + report.warningCount - items.length} />}
      empty={
        <EmptyState
          icon="checkmark-circle-outline"
          tone="success"
          title={t('imports.noProblems')}
          message={t('imports.noProblemsHint')}
        />
      }
    />
  );
}
