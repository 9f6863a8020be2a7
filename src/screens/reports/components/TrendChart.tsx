import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Stack } from '../../../components/Layout';
import { createThemedStyles } from '../../../context/AppThemeContext';
import { useFormatters } from '../../../context/MemberContext';
import { radius, spacing } from '../../../theme';
import { computeAxisTicks, listDateLabels, type TrendPoint } from '../trend';
import { PLOT_HEIGHT, PLOT_INSET, TrendPlot } from './TrendPlot';

interface TrendChartProps {
  /** At least two. */
  points: TrendPoint[];
  previousPoints: TrendPoint[];
  selectedIndex: number | null;
  /** Describes the selected point. */
  tooltip: string | undefined;
  onSelect: (index: number) => void;
}

/** A line chart whose points are selected by touching or dragging. */
export function TrendChart({
  points,
  previousPoints,
  selectedIndex,
  tooltip,
  onSelect,
}: TrendChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const values = points.map(point => point.value.toNumber());
  const previousValues = previousPoints.map(point => point.value.toNumber());
  const ticks = computeAxisTicks([...values, ...previousValues]);
  const lastIndex = points.length - 1;
  const cursorIndex = selectedIndex ?? lastIndex;

  function selectIndex(index: number): void {
    onSelect(Math.min(Math.max(index, 0), lastIndex));
  }

  function selectTouchedPoint({ nativeEvent }: GestureResponderEvent): void {
    const fraction = (nativeEvent.locationX - PLOT_INSET) / (width - 2 * PLOT_INSET);
    selectIndex(Math.round(fraction * lastIndex));
  }

  function formatTick(tick: number): string {
    if (Math.abs(tick) >= 1e6)
      return t('reports.trend.millions', { value: formatNumber(tick / 1e6) });
    if (Math.abs(tick) >= 1e3)
      return t('reports.trend.thousands', { value: formatNumber(tick / 1e3) });
    return formatNumber(tick);
  }

  return (
    <View style={styles.leftToRight}>
      <View aria-hidden style={styles.valueAxis}>
        {ticks.map(tick => (
          <AxisLabel key={tick} text={formatTick(tick)} />
        ))}
      </View>
      <Stack gap="none" fills>
        <View
          accessible
          role="slider"
          aria-label={t('reports.trend.chart')}
          aria-valuemin={0}
          aria-valuemax={lastIndex}
          aria-valuenow={cursorIndex}
          aria-valuetext={tooltip}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            selectIndex(cursorIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectTouchedPoint}
          onResponderMove={selectTouchedPoint}
          style={styles.plot}
        >
          <TrendPlot
            width={width}
            ticks={ticks}
            values={values}
            previousValues={previousValues}
            selectedIndex={selectedIndex}
          />
        </View>
        <View aria-hidden style={[styles.leftToRight, styles.dateAxis]}>
          {listDateLabels(points, formatDate, width).map((label, index) => (
            <AxisLabel key={index} text={label} />
          ))}
        </View>
        {tooltip ? (
          <View aria-hidden style={[styles.leftToRight, styles.tooltipTrack]}>
            <View style={{ flexGrow: cursorIndex }} />
            <View style={styles.tooltip}>
              <AppText preset="badge" color="surface" align="center">
                {tooltip}
              </AppText>
            </View>
            <View style={{ flexGrow: lastIndex - cursorIndex }} />
          </View>
        ) : null}
      </Stack>
    </View>
  );
}

function AxisLabel({ text }: { text: string }): ReactNode {
  return (
    <AppText preset="caption" color="textSecondary" maxFontSizeMultiplier={1} numberOfLines={1}>
      {text}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colors, direction }) => ({
  // SVG is not mirrored in a right-to-left layout, so its labels must not be either.
  leftToRight: { flexDirection: direction === 'rtl' ? 'row-reverse' : 'row' },
  valueAxis: { height: PLOT_HEIGHT, justifyContent: 'space-between' },
  dateAxis: { justifyContent: 'space-between', gap: spacing.xs },
  // With `box-only`, `locationX` is relative to the plot and never to a shape in it.
  plot: { height: PLOT_HEIGHT, pointerEvents: 'box-only' },
  tooltipTrack: { position: 'absolute', top: -spacing.md, start: 0, end: 0, pointerEvents: 'none' },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
    backgroundColor: colors.textPrimary,
  },
}));
