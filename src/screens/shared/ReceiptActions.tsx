import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { useDependencies } from '../../context/DependenciesContext';
import { usePrintReceipts } from '../../context/PrintContext';
import { markAsReprint, type Receipt } from '../../domain/receipt';
import { buildReceiptHtml } from '../../domain/receiptHtml';
import { usePrinterSettings } from '../../hooks/printerSettings';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { loadReceiptLogo } from '../../services/printing/logos';
import type { PrinterSettings } from '../../services/printing/settings';
import { usePrintAction } from './usePrintAction';

interface ReceiptActionsProps {
  receipt: Receipt;
  /** The PDF's name, without the extension. */
  fileName: string;
  /** Prints once without a tap, if a printer is paired and the phone is set to. */
  printsAutomatically?: boolean;
  /** Marks every copy. Without it, only the prints after the first are marked. */
  isReprint?: boolean;
  /** The printer sheet has text fields, so a screen with a `ScannerInput` must pause it. */
  onSheetToggle?: (isOpen: boolean) => void;
}

/** Print and Share PDF, for the footer of a screen or sheet. */
export function ReceiptActions(props: ReceiptActionsProps): ReactNode {
  const { receipt, fileName, printsAutomatically, isReprint, onSheetToggle } = props;
  const { t } = useTranslation();
  const { sharing } = useDependencies();
  const queryClient = useQueryClient();
  const printReceipts = usePrintReceipts();
  const settings = usePrinterSettings().data;
  const hasPrinted = useRef(false);
  const hasReadSettings = useRef(false);

  const { buttonProps, prompt } = usePrintAction({
    label: t('printing.print'),
    onSheetToggle,
    runJob: async () => {
      await printReceipts([isReprint || hasPrinted.current ? markAsReprint(receipt) : receipt]);
      hasPrinted.current = true;
    },
  });
  const share = useAsyncAction(async () => {
    const logo = await loadReceiptLogo(queryClient, receipt);
    const html = buildReceiptHtml(isReprint ? markAsReprint(receipt) : receipt, logo);
    await sharing.sharePdf({ fileName, html });
  });

  const printIfAutomatic = useEffectEvent((loaded: PrinterSettings) => {
    if (printsAutomatically && loaded.printer && loaded.printsAutomatically) buttonProps.onPress();
  });
  useEffect(() => {
    if (!settings || hasReadSettings.current) return;
    hasReadSettings.current = true;
    printIfAutomatic(settings);
  }, [settings]);

  return (
    <>
      {prompt}
      <ErrorBanner error={share.error} />
      <Row gap="sm">
        <Button fills variant="secondary" {...buttonProps} />
        <Button
          fills
          variant="secondary"
          icon="share-outline"
          label={t('printing.sharePdf')}
          isLoading={share.isRunning}
          onPress={share.run}
        />
      </Row>
    </>
  );
}
