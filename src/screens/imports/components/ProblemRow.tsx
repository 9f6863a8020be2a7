import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Row, Stack } from '../../../components/Layout';
import type { ImportProblem } from '../../../services/generated';
import { spacing } from '../../../theme';
import { joinParts } from '../../../utils/formatters';

interface ProblemRowProps {
  problem: ImportProblem;
  /** An error skips its row; a warning does not. */
  isError: boolean;
}

export function ProblemRow({ problem, isError }: ProblemRowProps): ReactNode {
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
