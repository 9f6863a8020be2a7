import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Stack } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { useAppTheme } from '../../../context/AppThemeContext';
import { useFormatters } from '../../../context/MemberContext';
import type { ImportReport } from '../../../hooks/imports';
import { spacing } from '../../../theme';

/** The rest of the bar stands for the server's transaction, which reports no progress. */
const UPLOAD_SHARE = 0.75;

interface ProgressStepProps {
  report: ImportReport;
  uploadedFraction: number;
}

export function ProgressStep({ report, uploadedFraction }: ProgressStepProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatNumber } = useFormatters();
  const count = report.createdCount + report.updatedCount;
  const status =
    uploadedFraction < 1
      ? t('imports.uploading')
      : t('imports.saving', { count, number: formatNumber(count) });
  return (
    <Screen>
      <ScrollContent>
        <Stack justify="center" fills>
          <Card gap="lg" style={styles.card}>
            <ActivityIndicator aria-hidden size="large" color={colors.brandText} />
            <AppText role="heading" aria-live="polite" preset="metric" align="center">
              {status}
            </AppText>
            <ProgressBar label={status} fraction={uploadedFraction * UPLOAD_SHARE} />
            <AppText color="textSecondary" align="center">
              {t('imports.progressHint')}
            </AppText>
          </Card>
        </Stack>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.xl } });
