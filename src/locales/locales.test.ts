import openApi from '../../server/openapi.json';
import { i18n } from './i18n';
import { LANGUAGE_NAMES } from './languages';

const TRANSLATED_LANGUAGES = Object.keys(LANGUAGE_NAMES).filter(language => language !== 'en');

/** Returns a `[key, message]` pair for each message, with nested keys joined by dots. */
function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listMessages(language) {
  return flattenMessages(i18n.getResourceBundle(language, 'translation'));
}

function listKeys(language) {
  return listMessages(language)
    .map(([key]) => key)
    .sort();
}

function listPlaceholders(language) {
  return listMessages(language)
    .flatMap(([key, message]) =>
      (message.match(/\{\{.*?\}\}/g) ?? []).map(name => `${key} ${name}`),
    )
    .sort();
}

describe.each(TRANSLATED_LANGUAGES)('%s', language => {
  test('has exactly the English keys', () => {
    expect(listKeys(language)).toEqual(listKeys('en'));
  });

  test('has the English placeholders in each message', () => {
    expect(listPlaceholders(language)).toEqual(listPlaceholders('en'));
  });

  test('has no blank message', () => {
    expect(listMessages(language).filter(([, message]) => message.trim() === '')).toEqual([]);
  });
});

test('every error code of the API has a message', () => {
  const errorCodes = openApi.components.schemas.ErrorResponse.properties.code.enum;

  expect(errorCodes.filter(code => !i18n.exists(`errors.${code}`))).toEqual([]);
});

test.each([
  [1, /پرچی$/],
  [2, /پرچیاں$/],
])('Urdu picks the plural form for a count of %d', (count, expected) => {
  expect(i18n.t('sales.slipCount', { lng: 'ur', count })).toMatch(expected);
});

test('an Urdu message that starts with a Latin name runs right to left', () => {
  const message = i18n.t('transfers.steps.sent', { lng: 'ur', name: 'Noor' });

  expect(message).toBe('\u200F\u2068Noor\u2069 نے بھیجا');
});

test('a shared Urdu invite has no invisible characters on the line of its code', () => {
  const values = { business: 'Noor Fabrics', code: 'ABCD-1234', email: 'hina@example.com' };

  const message = i18n.t('staff.shareMessage', { lng: 'ur', ...values });

  expect(message.split('\n')).toContain('ABCD-1234');
});
