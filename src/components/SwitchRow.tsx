import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../context/AppThemeContext';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row that is one switch, so that all of it is the touch target. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      label={row.title}
      onPress={() => onChange(!value)}
    >
      <ListRow {...row} trailing={track} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: colors.fieldBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.brand },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.onBrand },
}));
