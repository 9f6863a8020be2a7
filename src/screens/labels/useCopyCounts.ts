import { useState } from 'react';

import type { CopyCounts } from '../../domain/labels';

interface CopyCountsState {
  copyCounts: CopyCounts;
  /** Adds one copy for each of `ids`. */
  addCopies: (ids: string[]) => void;
  /** A `copyCount` of 0 removes the id. */
  setCopyCount: (id: string, copyCount: number) => void;
}

export function useCopyCounts(initialIds: string[]): CopyCountsState {
  const [copyCounts, setCopyCounts] = useState(() => incrementCounts({}, initialIds));
  return {
    copyCounts,
    addCopies: ids => setCopyCounts(current => incrementCounts(current, ids)),
    setCopyCount: (id, copyCount) =>
      setCopyCounts(current => {
        const next = { ...current, [id]: copyCount };
        if (copyCount === 0) delete next[id];
        return next;
      }),
  };
}

function incrementCounts(copyCounts: CopyCounts, ids: string[]): CopyCounts {
  const next = { ...copyCounts };
  for (const id of ids) next[id] = (next[id] ?? 0) + 1;
  return next;
}
