import type Big from 'big.js';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Row, Stack } from '../../../components/Layout';
import { useFormatters } from '../../../context/MemberContext';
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
import { EmptyPeriodState } from './EmptyPeriodState';
import { TrendChart } from './TrendChart';
import { TrendLegend } from './TrendLegend';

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
  const currentPoint = getLegendPoint(current);
  const tooltip = joinParts(
    // A range of dates does not fit in the tooltip. The legend shows it.
    daysPerPoint === 1 && formatters.formatDateRange(currentPoint.range),
    formatValue(currentPoint),
  );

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
      {!hasSales && <EmptyPeriodState measure={measure} />}
      {hasChart && (
        <TrendChart
          points={current.points}
          previousPoints={previous.points}
          selectedIndex={selectedIndex}
          tooltip={selectedIndex === null ? undefined : tooltip}
          onSelect={setSelectedIndex}
        />
      )}
      {hasChart && daysPerPoint > 1 && (
        <AppText preset="caption" color="textSecondary" align="center">
          {t('reports.trend.grouped', { count: daysPerPoint })}
        </AppText>
      )}
      {hasSales && (
        <Row gap="sm">
          <TrendLegend
            current={currentPoint}
            previous={getLegendPoint(previous)}
            showsLineKeys={hasChart}
            formatValue={formatValue}
            onPress={() => onOpenSlips(currentPoint.range)}
          />
          {selectedIndex !== null && (
            <Chip
              hidesLabel
              icon="close"
              label={t('reports.trend.wholePeriod')}
              onPress={() => setSelectedIndex(null)}
            />
          )}
        </Row>
      )}
      <ChipGroup
        options={MEASURES.map(value => ({ value, label: t(`reports.measures.${value}`) }))}
        value={measure}
        onChange={onMeasureChange}
      />
    </Card>
  );
}
