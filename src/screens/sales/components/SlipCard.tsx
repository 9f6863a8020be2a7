import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge, type BadgeProps } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Row, Stack } from '../../../components/Layout';
import { Swatch } from '../../../components/Swatch';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../context/MemberContext';
import type { SwatchSource } from '../../../domain/swatches';
import type { Unit } from '../../../services/generated';

const MAX_SWATCH_COUNT = 3;

interface SlipCardProps {
  title: string;
  subtitle: string;
  total: string;
  lines: (SwatchSource & { qty: string; unit: Unit })[];
  badge: BadgeProps;
  onPress: () => void;
  children?: ReactNode;
}

/** A slip that waits for payment, or for the network. */
export function SlipCard({
  title,
  subtitle,
  total,
  lines,
  badge,
  onPress,
  children,
}: SlipCardProps): ReactNode {
  const { formatShortMoney, formatQtyTotals } = useFormatters();
  return (
    <Touchable
      label={[title, subtitle, formatShortMoney(total), badge.label].join(', ')}
      onPress={onPress}
    >
      <Card>
        <Stack gap="none">
          <Row justify="space-between">
            <AppText preset="section">{title}</AppText>
            <AppText preset="metric" shrinksToFit style={styles.total}>
              {formatShortMoney(total)}
            </AppText>
          </Row>
          <AppText preset="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        </Stack>
        <Row gap="sm" justify="space-between" wraps>
          <Row gap="sm" style={styles.contents}>
            <Row gap="xs">
              {lines.slice(0, MAX_SWATCH_COUNT).map((line, index) => (
                <Swatch key={index} item={line} size={28} />
              ))}
            </Row>
            <AppText preset="caption" color="textSecondary">
              {formatQtyTotals(lines)}
            </AppText>
          </Row>
          <Badge {...badge} />
        </Row>
        {children}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ total: { maxWidth: '55%' }, contents: { flexShrink: 1 } });
