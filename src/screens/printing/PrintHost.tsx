import { useQueryClient } from '@tanstack/react-query';
import { Buffer } from 'buffer';
import { type ReactNode, useCallback, useState } from 'react';

import { useDependencies } from '../../context/DependenciesContext';
import { useMember } from '../../context/MemberContext';
import { PrintContext, type PrintReceipts } from '../../context/PrintContext';
import type { Receipt } from '../../domain/receipt';
import { useLogo } from '../../hooks/logos';
import { PrinterNotPairedError } from '../../services/printing/errors';
import { encodeReceipt } from '../../services/printing/escPos';
import { loadReceiptLogo } from '../../services/printing/logos';
import { PrintQueue } from '../../services/printing/PrintQueue';
import { loadPrinterSettings } from '../../services/printing/settings';
import { useRasterizer } from './useRasterizer';

/** Runs print jobs above the navigator, so that a job outlives the screen that started it. */
export function PrintHost({ children }: { children: ReactNode }): ReactNode {
  const { printerTransport, secureStorage } = useDependencies();
  const queryClient = useQueryClient();
  const [queue] = useState(() => new PrintQueue(printerTransport));
  const { rasterizeReceipt, offscreenViews } = useRasterizer();

  // Downloads the logo ahead of the first receipt.
  useLogo(useMember().branch.logoUrl);

  const printReceipts = useCallback<PrintReceipts>(
    async receipts => {
      const { printer, paperWidth } = await loadPrinterSettings(secureStorage);
      if (!printer) throw new PrinterNotPairedError('The printer settings hold no printer');
      // The copies of a label are one object, which is encoded once.
      const bytesByReceipt = new Map<Receipt, Uint8Array>();
      for (const receipt of new Set(receipts)) {
        const logo = await loadReceiptLogo(queryClient, receipt);
        const bytes = await encodeReceipt(receipt, { paperWidth, logo, rasterizeReceipt });
        bytesByReceipt.set(receipt, bytes);
      }
      const parts = receipts.flatMap(receipt => bytesByReceipt.get(receipt) ?? []);
      await queue.sendJob(printer, Buffer.concat(parts));
    },
    [secureStorage, queryClient, queue, rasterizeReceipt],
  );

  return (
    <PrintContext value={printReceipts}>
      {offscreenViews}
      {children}
    </PrintContext>
  );
}
