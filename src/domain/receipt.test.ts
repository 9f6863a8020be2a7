import { buildBranch, buildMember } from '../../dev/api/records';
import { buildReceipt } from './receipt';

const { business } = buildMember('owner');

test('a phone number is isolated only on a header line that runs right to left', () => {
  const branch = buildBranch({ receiptHeader: 'فون 0300 1234567\n\nPhone 0300 1234567' });

  const { blocks } = buildReceipt(business, branch, () => []);

  expect(blocks.slice(2, -1).map(block => block.text)).toEqual([
    'فون \u20660300 1234567\u2069',
    'Phone 0300 1234567',
  ]);
});
