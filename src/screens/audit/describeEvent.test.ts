import { en } from '../../locales/en';
import { i18n } from '../../locales/i18n';
import { createFormatters } from '../../utils/formatters';
import { describeEvent } from './describeEvent';
import { FIELD_NAMES } from './payloadFields';

const formatters = createFormatters({ currency: 'INR', timeZone: 'Asia/Kolkata' }, 'en');

function describeAction(action, payload) {
  const event = { action, payload, entity: action.split('.')[0], actorName: 'Sana' };
  return describeEvent(event, i18n.t, formatters);
}

test('every placeholder of a sentence is a formatted field', () => {
  const placeholders = JSON.stringify(en.audit.actions).match(/(?<={{)\w+/g);

  expect(placeholders.filter(name => ![...FIELD_NAMES, 'actor'].includes(name))).toEqual([]);
});

test('an update lists the old and new value of each field', () => {
  const { sentence, changes } = describeAction('member.updated', {
    name: 'Bilal',
    changes: {
      role: { old: 'salesperson', new: 'cashier' },
      branches: { old: [], new: ['Anarkali', 'Model Town'] },
      active: { old: false, new: true },
    },
  });

  expect(sentence).toBe('Sana changed the access of Bilal');
  expect(changes).toEqual([
    'Role: from Salesperson to Cashier',
    'Branches: from (none) to Anarkali · Model Town',
    'Active: from No to Yes',
  ]);
});

test('a stock adjustment uses its unit and names its reason', () => {
  const payload = {
    name: 'Kurta',
    unit: 'piece',
    reason: 'damage',
    oldQty: '2.00',
    newQty: '1.00',
  };

  expect(describeAction('stock.adjusted', payload)).toMatchObject({
    sentence: 'Sana changed the stock of Kurta from 2 pieces to 1 piece',
    details: { reason: 'Damage' },
  });
});

test('a correction to another customer names both', () => {
  const payload = { kind: 'repayment', oldSubject: 'Ayesha', newSubject: 'Amna' };

  expect(describeAction('correction.created', payload).changes).toEqual([
    'Name: from Ayesha to Amna',
  ]);
});

test.each([
  ['paid_in', '500.00', 'Sana put ₹500 into the drawer'],
  ['paid_out', '-500.00', 'Sana took ₹500 out of the drawer'],
  ['bank_deposit', '-500.00', 'Sana took ₹500 out of the drawer for the bank'],
])('a %s movement gives its direction in words', (kind, amount, expectedSentence) => {
  expect(describeAction('cash_movement.created', { kind, amount }).sentence).toBe(expectedSentence);
});

test('a shift approved by PIN is credited to the approver', () => {
  const payload = { cashierName: 'Sana', approverName: 'Imran' };

  expect(describeAction('shift.approved', payload).sentence).toBe(
    'Imran approved the shift of Sana',
  );
});

test('details leave out ids and empty fields', () => {
  const { details } = describeAction('slip.voided', {
    approverId: '0b9f6a52-6c0e-4a55-9f0e-6f2f1c1d7a11',
    reason: '',
    refunds: [{ method: 'ledger', amount: '1250.00' }],
  });

  expect(details).toEqual({ refunds: 'Khata ₹1,250' });
});

test.each([[null], ['text'], [5], [[1]], [{ number: {}, total: '1e999' }]])(
  'the tampered payload %j is described as unreadable',
  payload => {
    expect(describeAction('slip.settled', payload).sentence).toBe(
      'Sana settled slip (unreadable) for (unreadable)',
    );
  },
);

test.each([[{ key: 1 }], [[null, {}]], ['constructor'], [true]])(
  'no field shows the tampered value %j as code',
  value => {
    const fields = Object.fromEntries(FIELD_NAMES.map(name => [name, value]));

    const { changes, details } = describeAction('product.updated', { ...fields, changes: fields });

    expect([...changes, ...Object.values(details)].join()).not.toMatch(/[[{]|undefined|NaN/);
  },
);

test.each(['slip.archived', 'slip', 'constructor.name'])(
  'the unknown action %s still names its actor',
  action => {
    expect(describeAction(action, {}).sentence).toMatch(/^Sana made a change/);
  },
);
