import { useCallback } from 'react';

import { useMember } from '../../context/MemberContext';
import type { Catalogue } from '../../domain/catalogue';
import { type PricedDraft, priceDraft } from '../../domain/draftPricing';
import type { SlipDraft } from '../../domain/slipDraft';
import { useTaxRates } from '../../hooks/taxRates';

const EMPTY_DRAFT = { lines: [], slipDiscount: {} };

/** Returns the function that prices a draft with the current branch's tax rates. */
export function useDraftPricing(catalogue: Catalogue): (draft: SlipDraft | null) => PricedDraft {
  const { taxRateIds } = useMember().branch;
  const taxRates = useTaxRates().data;
  return useCallback(
    draft => {
      const chargedRates = taxRates?.filter(({ id }) => taxRateIds.includes(id)) ?? [];
      return priceDraft(draft ?? EMPTY_DRAFT, catalogue, chargedRates);
    },
    [catalogue, taxRates, taxRateIds],
  );
}
