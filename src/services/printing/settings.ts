import type { PrinterAddress } from '../devices/printer';
import type { SecureStorage } from '../devices/storage';

const STORAGE_KEY = 'printerSettings';

/** The printable width of each paper, in characters and in dots, by its width in millimetres. */
export const PAPERS = {
  58: { columnCount: 32, dotCount: 384 },
  80: { columnCount: 48, dotCount: 576 },
} as const;

export type PaperWidth = keyof typeof PAPERS;

/** Belongs to the phone, whoever is signed in. */
export interface PrinterSettings {
  printer: PrinterAddress | null;
  paperWidth: PaperWidth;
  printsAutomatically: boolean;
}

export const DEFAULT_PRINTER_SETTINGS: PrinterSettings = {
  printer: null,
  // The narrow layout is whole on either paper.
  paperWidth: 58,
  printsAutomatically: true,
};

export async function loadPrinterSettings(storage: SecureStorage): Promise<PrinterSettings> {
  const json = await storage.getItem(STORAGE_KEY);
  return json === null ? DEFAULT_PRINTER_SETTINGS : (JSON.parse(json) as PrinterSettings);
}

export async function updatePrinterSettings(
  storage: SecureStorage,
  changes: Partial<PrinterSettings>,
): Promise<PrinterSettings> {
  const settings = { ...(await loadPrinterSettings(storage)), ...changes };
  await storage.setItem(STORAGE_KEY, JSON.stringify(settings));
  return settings;
}
