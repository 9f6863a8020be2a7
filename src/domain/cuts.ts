import Big, { type BigSource } from 'big.js';

import type { Unit } from '../services/generated';
import { ZERO } from '../utils/decimal';

const MIN_CUT_METERS = '0.1';
const CUT_STEP_METERS = '0.05';

export type QtyError = 'belowMinimum' | 'offStep' | 'exceedsStock';

export function findQtyError(qty: BigSource, unit: Unit, available: BigSource): QtyError | null {
  const value = new Big(qty);
  if (value.gt(available)) return 'exceedsStock';
  if (value.lt(unit === 'meter' ? MIN_CUT_METERS : 1)) return 'belowMinimum';
  return value.mod(unit === 'meter' ? CUT_STEP_METERS : 1).eq(0) ? null : 'offStep';
}

/** Returns the longest valid cut from `meters`, or zero if there is none. */
export function computeLongestCut(meters: BigSource): Big {
  const longest = new Big(meters).minus(new Big(meters).mod(CUT_STEP_METERS));
  return longest.gte(MIN_CUT_METERS) ? longest : ZERO;
}

/** Returns the smallest source that covers `meters`, or the largest if none does. */
export function pickSmallestSufficient<Source extends { available: Big }>(
  sources: Source[],
  meters: BigSource,
): Source | undefined {
  const ascending = [...sources].sort((first, second) => first.available.cmp(second.available));
  const isSufficient = ({ available }: Source): boolean =>
    available.gte(meters) && available.gte(MIN_CUT_METERS);
  return ascending.find(isSufficient) ?? ascending.at(-1);
}
