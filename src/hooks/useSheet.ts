import { useState } from 'react';

export interface SheetState<Name> {
  name: Name | null;
  open: (name: Name) => void;
  close: () => void;
}

/** Tracks which of a screen's sheets is open. */
export function useSheet<Name extends string>(): SheetState<Name> {
  const [name, setName] = useState<Name | null>(null);
  return { name, open: setName, close: () => setName(null) };
}
