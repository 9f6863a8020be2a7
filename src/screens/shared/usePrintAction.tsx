import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { ButtonProps } from '../../components/Button';
import { useShowToast } from '../../context/ToastContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { PrinterNotPairedError, PrinterUnreachableError } from '../../services/printing/errors';
import { PrinterSheet } from './PrinterSheet';

interface PrintActionOptions {
  label: string;
  /** Calls `printReceipts`. It runs again after a printer is paired, and for Retry. */
  runJob: () => Promise<void>;
  onSheetToggle?: (isOpen: boolean) => void;
}

interface PrintAction {
  buttonProps: Pick<ButtonProps, 'label' | 'icon' | 'isLoading' | 'onPress'>;
  /** The failure banner and the printer sheet. Render it above the button. */
  prompt: ReactNode;
}

function classifyFailure(error: unknown): 'unreachable' | 'failed' {
  return error instanceof PrinterUnreachableError ? 'unreachable' : 'failed';
}

/** A print button's behaviour: pairing on first use, and Retry after a failure. */
export function usePrintAction({ label, runJob, onSheetToggle }: PrintActionOptions): PrintAction {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function toggleSheet(isOpen: boolean): void {
    setIsSheetOpen(isOpen);
    onSheetToggle?.(isOpen);
  }

  const job = useAsyncAction(async (): Promise<void> => {
    try {
      await runJob();
    } catch (error) {
      if (error instanceof PrinterNotPairedError) return toggleSheet(true);
      if (isMounted.current) throw error;
      const action = { label: t('common.retry'), onPress: job.run };
      showToast({ tone: 'danger', message: t(`printing.${classifyFailure(error)}`), action });
    }
  });
  const hasFailed = job.error !== null;

  const prompt = (
    <>
      {hasFailed && (
        <Banner
          icon="print-outline"
          title={t(`printing.${classifyFailure(job.error)}`)}
          message={t(`printing.${classifyFailure(job.error)}Hint`)}
          action={{ label: t('printing.change'), onPress: () => toggleSheet(true) }}
        />
      )}
      {isSheetOpen && <PrinterSheet onPaired={job.run} onClose={() => toggleSheet(false)} />}
    </>
  );
  return {
    prompt,
    buttonProps: {
      label: hasFailed ? t('common.retry') : label,
      icon: hasFailed ? 'refresh' : 'print-outline',
      isLoading: job.isRunning,
      onPress: job.run,
    },
  };
}
