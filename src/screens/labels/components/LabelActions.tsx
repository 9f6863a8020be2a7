import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Banner, ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { useDependencies } from '../../../context/DependenciesContext';
import { usePrintReceipts } from '../../../context/PrintContext';
import { useShowToast } from '../../../context/ToastContext';
import {
  buildLabels,
  buildLabelSheetHtml,
  type LabelEntry,
  type LabelOptions,
  MAX_LABEL_COUNT,
} from '../../../domain/labels';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { splitIntoChunks } from '../../../utils/splitIntoChunks';
import { usePrintAction } from '../../shared/usePrintAction';

/** Small jobs start soon, and let a receipt print between them. */
const LABELS_PER_JOB = 10;

interface LabelActionsProps {
  entries: LabelEntry[];
  options: LabelOptions;
  onSheetToggle: (isOpen: boolean) => void;
}

export function LabelActions({ entries, options, onSheetToggle }: LabelActionsProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useDependencies();
  const showToast = useShowToast();
  const printReceipts = usePrintReceipts();
  const count = entries.reduce((sum, entry) => sum + entry.copyCount, 0);
  const selectionKey = entries.map(entry => `${entry.id}:${entry.copyCount}`).join();
  // Retry continues after the last job that was sent, unless the selection has changed.
  const checkpoint = useRef({ selectionKey, printedCount: 0 });
  const [progress, setProgress] = useState(checkpoint.current);

  function recordProgress(printedCount: number): void {
    checkpoint.current = { selectionKey, printedCount };
    setProgress(checkpoint.current);
  }

  async function printLabels(): Promise<void> {
    if (checkpoint.current.selectionKey !== selectionKey) recordProgress(0);
    const labels = buildLabels(entries, options).slice(checkpoint.current.printedCount);
    for (const chunk of splitIntoChunks(labels, LABELS_PER_JOB)) {
      await printReceipts(chunk);
      recordProgress(checkpoint.current.printedCount + chunk.length);
    }
    recordProgress(0);
    showToast({ message: t('labels.printed', { count }) });
  }

  const { buttonProps, prompt } = usePrintAction({
    label: t('labels.print', { count }),
    runJob: printLabels,
    onSheetToggle,
  });
  const share = useAsyncAction(() => {
    const html = buildLabelSheetHtml(buildLabels(entries, options), options.language);
    return sharing.sharePdf({ fileName: 'labels', html });
  });

  if (count > MAX_LABEL_COUNT) {
    return <Banner title={t('labels.tooMany', { max: MAX_LABEL_COUNT })} />;
  }
  return (
    <>
      {prompt}
      <ErrorBanner error={share.error} />
      {progress.selectionKey === selectionKey && progress.printedCount > 0 && (
        <AppText preset="caption" color="textSecondary" align="center">
          {t('labels.progress', { printed: progress.printedCount, total: count })}
        </AppText>
      )}
      <Row gap="sm">
        <Button
          fills
          variant="secondary"
          icon="share-outline"
          label={t('labels.shareSheet')}
          isLoading={share.isRunning}
          onPress={share.run}
        />
        <Button fills {...buttonProps} />
      </Row>
    </>
  );
}
