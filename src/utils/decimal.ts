import Big, { type BigSource } from 'big.js';

export const ZERO = new Big(0);

/** Rounds half up to 2 places, as the server does. */
export function roundAmount(value: Big): Big {
  return value.round(2, Big.roundHalfUp);
}

export function sumDecimals(values: readonly BigSource[]): Big {
  return values.reduce<Big>((sum, value) => sum.plus(value), ZERO);
}

export function computePercentage(amount: BigSource, percent: BigSource): Big {
  return roundAmount(new Big(amount).times(percent).div(100));
}

export function clampToZero(value: Big): Big {
  return value.lt(0) ? ZERO : value;
}

export function isPositive(value: BigSource): boolean {
  return new Big(value).gt(0);
}
