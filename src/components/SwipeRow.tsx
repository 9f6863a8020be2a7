import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createThemedStyles, useAppTheme } from '../context/AppThemeContext';
import { spacing, type Tone, TONE_COLORS } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface SwipeAction {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

interface SwipeRowProps {
  /** Shortcuts only: tapping the row must lead to the same actions. */
  actions: SwipeAction[];
  children: ReactNode;
}

export function SwipeRow({ actions, children }: SwipeRowProps): ReactNode {
  const { colors, direction } = useAppTheme();
  const styles = useStyles();
  const [isSwiped, setIsSwiped] = useState(false);

  const renderActions = (
    _progress: unknown,
    _offset: unknown,
    row: SwipeableMethods,
  ): ReactNode => (
    <Row gap="none" align="stretch">
      {actions.map(({ label, icon, tone, onPress }) => (
        <Touchable
          key={label}
          label={label}
          style={[styles.action, { backgroundColor: colors[TONE_COLORS[tone].tint] }]}
          onPress={() => {
            row.close();
            onPress();
          }}
        >
          <Icon name={icon} color={TONE_COLORS[tone].text} />
          <AppText preset="badge" color={TONE_COLORS[tone].text}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );

  // Swipeable measures its actions as if laid out left to right.
  return (
    <View style={{ direction: 'ltr' }}>
      <Swipeable
        renderLeftActions={direction === 'rtl' ? renderActions : undefined}
        renderRightActions={direction === 'ltr' ? renderActions : undefined}
        overshootLeft={false}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableWillClose={() => setIsSwiped(false)}
      >
        <View style={[styles.content, isSwiped && styles.swiped, { direction }]}>{children}</View>
      </Swipeable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  action: { width: 76, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  content: { backgroundColor: colors.surface },
  // A tap on a swiped row closes it, and does not press its content.
  swiped: { pointerEvents: 'box-only' },
}));
