import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Row, Stack } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SuccessMark } from '../../../components/SuccessMark';
import { useFormatters } from '../../../context/MemberContext';
import type { ImportReport } from '../../../hooks/imports';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { ImportKind } from '../../../services/generated';
import { ProblemList } from './ProblemList';
import { ReportSummary } from './ReportSummary';

interface ResultStepProps {
  kind: ImportKind;
  report: ImportReport;
  onRestart: () => void;
}

export function ResultStep({ kind, report, onRestart }: ResultStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useAppNavigation();
  const count = report.invalidRowCount;
  const summary = (
    <>
      <SuccessMark />
      <AppText role="heading" preset="metric" align="center">
        {t('imports.finished')}
      </AppText>
      <ReportSummary kind={kind} report={report} />
      {count > 0 && (
        <Banner
          title={t('imports.skippedRows', { count, number: formatNumber(count) })}
          message={t('imports.skippedRowsHint')}
        />
      )}
    </>
  );
  return (
    <Screen
      footer={
        <Row gap="sm">
          <Button fills variant="secondary" label={t('imports.importMore')} onPress={onRestart} />
          <Button fills label={t('common.done')} onPress={() => navigation.goBack()} />
        </Row>
      }
    >
      {count > 0 ? (
        <ProblemList report={report} header={summary} />
      ) : (
        <ScrollContent>
          <Stack justify="center" fills>
            {summary}
          </Stack>
        </ScrollContent>
      )}
    </Screen>
  );
}
