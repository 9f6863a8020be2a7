import { buildBranch, buildMember, buildSlip } from '../../dev/api/records';
import { buildTableDocumentHtml } from './html';
import { buildReceiptHtml } from './receiptHtml';
import { buildSlipReceipt } from './slipReceipt';

const MARKUP = '<b>&</b>';
const ESCAPED_MARKUP = '&#60;b&#62;&#38;&#60;/b&#62;';

function buildDocument(text, language = 'en') {
  return {
    language,
    title: text,
    subtitle: text,
    issuer: { name: text, lines: [text] },
    party: { label: text, name: text, lines: [text] },
    columns: [{ label: text }],
    rows: [[text]],
    totals: [{ label: text, value: text }],
    note: text,
  };
}

test("markup in a footer stays text in the receipt's PDF", () => {
  const branch = buildBranch({ receiptFooter: MARKUP });

  const html = buildReceiptHtml(
    buildSlipReceipt(buildSlip(), buildMember('owner').business, branch),
  );

  expect(html).toContain(ESCAPED_MARKUP);
  expect(html).not.toContain('<b>');
});

test('markup stays text in all 12 fields of a table document', () => {
  const html = buildTableDocumentHtml(buildDocument(MARKUP));

  expect(html.split(ESCAPED_MARKUP).length - 1).toBe(12);
  expect(html).not.toContain('<b>');
});

test.each([
  ['ur', 'rtl'],
  ['hi', 'ltr'],
])('a document in %s runs %s', (language, expectedDirection) => {
  const html = buildTableDocumentHtml(buildDocument('Text', language));

  expect(html).toContain(`<html lang="${language}" dir="${expectedDirection}">`);
});
