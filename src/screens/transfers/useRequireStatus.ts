import { useEffect } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { TransferRead, TransferStatus } from '../../services/generated';

/** Navigates back once a write from any phone moves `transfer` out of `expectedStatus`. */
export function useRequireStatus(
  transfer: TransferRead | undefined,
  expectedStatus: TransferStatus,
): void {
  const navigation = useAppNavigation();
  const hasStatusChanged = transfer !== undefined && transfer.status !== expectedStatus;
  useEffect(() => {
    if (hasStatusChanged && navigation.isFocused()) navigation.goBack();
  }, [hasStatusChanged, navigation]);
}
