import { type ReactNode, type Ref, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, useWindowDimensions } from 'react-native';

import { createThemedStyles, useAppTheme } from '../context/AppThemeContext';
import { GUTTER, MAX_CONTENT_WIDTH, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const HIT_SLOP = 4;
/** Leaves room on a small phone for the edge of the next chip. */
const MAX_LABEL_WIDTH = 250;

interface ChipProps {
  label: string;
  /** What a screen reader says, where `label` does not name the action. */
  accessibilityLabel?: string;
  onPress: () => void;
  /** Makes the chip a choice. Leave it out for a chip that is a shortcut. */
  isSelected?: boolean;
  /** Several such choices can be selected at once. */
  isCheckbox?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  hidesLabel?: boolean;
  fills?: boolean;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function Chip({
  label,
  accessibilityLabel = label,
  onPress,
  isSelected,
  isCheckbox = false,
  icon,
  trailingIcon,
  hidesLabel = false,
  fills = false,
  onLayout,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onBrand' : 'textPrimary';
  const choiceRole = isCheckbox ? 'checkbox' : 'radio';
  return (
    <Touchable
      label={accessibilityLabel}
      role={isSelected === undefined ? 'button' : choiceRole}
      aria-checked={isSelected}
      hitSlop={HIT_SLOP}
      onLayout={onLayout}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, fills && styles.fills]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      {!hidesLabel && (
        <AppText preset="control" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

/** One line of chips that scrolls to the screen's edges when they do not fit. */
export function ChipRow({
  ref,
  children,
}: {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChipGroup<Value>({ options, value, onChange }: ChipGroupProps<Value>): ReactNode {
  const { direction } = useAppTheme();
  const rowRef = useRef<ScrollView>(null);
  const rowWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);

  function scrollToChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // `layout.x` and the scroll offset count from the left edge in both directions.
    const offset =
      direction === 'rtl' ? layout.x - GUTTER : layout.x + layout.width + GUTTER - rowWidth;
    rowRef.current?.scrollTo({ x: Math.max(offset, 0), animated: false });
  }

  return (
    <ChipRow ref={rowRef}>
      {options.map(option => (
        <Chip
          key={option.label}
          fills
          label={option.label}
          isSelected={option.value === value}
          onLayout={option.value === value ? scrollToChip : undefined}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: 40,
    minWidth: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.chip,
    backgroundColor: colors.surfaceRaised,
  },
  label: { maxWidth: MAX_LABEL_WIDTH },
  selected: { backgroundColor: colors.brand },
  fills: { flexGrow: 1, paddingHorizontal: 10 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER, marginVertical: -HIT_SLOP },
  row: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: GUTTER, paddingVertical: HIT_SLOP },
}));
