import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../context/AppThemeContext';
import { BACKSPACE_KEY } from '../domain/numberPad';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { radius } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Touchable } from './Touchable';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', BACKSPACE_KEY],
];
interface NumberPadProps {
  onKeyPress: (key: string) => void;
  hasDecimalPoint?: boolean;
  /** The keys grow into the free height of a tall screen. */
  fills?: boolean;
}

export function NumberPad({
  onKeyPress,
  hasDecimalPoint = true,
  fills = false,
}: NumberPadProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isShort = useIsShortScreen();

  function renderKey(key: string): ReactNode {
    if (key === '.' && !hasDecimalPoint) return <View key={key} style={styles.blank} />;
    const isBackspace = key === BACKSPACE_KEY;
    return (
      <Touchable
        key={key}
        label={isBackspace ? t('common.deleteDigit') : key}
        hitSlop={2}
        onPress={() => onKeyPress(key)}
        style={[styles.key, isShort && styles.shortKey]}
      >
        {isBackspace ? <Icon name="backspace-outline" /> : <AppText preset="metric">{key}</AppText>}
      </Touchable>
    );
  }

  return (
    <Stack gap={isShort ? 'xs' : 'sm'} style={fills && styles.fills}>
      {KEY_ROWS.map(keys => (
        <Row key={keys[0]} gap={isShort ? 'xs' : 'sm'} align="stretch" style={styles.row}>
          {keys.map(renderKey)}
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors, direction }) => ({
  fills: { flexGrow: 1 },
  // Digits run left to right in every language.
  row: { flexDirection: direction === 'rtl' ? 'row-reverse' : 'row', flexGrow: 1 },
  blank: { flex: 1 },
  key: {
    flex: 1,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.surfaceRaised,
  },
  shortKey: { minHeight: 44 },
}));
