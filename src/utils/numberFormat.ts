import Big, { type BigSource } from 'big.js';

import { i18n } from '../locales/i18n';
import type { Language, Unit } from '../services/generated';
import { isolateLeftToRight } from '../locales/bidi';
import { getCurrency } from './currencies';
import { sumDecimals } from './decimal';

export interface NumberFormatters {
  /** 1,800 or 3.5: no trailing zeros. */
  formatNumber: (value: BigSource) => string;
  /** 14,625.00 */
  formatAmount: (value: BigSource) => string;
  /** 14,625 or 14,625.50: cents only where there are any. */
  formatShortAmount: (value: BigSource) => string;
  /** Rs 14,625.00 */
  formatMoney: (value: BigSource) => string;
  /** Rs 14,625 or Rs 14,625.50 */
  formatShortMoney: (value: BigSource) => string;
  /** Rs 14,625.5: the text of a number pad, with its decimals as typed. */
  formatTypedMoney: (text: string) => string;
  /** +5,000 or −10,000 */
  formatAmountChange: (value: BigSource) => string;
  /** 17.5% */
  formatPercent: (value: BigSource) => string;
  /** +12% or −3.5% */
  formatPercentChange: (value: BigSource) => string;
  /** 3.5 m */
  formatMeters: (value: BigSource) => string;
  /** 3.5 m or 2 pieces */
  formatQty: (value: BigSource, unit: Unit) => string;
  /** +50 m or −2 pieces */
  formatQtyChange: (value: BigSource, unit: Unit) => string;
  /** 8.5 m · 1 piece: meters and pieces are never added together. */
  formatQtyTotals: (lines: { qty: BigSource; unit: Unit }[]) => string;
}

interface DigitOptions {
  hasCents?: boolean;
  prefix?: string;
  suffix?: string;
  plusSign?: string;
}

const UNITS: Unit[] = ['meter', 'piece'];

export function createNumberFormatters(currencyCode: string, language: Language): NumberFormatters {
  const t = i18n.getFixedT(language);
  const isRightToLeft = i18n.dir(language) === 'rtl';
  const currency = getCurrency(currencyCode);
  const locale = currency.usesLakhs ? 'en-IN' : 'en-US';
  const centsFormat = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  const plainFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 3 });

  function formatDigits(value: BigSource, options: DigitOptions = {}): string {
    const { hasCents, prefix = '', suffix = '', plusSign = '' } = options;
    const number = new Big(value).toNumber();
    const digits = (hasCents ? centsFormat : plainFormat).format(Math.abs(number));
    const text = `${number < 0 ? '−' : plusSign}${prefix}${digits}${suffix}`;
    // Right-to-left text would otherwise move the sign and the currency behind the digits.
    return isRightToLeft ? isolateLeftToRight(text) : text;
  }

  function formatShort(value: BigSource, options?: DigitOptions): string {
    return formatDigits(value, { ...options, hasCents: !new Big(value).mod(1).eq(0) });
  }

  function formatWithUnit(value: BigSource, unit: Unit, options?: DigitOptions): string {
    const qty = formatDigits(value, options);
    const count = new Big(value).abs().toNumber();
    return unit === 'meter' ? t('common.meters', { qty }) : t('common.pieces', { qty, count });
  }

  return {
    formatNumber: value => formatDigits(value),
    formatAmount: value => formatDigits(value, { hasCents: true }),
    formatShortAmount: value => formatShort(value),
    formatMoney: value => formatDigits(value, { hasCents: true, prefix: currency.prefix }),
    formatShortMoney: value => formatShort(value, { prefix: currency.prefix }),
    formatTypedMoney: text =>
      formatDigits(text.split('.')[0] || 0, {
        prefix: currency.prefix,
        suffix: text.replace(/^\d*/, ''),
      }),
    formatAmountChange: value => formatShort(value, { plusSign: '+' }),
    formatPercent: value => formatDigits(value, { suffix: '%' }),
    formatPercentChange: value => formatDigits(value, { suffix: '%', plusSign: '+' }),
    formatMeters: value => formatWithUnit(value, 'meter'),
    formatQty: (value, unit) => formatWithUnit(value, unit),
    formatQtyChange: (value, unit) => formatWithUnit(value, unit, { plusSign: '+' }),
    formatQtyTotals: lines =>
      UNITS.flatMap(unit => {
        const quantities = lines.filter(line => line.unit === unit).map(line => line.qty);
        return quantities.length > 0 ? formatWithUnit(sumDecimals(quantities), unit) : [];
      }).join(' · '),
  };
}
