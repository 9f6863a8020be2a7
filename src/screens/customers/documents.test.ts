import { buildBranch, buildMember } from '../../../dev/api/records';
import { isolateLeftToRight } from '../../locales/bidi';
import { buildAgingDocument, buildStatementDocument } from './documents';

const { business } = buildMember('owner');

function buildStatementRows(entries) {
  const statement = {
    customer: { name: 'Ayesha', phone: '', overdueAmount: '0.00' },
    startDate: '2027-01-01',
    endDate: '2027-01-31',
    startBalance: '1000.00',
    endBalance: entries.at(-1).runningBalance,
    entries: entries.map(entry => ({ businessDate: '2027-01-03', ...entry })),
  };
  return buildStatementDocument(statement, business, buildBranch()).rows;
}

function buildRepayment(receiptNumber, balanceChange, runningBalance) {
  return { type: 'repayment', method: 'cash', receiptNumber, balanceChange, runningBalance };
}

test('a statement marks a corrected repayment and its replacement', () => {
  const rows = buildStatementRows([
    { ...buildRepayment(1, '-900', '100'), correction: {} },
    {
      type: 'reversal',
      receiptNumber: 1,
      originalId: '1',
      balanceChange: '900',
      runningBalance: '1000',
    },
    { ...buildRepayment(2, '-90', '910'), originalId: '1' },
  ]);

  expect(rows).toEqual([
    ['1 Jan 2027', 'Brought forward', '', '', '1,000.00'],
    ['3 Jan 2027', 'Paid in cash · Receipt 1 · Corrected', '', '900.00', '100.00'],
    ['3 Jan 2027', 'Receipt 1 reversed', '900.00', '', '1,000.00'],
    ['3 Jan 2027', 'Paid in cash · Receipt 2 · Replacement', '', '90.00', '910.00'],
  ]);
});

test('a statement shows a negative balance as an advance', () => {
  const rows = buildStatementRows([buildRepayment(1, '-1200', '-200')]);

  expect(rows[1].at(-1)).toBe('200.00 advance');
});

const AGING_ROW = {
  name: 'عائشہ',
  phone: '0300 1234567',
  notYetDue: '1',
  days0To30: '2',
  days31To60: '3',
  days61To90: '4',
  daysOver90: '5',
  overdueAmount: '14',
  total: '15',
};

function buildPastDueRows(rows) {
  return buildAgingDocument({ basis: 'due_date', rows }, business, 'en').rows;
}

test('the past due report sums each bucket over all customers', () => {
  const rows = buildPastDueRows([AGING_ROW, AGING_ROW]);

  expect(rows.at(-1)).toEqual(['Total', '2', '4', '6', '8', '10', '30']);
});

test('a phone number under an Urdu name runs left to right', () => {
  const [[customerCell]] = buildPastDueRows([AGING_ROW]);

  expect(customerCell).toContain(isolateLeftToRight(AGING_ROW.phone));
});
