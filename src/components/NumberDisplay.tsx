import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Row } from './Layout';

const MAX_LARGE_LENGTH = 10;

interface NumberDisplayProps {
  text: string;
  unit?: string;
  /** The consequence of the number, or with `isInvalid` what is wrong with it. */
  message?: string;
  isInvalid?: boolean;
}

/** The number being typed on a `NumberPad`. A message that does not fit beside it goes below. */
export function NumberDisplay({
  text,
  unit,
  message,
  isInvalid = false,
}: NumberDisplayProps): ReactNode {
  const isSmall = useIsShortScreen() || text.length > MAX_LARGE_LENGTH;
  return (
    <Row wraps gap="none" justify="space-between" aria-live="polite" style={styles.row}>
      <Row gap="xs" align="baseline" style={styles.number}>
        <AppText
          preset={isSmall ? 'amount' : 'display'}
          color={text ? 'textPrimary' : 'textSecondary'}
          shrinksToFit
        >
          {text || '0'}
        </AppText>
        <AppText preset="metric" color="textSecondary">
          {unit}
        </AppText>
      </Row>
      {message ? (
        <AppText
          role={isInvalid ? 'alert' : undefined}
          preset={isInvalid ? 'control' : 'body'}
          color={isInvalid ? 'danger' : 'textSecondary'}
        >
          {message}
        </AppText>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.md },
  number: { flexShrink: 1 },
});
