import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../context/AppThemeContext';
import { hasRightToLeftText } from '../locales/bidi';
import { AppText } from './AppText';

/** A person's or a firm's initials, in place of an icon in a row. */
export function Avatar({ name }: { name: string }): ReactNode {
  // Two Urdu letters would join into a word.
  const initialCount = hasRightToLeftText(name) ? 1 : 2;
  const initials = name
    .trim()
    .split(/\s+/, initialCount)
    .map(word => [...word][0]);
  return (
    <View aria-hidden style={useStyles().circle}>
      <AppText preset="rowTitle" color="brandText" allowFontScaling={false}>
        {initials.join('').toUpperCase()}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
    backgroundColor: colors.brandTint,
  },
}));
