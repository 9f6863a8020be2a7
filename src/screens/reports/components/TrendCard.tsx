import type Big from 'big.js';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { ChipGroup } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { Row, Stack } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../context/MemberContext';
import { spacing } from '../../../theme';
import type { DateRange } from '../../../utils/dates';
import { type Formatters, joinParts } from '../../../utils/formatters';
import {
  computeDaysPerPoint,
  computePercentChange,
  countDays,
  type Measure,
  MEASURES,
  type TrendPoint,
  type TrendSeries,
} from '../trend';
import { TrendChart } from './TrendChart';
import { LineKey } from './TrendPlot';

const VALUE_FORMATS: Record<Measure, (value: Big, formatters: Formatters) => string> = {
  revenue: (value, { formatShortMoney }) => formatShortMoney(value),
  slipCount: (value, { formatNumber }) => formatNumber(value),
  meters: (value, { formatMeters }) => formatMeters(value),
  pieces: (value, { formatQty }) => formatQty(value, 'piece'),
};

interface TrendCardProps {
  current: TrendSeries;
  previous: TrendSeries;
  measure: Measure;
  onMeasureChange: (measure: Measure) => void;
  onOpenSlips: (range: DateRange) => void;
}

export function TrendCard({
  current,
  previous,
  measure,
  onMeasureChange,
  onOpenSlips,
}: TrendCardProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const dayCount = countDays(current.total.range);
  const daysPerPoint = computeDaysPerPoint(dayCount);
  const change = computePercentChange(current.total.value, previous.total.value);
  const hasSales = [...current.points, ...previous.points].some(({ value }) => !value.eq(0));
  const hasChart = hasSales && current.points.length > 1;

  const getLegendPoint = ({ points, total }: TrendSeries): TrendPoint =>
    points.find((_, index) => index === selectedIndex) ?? total;
  const formatValue = ({ value }: TrendPoint): string => VALUE_FORMATS[measure](value, formatters);
  const describePoint = (point: TrendPoint): string =>
    joinParts(formatters.formatDateRange(point.range), formatValue(point));
  // A range of dates does not fit in the tooltip. The legend shows it.
  const formatTooltip = daysPerPoint > 1 ? formatValue : describePoint;
  const currentPoint = getLegendPoint(current);
  const legendPoints = [currentPoint, getLegendPoint(previous)];

  return (
    <Card>
      <Stack gap="none">
        <Row gap="sm" justify="space-between" wraps>
          <AppText preset="label" color="textSecondary">
            {t(`reports.measures.${measure}`)}
          </AppText>
          {change && (
            <Badge
              tone={change.lt(0) ? 'danger' : 'success'}
              label={t('reports.trend.change', {
                change: formatters.formatPercentChange(change),
                count: dayCount,
              })}
            />
          )}
        </Row>
        <AppText preset="amount" shrinksToFit>
          {formatValue(current.total)}
        </AppText>
      </Stack>
      {!hasSales && <AppText color="textSecondary">{t('reports.empty.sales')}</AppText>}
      {hasChart && (
        <TrendChart
          points={current.points}
          previousPoints={previous.points}
          selectedIndex={selectedIndex}
          tooltip={selectedIndex === null ? undefined : formatTooltip(currentPoint)}
          onSelect={setSelectedIndex}
        />
      )}
      {hasChart && daysPerPoint > 1 && (
        <AppText preset="caption" color="textSecondary" align="center">
          {t('reports.trend.grouped', { count: daysPerPoint })}
        </AppText>
      )}
      <Touchable
        label={[t('sales.slips'), ...legendPoints.map(describePoint)].join(', ')}
        hitSlop={spacing.sm}
        onPress={() => onOpenSlips(currentPoint.range)}
      >
        <Row gap="sm">
          <Stack gap="xs" fills>
            {legendPoints.map((point, index) => (
              <Row key={index} gap="sm">
                <LineKey isPrevious={point !== currentPoint} />
                <AppText preset="caption" color="textSecondary" style={styles.legendDates}>
                  {formatters.formatDateRange(point.range)}
                </AppText>
                <AppText preset="caption">{formatValue(point)}</AppText>
              </Row>
            ))}
          </Stack>
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </Row>
      </Touchable>
      <ChipGroup
        options={MEASURES.map(value => ({ value, label: t(`reports.measures.${value}`) }))}
        value={measure}
        onChange={onMeasureChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ legendDates: { flex: 1 } });
