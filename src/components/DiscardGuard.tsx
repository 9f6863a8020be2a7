import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { useAppNavigation } from '../hooks/useAppNavigation';
import { DiscardSheet } from './ConfirmSheet';

/** While `isActive`, asks before the screen that renders it is left. */
export function DiscardGuard({ isActive }: { isActive: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));
  return (
    blockedAction && (
      <DiscardSheet
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
