import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Badge, type BadgeProps } from './Badge';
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
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, icon, tone, leading, value, valueColor, valueCaption, badge } = props;
  const { trailing, onPress } = props;
  const hasChevron = onPress && !value && trailing === undefined;
  const content = (
    <Row style={styles.row}>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <Row fills wraps style={styles.columns}>
        <Stack style={[styles.lines, styles.label]}>
          <AppText preset="rowTitle" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText preset="caption" color="textSecondary" numberOfLines={3}>
              {subtitle}
            </AppText>
          ) : null}
        </Stack>
        {value || badge ? (
          <Stack align="flex-end" style={[styles.lines, styles.figure]}>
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
          </Stack>
        ) : null}
      </Row>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Row>
  );
  if (!onPress) return content;
  const label = [title, subtitle, value, valueCaption, badge && badge.label].filter(Boolean);
  return (
    <Touchable label={label.join(', ')} onPress={() => onPress()}>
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
  return (
    <Row accessible wraps style={[styles.columns, styles.valueRow]}>
      <AppText preset={isTotal ? 'section' : 'body'} style={styles.label}>
        {label}
      </AppText>
      <AppText
        preset={isTotal ? 'section' : 'rowTitle'}
        color={valueColor}
        align="end"
        style={styles.figure}
      >
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  lines: { gap: 2 },
  columns: { justifyContent: 'flex-end', columnGap: spacing.sm, rowGap: 2 },
  valueRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  // A figure that would leave the label less than its basis moves to a line of its own.
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 112 },
  figure: { maxWidth: '100%' },
});
