import type { Receipt } from '../domain/receipt';
import { createRequiredContext } from './createRequiredContext';

/**
 * Prints `receipts` as one job, with a cut after each. Rejects with `PrinterNotPairedError` or
 * `PrinterUnreachableError`.
 */
export type PrintReceipts = (receipts: Receipt[]) => Promise<void>;

export const [PrintContext, usePrintReceipts] =
  createRequiredContext<PrintReceipts>('PrintContext');
