import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row, Stack } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../context/MemberContext';
import { spacing } from '../../../theme';
import type { TrendPoint } from '../trend';
import { LineKey } from './TrendPlot';

interface TrendLegendProps {
  current: TrendPoint;
  previous: TrendPoint;
  showsLineKeys: boolean;
  formatValue: (point: TrendPoint) => string;
  onPress: () => void;
}

/** The dates and values that the trend compares. It links to the slips of `current`. */
export function TrendLegend(props: TrendLegendProps): ReactNode {
  const { current, previous, showsLineKeys, formatValue, onPress } = props;
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const rows = [current, previous].map(point => ({
    dates: formatDateRange(point.range),
    value: formatValue(point),
    isPrevious: point === previous,
  }));
  return (
    <Touchable
      label={[t('sales.slips'), ...rows.flatMap(row => [row.dates, row.value])].join(', ')}
      hitSlop={spacing.sm}
      onPress={onPress}
      style={styles.legend}
    >
      <Row gap="sm">
        <Stack gap="xs" fills>
          {rows.map(({ dates, value, isPrevious }, index) => (
            <Row key={index} gap="sm">
              {showsLineKeys && <LineKey isPrevious={isPrevious} />}
              <Row fills wraps gap="xs" justify="space-between">
                <AppText preset="caption" color="textSecondary">
                  {dates}
                </AppText>
                <AppText preset="caption">{value}</AppText>
              </Row>
            </Row>
          ))}
        </Stack>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  legend: { flex: 1, minHeight: 40, justifyContent: 'center' },
});
