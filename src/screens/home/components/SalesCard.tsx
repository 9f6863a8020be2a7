import Big from 'big.js';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Polygon, Polyline } from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { Row, Stack } from '../../../components/Layout';
import { createThemedStyles, useAppTheme } from '../../../context/AppThemeContext';
import { useFormatters } from '../../../context/MemberContext';
import type { TodaySales } from '../../../services/generated';
import { radius, spacing } from '../../../theme';
import { isPositive } from '../../../utils/decimal';

const CHART_HEIGHT = 48;
const LINE_WIDTH = 2.5;

export function SalesCard({ sales }: { sales: TodaySales }): ReactNode {
  const { t } = useTranslation();
  const { formatShortMoney, formatShortAmount, formatDate, getToday } = useFormatters();
  const styles = useStyles();
  const methods = sales.byMethod.filter(
    ({ method, amount }) => method !== 'bank_transfer' || !new Big(amount).eq(0),
  );
  return (
    <Stack gap="xs" style={styles.card}>
      <Row gap="sm" justify="space-between" wraps>
        <AppText preset="label" color="onBrand">
          {sales.date === getToday()
            ? t('home.todaysSales')
            : t('home.salesOn', { date: formatDate(sales.date) })}
        </AppText>
        {isPositive(sales.lastWeekGrossSales) && <WeekComparison sales={sales} />}
      </Row>
      <AppText preset="amount" color="onBrand" shrinksToFit>
        {formatShortMoney(sales.grossSales)}
      </AppText>
      <RunningTotalChart totals={[0, ...sales.hourlyTotals.map(Number)]} />
      <Row gap="sm" wraps style={styles.methods}>
        {methods.map(({ method, amount }) => (
          <Stack key={method} gap="none" style={styles.method}>
            <AppText preset="caption" color="onBrand">
              {t(`sales.shortMethods.${method}`)}
            </AppText>
            <AppText preset="rowTitle" color="onBrand">
              {formatShortAmount(amount)}
            </AppText>
          </Stack>
        ))}
        {methods.length === 0 && (
          <AppText preset="control" color="onBrand">
            {t('home.slipsPaid', { count: sales.slipCount })}
          </AppText>
        )}
      </Row>
    </Stack>
  );
}

function WeekComparison({ sales }: { sales: TodaySales }): ReactNode {
  const { t } = useTranslation();
  const { formatPercentChange, formatWeekday } = useFormatters();
  const change = new Big(sales.grossSales).div(sales.lastWeekGrossSales).minus(1).times(100);
  return (
    <View style={useStyles().comparison}>
      <AppText preset="badge" color="onBrand">
        {t('home.onLastWeek', {
          change: formatPercentChange(change.round()),
          weekday: formatWeekday(sales.date),
        })}
      </AppText>
    </View>
  );
}

function RunningTotalChart({ totals }: { totals: number[] }): ReactNode {
  const { onBrand } = useAppTheme().colors;
  const [width, setWidth] = useState(0);
  const values = totals.length > 1 ? totals : [0, 0];
  const minimum = Math.min(...values);
  const scale = (CHART_HEIGHT - 2 * LINE_WIDTH) / (Math.max(...values) - minimum || 1);
  const points = values
    .map((value, index) => [
      (index * width) / (values.length - 1),
      CHART_HEIGHT - LINE_WIDTH - (value - minimum) * scale,
    ])
    .join(' ');
  return (
    <View aria-hidden onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={CHART_HEIGHT}>
        <Polygon
          points={`0,${CHART_HEIGHT} ${points} ${width},${CHART_HEIGHT}`}
          fill={onBrand}
          fillOpacity={0.16}
        />
        <Polyline
          points={points}
          fill="none"
          stroke={onBrand}
          strokeWidth={LINE_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.brand },
  comparison: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
    backgroundColor: 'rgba(0, 0, 0, 0.22)',
  },
  methods: { marginTop: spacing.sm },
  method: { flexGrow: 1 },
}));
