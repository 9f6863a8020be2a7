import Big from 'big.js';

import type { SlowRoll } from '../../services/generated';
import { roundAmount } from '../../utils/decimal';

/** Returns the cost of the meters that remain on the roll. */
export function computeRollCost({ remainingMeters, unitCost }: SlowRoll): Big {
  return roundAmount(new Big(remainingMeters).times(unitCost ?? 0));
}
