import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { Row, Stack } from '../../../components/Layout';
import { useFormatters } from '../../../context/MemberContext';
import type { ImportReport } from '../../../hooks/imports';
import type { ImportProblem } from '../../../services/generated';
import { spacing } from '../../../theme';
import { joinParts } from '../../../utils/formatters';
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

export function ProblemList({ report }: { report: ImportReport }): ReactNode {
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

function ProblemRow({ problem, isError }: { problem: ImportProblem; isError: boolean }): ReactNode {
  const { row, column, field, code, value, firstRow } = problem;
  const { t } = useTranslation();
  const columnName = column || (field && t(`imports.fields.${field}`));
  return (
    <Stack accessible gap="xs" style={styles.row}>
      <Row justify="space-between">
        <AppText preset="rowTitle">{joinParts(t('imports.row', { row }), columnName)}</AppText>
        <Badge
          label={t(isError ? 'imports.error' : 'imports.warning')}
          tone={isError ? 'danger' : 'warning'}
        />
      </Row>
      <AppText preset="caption" color="textSecondary">
        {t(`imports.causes.${code}`, { value, firstRow })}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
