import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import { FigureRow } from './FigureRow';
import { Icon, type IconName, IconTile } from './Icon';
import { Row } from './Layout';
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
      <FigureRow figure={figure} style={styles.text}>
        <AppText preset="rowTitle">{title}</AppText>
        {subtitle ? (
          <AppText preset="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </FigureRow>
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
  valueRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
