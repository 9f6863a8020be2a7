import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { spacing } from '../theme';
import { MAX_FONT_SCALE } from './AppText';
import { Row } from './Layout';

const MIN_LABEL_WIDTH = 112;

/** A label and its figure. A figure that would squeeze the label moves to a line of its own. */
export function FigureRow({
  figure,
  style,
  children,
  ...props
}: ViewProps & { figure: ReactNode }): ReactNode {
  const flexBasis = MIN_LABEL_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <Row wraps gap="none" justify="flex-end" style={[styles.row, style]} {...props}>
      <View style={[styles.label, { flexBasis }]}>{children}</View>
      {figure ? <View style={styles.figure}>{figure}</View> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.sm, rowGap: 2 },
  label: { flexGrow: 1, flexShrink: 1, gap: 2 },
  figure: { maxWidth: '100%', alignItems: 'flex-end', gap: 2 },
});
