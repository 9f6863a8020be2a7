import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/MemberContext';
import type { RollRead } from '../../services/generated';

type RollLength = Pick<RollRead, 'initialMeters' | 'remainingMeters'>;

/** Returns a function that builds the caption after a roll's remaining meters: "left of 50 m". */
export function useDescribeRollLength(): (roll: RollLength) => string {
  const { t } = useTranslation();
  const { formatMeters } = useFormatters();
  return ({ initialMeters, remainingMeters }) =>
    // A re-measurement can raise `remainingMeters` above `initialMeters`.
    new Big(remainingMeters).gte(initialMeters)
      ? t('stock.fullLength')
      : t('stock.leftOf', { meters: formatMeters(initialMeters) });
}
