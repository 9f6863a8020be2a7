/** HTML for `sharing.sharePdf`. Android's converter runs scripts, so all text is escaped. */
import { i18n } from '../locales/i18n';
import type { Language } from '../services/generated';

export interface TableDocument {
  language: Language;
  title: string;
  /** Under the title: a number, a date or a period. */
  subtitle?: string;
  /** The business, with lines such as its branch and address. */
  issuer: { name: string; lines?: string[] };
  /** Whom the document is for, under a label such as "Customer". */
  party?: { label: string; name: string; lines?: string[] };
  columns: { label: string; isNumeric?: boolean }[];
  rows: string[][];
  totals?: { label: string; value: string; isBold?: boolean }[];
  note?: string;
}

const BASE_CSS = `
  * { box-sizing: border-box; margin: 0; }
  body { font: 10.5pt/1.45 Inter, Roboto, -apple-system, 'Noto Sans', sans-serif; color: #0f172a;
    -webkit-print-color-adjust: exact; }
  bdi { white-space: pre-line; overflow-wrap: anywhere; }`;

const TABLE_CSS = `
  @page { size: A4; margin: 14mm 0; }
  body { padding: 0 16mm; }
  header { display: flex; justify-content: space-between; gap: 10mm; padding-bottom: 5mm;
    border-bottom: 2pt solid; }
  header > :last-child { text-align: end; }
  h1 { font-size: 17pt; }
  h2 { font-size: 13pt; }
  p, th { color: #556378; }
  section, table { margin-top: 7mm; }
  table { width: 100%; border-collapse: collapse; }
  tr, .totals { page-break-inside: avoid; }
  th { background: #f1f5f9; font-size: 9pt; }
  th, td { padding: 2mm 2.5mm; text-align: start; vertical-align: top; }
  td { border-bottom: 0.5pt solid #e2e8f0; }
  table bdi { overflow-wrap: break-word; }
  .numeric { text-align: end; font-variant-numeric: tabular-nums; }
  .numeric bdi { white-space: nowrap; }
  .totals { width: 55%; margin-inline-start: auto; }
  .bold td { font-size: 12pt; font-weight: bold; background: #f1f5f9; border: 0; }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

/** Returns an element that holds `text`, escaped and in its own writing direction. */
export function buildTextElement(tag: string, text: string | undefined, className = ''): string {
  return `<${tag} class="${className}"><bdi>${escapeHtml(text ?? '')}</bdi></${tag}>`;
}

export function buildHtmlDocument(language: Language, css: string, bodyHtml: string): string {
  return `<!doctype html><html lang="${language}" dir="${i18n.dir(language)}">
    <head><meta charset="utf-8"><style>${BASE_CSS}${css}</style></head>
    <body>${bodyHtml}</body></html>`;
}

/** Returns an A4 document. Every value is plain text, and is escaped here. */
export function buildTableDocumentHtml(document: TableDocument): string {
  const { language, title, subtitle, issuer, party, totals = [], note } = document;
  const totalRows = totals.map(({ label, value, isBold }) =>
    buildTableRow(
      [buildTextElement('td', label), buildTextElement('td', value, 'numeric')],
      isBold ? 'bold' : '',
    ),
  );
  const parts = [
    `<header><div>${buildTextElement('h1', issuer.name)}${buildParagraphs(issuer.lines)}</div>`,
    `<div>${buildTextElement('h1', title)}${buildTextElement('p', subtitle)}</div></header>`,
    party &&
      `<section>${buildTextElement('p', party.label)}${buildTextElement('h2', party.name)}
        ${buildParagraphs(party.lines)}</section>`,
    buildTable(document),
    `<table class="totals">${totalRows.join('')}</table>`,
    note && `<section>${buildTextElement('p', note)}</section>`,
  ];
  return buildHtmlDocument(language, TABLE_CSS, parts.filter(Boolean).join(''));
}

function buildTable({ columns, rows }: TableDocument): string {
  const buildCells = (tag: string, texts: string[]): string[] =>
    texts.map((text, index) =>
      buildTextElement(tag, text, columns[index]?.isNumeric ? 'numeric' : ''),
    );
  const labels = columns.map(column => column.label);
  const bodyRows = rows.map(row => buildTableRow(buildCells('td', row)));
  return `<table><thead>${buildTableRow(buildCells('th', labels))}</thead>
    <tbody>${bodyRows.join('')}</tbody></table>`;
}

function buildTableRow(cells: string[], className = ''): string {
  return `<tr class="${className}">${cells.join('')}</tr>`;
}

function buildParagraphs(lines: string[] = []): string {
  return lines.map(line => buildTextElement('p', line)).join('');
}
