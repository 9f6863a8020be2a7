import { buildBranch, buildMember, buildSlip, buildSlipLine } from '../../dev/api/records';
import { readPrintouts } from '../../dev/testing/printouts';
import { encodeReceipt } from '../services/printing/escPos';
import { parseSlipCode } from './slipCodes';
import { buildSlipReceipt } from './slipReceipt';

const { business } = buildMember('owner');

async function printSlip(slip, branch = buildBranch(), paperWidth = 58) {
  const bytes = await encodeReceipt(buildSlipReceipt(slip, business, branch), { paperWidth });
  const [{ text, codes }] = await readPrintouts(bytes);
  return { text: text.replace(/\s+/g, ' ').trim(), codes };
}

test.each([58, 80])('the QR code on %i mm paper scans as the slip', async paperWidth => {
  const slip = buildSlip({ status: 'settled' });

  const { codes } = await printSlip(slip, buildBranch(), paperWidth);

  expect(codes.map(parseSlipCode)).toEqual([slip.id]);
});

test("the sale stands between the branch's letterhead and footer", async () => {
  const branch = buildBranch({
    receiptHeader: 'Gulberg III',
    taxNumber: '123-4',
    receiptFooter: 'Thank you',
  });

  const { text } = await printSlip(buildSlip({ status: 'settled' }), branch);

  expect(text).toMatch(
    /^Noor Fabrics Liberty Market Gulberg III Tax no. 123-4 -+ Slip 1 .* Thank you$/,
  );
});

test('it names the customer, the salesperson and the cashier', async () => {
  const slip = buildSlip({ customerName: 'Ayesha', settledBy: 'member-2', settledByName: 'Hina' });

  const { text } = await printSlip(slip);

  expect(text).toContain('Customer Ayesha Served by Noor Cashier Hina');
});

test('added tax stands above the total, and included tax below it', async () => {
  const lines = [
    buildSlipLine({ taxName: 'VAT', taxPercent: '10', tax: '350.00' }),
    buildSlipLine({ taxName: 'GST', taxPercent: '25', tax: '700.00', taxInclusive: true }),
  ];

  const { text } = await printSlip(buildSlip({ lines, total: '7350.00' }));

  expect(text).toMatch(/Subtotal 7,000.00 .*VAT 10% 350.00 Total Rs 7,350.00 .*GST 25% 700.00/);
});

test.each([
  ['voided', 'VOIDED'],
  ['cancelled', 'CANCELLED'],
  ['pending', 'NOT PAID'],
])('a %s slip is stamped %s', async (status, expectedStamp) => {
  const { text } = await printSlip(buildSlip({ status }));

  expect(text).toContain(expectedStamp);
});
