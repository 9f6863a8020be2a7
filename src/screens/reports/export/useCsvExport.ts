import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../../context/DependenciesContext';
import { useFormatters, useMember } from '../../../context/MemberContext';
import { useShowToast } from '../../../context/ToastContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { describeError } from '../../../services/apiErrors';
import { buildCsv } from '../../../utils/csv';
import { fetchTable, MAX_ROW_COUNT, type ReportExport, TooManyRowsError } from './reportExport';

interface CsvExport {
  start: (report: ReportExport) => void;
  cancel: () => void;
  isRunning: boolean;
  rowCount: number;
}

/** Fetches a whole report and shares it, in a file named by the report and `fileNameSuffix`. */
export function useCsvExport(fileNameSuffix: string): CsvExport {
  const { t } = useTranslation();
  const { sharing } = useDependencies();
  const { getBranch } = useMember();
  const formatters = useFormatters();
  const showToast = useShowToast();
  const abortController = useRef<AbortController>(null);
  const [rowCount, setRowCount] = useState(0);
  useEffect(() => () => abortController.current?.abort(), []);

  async function shareReport(report: ReportExport): Promise<void> {
    abortController.current = new AbortController();
    const table = await fetchTable(
      report,
      { ...formatters, t, getBranchName: id => getBranch(id).name },
      { signal: abortController.current.signal, onProgress: setRowCount },
    );
    if (!table) return;
    await sharing.shareFile({
      fileName: `${t(`reports.names.${report.name}`)} ${fileNameSuffix}.csv`,
      mimeType: 'text/csv',
      content: buildCsv(table),
      encoding: 'utf8',
    });
  }

  function showError(error: unknown): void {
    const message =
      error instanceof TooManyRowsError
        ? t('reports.export.tooLarge', { limit: formatters.formatNumber(MAX_ROW_COUNT) })
        : describeError(error);
    showToast({ tone: 'danger', message });
  }

  const { run, isRunning } = useAsyncAction((report: ReportExport) =>
    shareReport(report).catch(showError),
  );
  return { start: run, cancel: () => abortController.current?.abort(), isRunning, rowCount };
}
