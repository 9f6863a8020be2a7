import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/Chip';
import { Screen } from '../../../components/Screen';
import { useFormatters, useMember } from '../../../context/MemberContext';
import type { ImportChoices, ImportReport, ImportRequest } from '../../../hooks/imports';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { joinParts } from '../../../utils/formatters';
import { isPerBranch } from '../importKinds';
import { addFieldMatch } from '../mapping';
import { ChangeList } from './ChangeList';
import { ColumnList } from './ColumnList';
import { NotationQuestions } from './NotationQuestions';
import { ProblemBanner, ProblemList } from './ProblemList';
import { ReportSummary } from './ReportSummary';

type Tab = 'rows' | 'problems' | 'columns';

interface PreviewStepProps {
  request: ImportRequest;
  report: ImportReport;
  importError: unknown;
  onChoose: (choices: ImportChoices) => Promise<void>;
  onImport: () => void;
}

export function PreviewStep(props: PreviewStepProps): ReactNode {
  const { request, report, importError, onChoose, onImport } = props;
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { getBranch } = useMember();
  const isColumnMissing = report.errors.some(error => error.code === 'missing_column');
  const [tab, setTab] = useState<Tab>(isColumnMissing ? 'columns' : 'rows');
  const applyChoices = useAsyncAction(onChoose);
  const count = report.createdCount + report.updatedCount;
  const problemCount = report.errorCount + report.warningCount;

  return (
    <Screen
      title={t('imports.previewTitle')}
      subtitle={joinParts(
        isPerBranch(request.kind) && getBranch(request.branchId).name,
        request.file.name,
      )}
      toolbar={
        <ChipGroup<Tab>
          options={[
            { value: 'rows', label: t('imports.rows') },
            {
              value: 'problems',
              label: joinParts(
                t('imports.problems'),
                problemCount > 0 && formatNumber(problemCount),
              ),
            },
            { value: 'columns', label: t('imports.columns') },
          ]}
          value={tab}
          onChange={setTab}
        />
      }
      footer={
        <>
          <ErrorBanner error={applyChoices.error ?? importError} />
          <Button
            label={
              count > 0
                ? t('imports.importRows', { count, number: formatNumber(count) })
                : t('imports.nothingToImport')
            }
            isDisabled={count === 0}
            isLoading={applyChoices.isRunning}
            onPress={onImport}
          />
        </>
      }
    >
      {tab === 'rows' && (
        <ChangeList report={report}>
          <NotationQuestions report={report} choices={request} onChoose={applyChoices.run} />
          <ProblemBanner report={report} onShow={() => setTab('problems')} />
          <ReportSummary kind={request.kind} report={report} />
        </ChangeList>
      )}
      {tab === 'problems' && <ProblemList report={report} />}
      {tab === 'columns' && (
        <ColumnList
          report={report}
          onChoose={choice =>
            applyChoices.run({ mapping: addFieldMatch(request.mapping ?? [], choice) })
          }
        />
      )}
    </Screen>
  );
}
