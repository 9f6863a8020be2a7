import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { type ColorName, spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import { FigureRow } from './FigureRow';
import { Icon, type IconName, IconTile } from './Icon';
import { Row, Stack } from './Layout';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of `icon`, such as a swatch. */
  leading?: ReactNode;
  value?: string;
  valueColor?: ColorName;
  valueCaption?: string;
  badge?: BadgeProps | false | null;
  /** In place of the chevron. A row with a control here must have no `onPress`. */
  trailing?: ReactNode;
  /** For a screen reader, on a row that is a choice. */
  isSelected?: boolean;
  onPress?: () => void;
}

/** On a narrow screen, the value and badge have a line of their own under the text. */
export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, icon, tone, leading, value, valueColor, valueCaption, badge } = props;
  const { trailing, isSelected, onPress } = props;
  const isNarrow = useIsNarrowScreen();
  const hasChevron = onPress && !value && trailing === undefined;
  const description = (
    <>
      <AppText preset="rowTitle">{title}</AppText>
      {subtitle ? (
        <AppText preset="caption" color="textSecondary">
          {subtitle}
        </AppText>
      ) : null}
    </>
  );
  const figure = (value || badge) && (
    <>
      {value ? (
        <AppText preset="rowTitle" color={valueColor} shrinksToFit>
          {value}
        </AppText>
      ) : null}
      {valueCaption ? (
        <AppText preset="caption" color="textSecondary" shrinksToFit>
          {valueCaption}
        </AppText>
      ) : null}
      {badge && <Badge {...badge} />}
    </>
  );
  const content = (
    <Row style={styles.row}>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      {isNarrow ? (
        <Stack fills style={styles.lines}>
          {description}
          {figure ? (
            <Row wraps gap="none" justify="space-between" style={styles.figureLine}>
              {figure}
            </Row>
          ) : null}
        </Stack>
      ) : (
        <FigureRow figure={figure} style={styles.text}>
          {description}
        </FigureRow>
      )}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Row>
  );
  if (!onPress) return content;
  const label = [title, subtitle, value, valueCaption, badge && badge.label].filter(Boolean);
  return (
    <Touchable
      label={label.join(', ')}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
    >
      {content}
    </Touchable>
  );
}

interface ValueRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  isTotal?: boolean;
}

/** A line of a statement: a label and its figure. */
export function ValueRow({ label, value, valueColor, isTotal = false }: ValueRowProps): ReactNode {
  const figure = (
    <AppText preset={isTotal ? 'section' : 'rowTitle'} color={valueColor} align="end">
      {value}
    </AppText>
  );
  return (
    <FigureRow accessible figure={figure} style={styles.valueRow}>
      <AppText preset={isTotal ? 'section' : 'body'}>{label}</AppText>
    </FigureRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  text: { flex: 1 },
  lines: { gap: 2 },
  figureLine: { columnGap: spacing.sm, rowGap: 2 },
  valueRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
