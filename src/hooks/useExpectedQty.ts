import { useState } from 'react';

import { getApiError } from '../services/apiErrors';

/**
 * Returns the `expectedQty` of a measurement: `recordedQty` as it was on mount. It does not follow
 * live updates, so that the server refuses the measurement once after a sale, which `error` reports.
 */
export function useExpectedQty(recordedQty: string, error: unknown): string {
  const [expectedQty, setExpectedQty] = useState(recordedQty);
  const changedQty = getApiError(error)?.recordedQty;
  if (typeof changedQty === 'string' && changedQty !== expectedQty) setExpectedQty(changedQty);
  return expectedQty;
}
