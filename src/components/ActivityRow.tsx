import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import { FigureRow } from './FigureRow';
import { type IconName, IconTile } from './Icon';
import { Row, Stack } from './Layout';
import { Touchable } from './Touchable';

interface ActivityRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  value?: string;
  /** What was done. Empty lines are left out. */
  lines: (string | undefined)[];
  /** When, where and by whom. */
  caption: string;
  badge?: BadgeProps | false;
  onPress: () => void;
}

/** A row about something that a person did. Its lines run under `value`, at full width. */
export function ActivityRow(props: ActivityRowProps): ReactNode {
  const { icon, tone, title, value, lines, caption, badge, onPress } = props;
  const label = [badge && badge.label, title, value, ...lines, caption].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={() => onPress()}>
      <Row align="flex-start" style={styles.row}>
        <IconTile name={icon} tone={tone} size={40} />
        <Stack fills style={styles.lines}>
          {badge && (
            <Row>
              <Badge {...badge} />
            </Row>
          )}
          <FigureRow figure={value && <AppText preset="rowTitle">{value}</AppText>}>
            <AppText preset="rowTitle">{title}</AppText>
          </FigureRow>
          {lines.filter(Boolean).map((line, index) => (
            <AppText key={index} preset="caption">
              {line}
            </AppText>
          ))}
          <AppText preset="caption" color="textSecondary">
            {caption}
          </AppText>
        </Stack>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  lines: { gap: 2 },
});
