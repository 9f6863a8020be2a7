/** Formats for the values of an audit payload. After tampering, a value can be any JSON. */
import Big from 'big.js';
import type { TFunction } from 'i18next';
import moment from 'moment';

import { SWATCH_COLORS, SWATCH_NAMES } from '../../domain/swatches';
import { ISO_DATE_FORMAT } from '../../utils/dates';
import { type Formatters, joinParts } from '../../utils/formatters';

export interface FormatContext extends Formatters {
  t: TFunction;
  entity: string;
  payload: Record<string, unknown>;
}

/** Returns undefined if `value` is not of the format's type. */
export type ValueFormat = (value: unknown, context: FormatContext) => string | undefined;

const DECIMAL_PATTERN = /^-?\d{1,20}(\.\d{1,20})?$/;

/** Returns the properties of `value`, or none if it is not an object. */
export function readObject(value: unknown): Record<string, unknown> {
  return typeof value === 'object' ? { ...value } : {};
}

function createDecimalFormat(
  format: (decimal: string, context: FormatContext) => string,
): ValueFormat {
  return (value, context) => {
    const text = formatText(value, context) ?? '';
    return DECIMAL_PATTERN.test(text) ? format(text, context) : undefined;
  };
}

export function createEnumFormat(getLabels: (t: TFunction) => Record<string, string>): ValueFormat {
  return (value, { t }) => Object.entries(getLabels(t)).find(([key]) => key === value)?.[1];
}

function createListFormat(formatItem: ValueFormat): ValueFormat {
  return (value, context) => {
    if (!Array.isArray(value)) return undefined;
    const items = value.map(item => formatItem(item, context));
    return items.includes(undefined) ? undefined : joinParts(...items);
  };
}

export const formatText: ValueFormat = value =>
  typeof value === 'string' || typeof value === 'number' ? String(value) : undefined;

export const formatBoolean: ValueFormat = (value, { t }) =>
  typeof value === 'boolean' ? t(value ? 'audit.values.yes' : 'audit.values.no') : undefined;

export const formatDate: ValueFormat = (value, { formatFullDate }) =>
  typeof value === 'string' && moment(value, ISO_DATE_FORMAT, true).isValid()
    ? formatFullDate(value)
    : undefined;

export const formatNumber = createDecimalFormat((value, context) => context.formatNumber(value));
export const formatMoney = createDecimalFormat((value, context) => context.formatShortMoney(value));
export const formatPercent = createDecimalFormat((value, context) => context.formatPercent(value));

/** A cash movement's sentence and kind give its direction, so its `amount` is shown unsigned. */
export const formatAmount = createDecimalFormat((value, { entity, formatShortMoney }) =>
  formatShortMoney(entity === 'cash_movement' ? new Big(value).abs() : value),
);

export const formatQty = createDecimalFormat((value, context) =>
  context.formatQty(value, context.payload.unit === 'piece' ? 'piece' : 'meter'),
);

export const formatNames = createListFormat(formatText);
export const formatMethod = createEnumFormat(t => t('common.methods', { returnObjects: true }));

export const formatPayments = createListFormat((payment, context) => {
  const method = formatMethod(readObject(payment).method, context);
  const amount = formatMoney(readObject(payment).amount, context);
  return method && amount && `${method} ${amount}`;
});

export const formatSwatch: ValueFormat = (value, context) => {
  const name = SWATCH_NAMES.find(swatchName => SWATCH_COLORS[swatchName] === value);
  return name ? context.t(`catalogue.colors.${name}`) : formatText(value, context);
};

const formatAdjustmentReason = createEnumFormat(t => ({
  ...t('reports.causes', { returnObjects: true }),
  opening: t('stock.movements.opening'),
}));

/** The `reason` of a stock adjustment is an enum. Every other one is free text. */
export const formatReason: ValueFormat = (value, context) =>
  context.entity === 'stock' ? formatAdjustmentReason(value, context) : formatText(value, context);
