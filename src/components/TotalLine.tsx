import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme';
import { AppText } from './AppText';
import { Row, Stack } from './Layout';

interface TotalLineProps {
  label: string;
  caption?: string;
  value: string;
  valueColor?: ColorName;
}

/** The figure above the buttons in a screen's footer. */
export function TotalLine({ label, caption, value, valueColor }: TotalLineProps): ReactNode {
  return (
    <Row accessible aria-live="polite" style={styles.row}>
      <Stack gap="none" fills>
        <AppText preset="label" color="textSecondary">
          {label}
        </AppText>
        {caption ? (
          <AppText preset="caption" color="textSecondary" numberOfLines={2}>
            {caption}
          </AppText>
        ) : null}
      </Stack>
      <AppText preset="total" color={valueColor} shrinksToFit style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 2 },
  value: { maxWidth: '66%' },
});
