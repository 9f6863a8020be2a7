import type { CustomerContact } from '../services/generated';
import { splitSearchWords } from '../utils/splitSearchWords';

/** Returns the contacts that hold every word of `search`. A phone's separators are optional. */
export function searchContacts(contacts: CustomerContact[], search: string): CustomerContact[] {
  const words = splitSearchWords(search);
  return contacts.filter(({ name, phone }) => {
    const searchText = `${name.toLowerCase()} ${phone} ${phone.replace(/\D/g, '')}`;
    return words.every(word => searchText.includes(word));
  });
}
