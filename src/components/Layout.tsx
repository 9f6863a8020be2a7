import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type SpacingName } from '../theme';

export interface LayoutProps extends ViewProps {
  gap?: SpacingName | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes an equal share of the parent's free space. */
  fills?: boolean;
  wraps?: boolean;
}

export function Stack({
  gap = 'md',
  align,
  justify,
  fills,
  wraps,
  style,
  ...props
}: LayoutProps): ReactNode {
  const layoutStyle: ViewStyle = {
    gap: gap === 'none' ? undefined : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wraps ? 'wrap' : 'nowrap',
  };
  return <View style={[layoutStyle, fills && { flex: 1 }, style]} {...props} />;
}

export function Row({ style, ...props }: LayoutProps): ReactNode {
  return <Stack align="center" style={[{ flexDirection: 'row' }, style]} {...props} />;
}
