import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../context/AppThemeContext';
import { radius, spacing } from '../theme';
import { type LayoutProps, Stack } from './Layout';

export function Card({ style, ...props }: LayoutProps): ReactNode {
  const styles = useStyles();
  return <Stack style={[styles.card, styles.padded, style]} {...props} />;
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.clipped]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  padded: { padding: spacing.lg },
  clipped: { overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.divider },
}));
