/** The layout of anything that goes on receipt paper, whatever draws it. */
import type { Language } from '../services/generated';

export type ReceiptBlock =
  | { kind: 'title'; text: string }
  | { kind: 'text'; text: string }
  | { kind: 'row'; label: string; value: string; detail?: string; isBold?: boolean }
  | { kind: 'divider' };

export interface Receipt {
  language: Language;
  blocks: ReceiptBlock[];
}
