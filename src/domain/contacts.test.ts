import { searchContacts } from './contacts';

const tailor = { id: 'tailor', name: 'Rafiq Tailors', phone: '0300-1234567' };
const boutique = { id: 'boutique', name: 'Sana Boutique', phone: '' };

test.each(['tail RAF', '0300-123', '0300123', '۰۳۰۰'])('%s finds the contact', search => {
  expect(searchContacts([tailor, boutique], search)).toEqual([tailor]);
});
