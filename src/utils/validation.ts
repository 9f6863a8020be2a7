/** Field schemas that mirror the server's input limits. Forms are built from these. */
import Big from 'big.js';
import { Buffer } from 'buffer';
import { string, type StringSchema } from 'yup';

import { i18n } from '../locales/i18n';
import { convertToLatinDigits, parseNumberInput } from './numberInput';

type TextSchema = StringSchema<string>;

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;

export function makeRequired(schema: TextSchema): TextSchema {
  return schema.required(() => i18n.t('validation.required'));
}

function makePositive(schema: TextSchema): TextSchema {
  return makeRequired(schema).notOneOf(['0'], () => i18n.t('validation.positive'));
}

function buildTextSchema(max: number): TextSchema {
  return string()
    .trim()
    .defined()
    .max(max, () => i18n.t('validation.tooLong', { max }));
}

/** Accepts a number as people type it, and yields a plain decimal string. Blank stays blank. */
function buildDecimalSchema(max: string, decimalPlaces: number): TextSchema {
  return string()
    .defined()
    .transform((text: string) => parseNumberInput(text) ?? text.trim())
    .test('decimal', (text, context) => {
      const message = text === '' ? null : findDecimalError(text, max, decimalPlaces);
      return message === null || context.createError({ message });
    });
}

function findDecimalError(text: string, max: string, decimalPlaces: number): string | null {
  if (parseNumberInput(text) === null) return i18n.t('validation.number');
  const value = new Big(text);
  if (value.lt(0)) return i18n.t('validation.negative');
  if (value.gt(max))
    return i18n.t('validation.tooLarge', { max: Number(max).toLocaleString('en') });
  if (value.eq(value.round(decimalPlaces))) return null;
  return decimalPlaces === 0
    ? i18n.t('validation.wholeNumber')
    : i18n.t('validation.decimalPlaces', { max: decimalPlaces });
}

export const shortTextSchema = buildTextSchema(MAX_NAME_LENGTH);
export const nameSchema = makeRequired(shortTextSchema);
export const noteSchema = buildTextSchema(MAX_NOTE_LENGTH);
export const amountSchema = buildDecimalSchema('999999999.99', 2);
export const metersSchema = buildDecimalSchema('999999.99', 2);
export const piecesSchema = buildDecimalSchema('999999', 0);
export const percentSchema = buildDecimalSchema('100', 3);
export const positiveAmountSchema = makePositive(amountSchema);
export const positiveMetersSchema = makePositive(metersSchema);
export const positivePiecesSchema = makePositive(piecesSchema);

export const emailSchema = nameSchema
  .lowercase()
  .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, () => i18n.t('validation.email'));

export const passwordSchema = makeRequired(string().defined());

export const newPasswordSchema = passwordSchema
  .min(MIN_PASSWORD_LENGTH, () => i18n.t('validation.passwordShort', { min: MIN_PASSWORD_LENGTH }))
  .test(
    'byteLength',
    () => i18n.t('validation.passwordLong'),
    password => Buffer.byteLength(password) <= MAX_PASSWORD_BYTES,
  );

export const pinSchema = string()
  .defined()
  .transform(convertToLatinDigits)
  .matches(/^\d{4,6}$/, () => i18n.t('validation.pin'));
