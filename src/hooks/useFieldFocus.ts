import { useState } from 'react';

interface FieldFocus {
  isFocused: boolean;
  fieldProps: { onFocus: () => void; onBlur: () => void };
}

/** Tracks the focus of a field, for which the screen's `ScannerInput` must pause. */
export function useFieldFocus(): FieldFocus {
  const [isFocused, setIsFocused] = useState(false);
  return {
    isFocused,
    fieldProps: { onFocus: () => setIsFocused(true), onBlur: () => setIsFocused(false) },
  };
}
