import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  createTaxRate,
  type TaxRateCreate,
  type TaxRateRead,
  updateTaxRate,
} from '../services/generated';
import { listTaxRatesOptions } from '../services/queries';
import { type ApiMutation, useApiMutation } from './useApiMutation';

export function useTaxRates(): UseQueryResult<TaxRateRead[]> {
  return useQuery({ ...listTaxRatesOptions(), select: page => page.items });
}

/** Updates the rate with `id`, or creates one if there is no `id`. */
export function useSaveTaxRate(id?: string): ApiMutation<TaxRateCreate, TaxRateRead> {
  return useApiMutation(body =>
    id ? updateTaxRate({ path: { id }, body }) : createTaxRate({ body }),
  );
}
