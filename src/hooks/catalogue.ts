import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDependencies } from '../context/DependenciesContext';
import { useMember } from '../context/MemberContext';
import { type Catalogue, createCatalogue, findItem } from '../domain/catalogue';
import type { CatalogueItem } from '../services/generated';
import { getCatalogueQueryKey } from '../services/queries';
import { loadStoredCatalogue, syncCatalogue } from '../sync/catalogueSync';

/** Writes and live updates refresh the catalogue, so a newly mounted reader need not. */
const STALE_TIME_MS = 60_000;

/** The phone's copy of a branch's catalogue and stock, by default of the current branch. */
export function useCatalogue(otherBranchId?: string): UseQueryResult<Catalogue> {
  const { storage } = useDependencies();
  const { member, branch } = useMember();
  const branchId = otherBranchId ?? branch.id;
  return useQuery({
    queryKey: getCatalogueQueryKey(branchId),
    queryFn: async ({ client, queryKey, signal }) => {
      const location = { storage, memberId: member.id, branchId };
      if (!client.getQueryData(queryKey)) {
        // The stored copy is shown at once, and stays if the download fails.
        const stored = await loadStoredCatalogue(location);
        client.setQueryData<Catalogue>(queryKey, current => current ?? stored ?? undefined, {
          updatedAt: 0,
        });
      }
      const catalogue = client.getQueryData<Catalogue>(queryKey) ?? createCatalogue();
      return syncCatalogue(location, catalogue, signal);
    },
    staleTime: STALE_TIME_MS,
    // `syncCatalogue` stores it in pages, and keeps unchanged items identical.
    persister: undefined,
    structuralSharing: false,
  });
}

/** Returns undefined until the branch's catalogue has loaded and includes `variantId`. */
export function useCatalogueItem(branchId: string, variantId: string): CatalogueItem | undefined {
  const catalogue = useCatalogue(branchId).data;
  return catalogue && findItem(catalogue, variantId);
}
