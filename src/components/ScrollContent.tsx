import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps, ScrollView, StyleSheet } from 'react-native';

import { useAppTheme } from '../context/AppThemeContext';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useIsOnline } from '../hooks/useIsOnline';
import { GUTTER, spacing } from '../theme';

/** Pull to refresh, which fetches all that is on screen again. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const { colors } = useAppTheme();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const refresh = useAsyncAction(() => queryClient.invalidateQueries());
  return (
    <RefreshControl
      refreshing={refresh.isRunning && isOnline}
      onRefresh={refresh.run}
      tintColor={colors.brandText}
      colors={[colors.brand]}
    />
  );
}

interface ScrollContentProps {
  isRefreshable?: boolean;
  children: ReactNode;
}

export function ScrollContent({ isRefreshable = false, children }: ScrollContentProps): ReactNode {
  const refreshControl = useRefreshControl();
  return (
    <ScrollView
      // Content without a control must still scroll from a keyboard.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={isRefreshable ? refreshControl : undefined}
      contentContainerStyle={[contentStyles.padded, contentStyles.spaced]}
    >
      {children}
    </ScrollView>
  );
}

export const contentStyles = StyleSheet.create({
  padded: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: spacing.xl + spacing.md },
  spaced: { gap: spacing.md },
});
