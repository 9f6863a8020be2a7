import type { ReactNode } from 'react';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { useAppTheme } from '../../../context/AppThemeContext';

export const PLOT_HEIGHT = 144;
/** Leaves room for the marker, and centres the axis labels on their grid lines. */
export const PLOT_INSET = 8;

const CURRENT_STROKE = {
  strokeWidth: 2.5,
  strokeLinejoin: 'round',
  strokeLinecap: 'round',
} as const;
const PREVIOUS_STROKE = { strokeWidth: 1.5, strokeDasharray: '4 4' };
const LINE_KEY_SIZE = 12;

interface TrendPlotProps {
  width: number;
  ticks: number[];
  values: number[];
  previousValues: number[];
  selectedIndex: number | null;
}

export function TrendPlot({
  width,
  ticks,
  values,
  previousValues,
  selectedIndex,
}: TrendPlotProps): ReactNode {
  const { colors } = useAppTheme();
  const maximum = Math.max(...ticks);
  const yScale = (PLOT_HEIGHT - 2 * PLOT_INSET) / (maximum - Math.min(...ticks));
  const xScale = (width - 2 * PLOT_INSET) / (values.length - 1);
  const getX = (index: number): number => PLOT_INSET + index * xScale;
  const getY = (value: number): number => PLOT_INSET + (maximum - value) * yScale;
  const buildPoints = (series: number[]): string =>
    series.map((value, index) => `${getX(index)},${getY(value)}`).join(' ');
  const endX = width - PLOT_INSET;
  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {ticks.map(tick => (
        <Line
          key={tick}
          x1={PLOT_INSET}
          x2={endX}
          y1={getY(tick)}
          y2={getY(tick)}
          stroke={colors.divider}
        />
      ))}
      <Polygon
        points={`${PLOT_INSET},${getY(0)} ${buildPoints(values)} ${endX},${getY(0)}`}
        fill={colors.brandText}
        fillOpacity={0.14}
      />
      <Polyline
        points={buildPoints(previousValues)}
        fill="none"
        stroke={colors.textSecondary}
        {...PREVIOUS_STROKE}
      />
      <Polyline
        points={buildPoints(values)}
        fill="none"
        stroke={colors.brandText}
        {...CURRENT_STROKE}
      />
      {selectedIndex !== null && (
        <>
          <Line
            x1={getX(selectedIndex)}
            x2={getX(selectedIndex)}
            y1={0}
            y2={PLOT_HEIGHT - PLOT_INSET}
            stroke={colors.fieldBorder}
          />
          <Circle
            cx={getX(selectedIndex)}
            cy={getY(values[selectedIndex] ?? 0)}
            r={6}
            fill={colors.brandText}
            stroke={colors.surface}
            strokeWidth={2}
          />
        </>
      )}
    </Svg>
  );
}

/** A sample of one of the plot's two lines, for its legend. */
export function LineKey({ isPrevious }: { isPrevious: boolean }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Svg width={LINE_KEY_SIZE} height={LINE_KEY_SIZE}>
      <Line
        x2={LINE_KEY_SIZE}
        y1={LINE_KEY_SIZE / 2}
        y2={LINE_KEY_SIZE / 2}
        stroke={isPrevious ? colors.textSecondary : colors.brandText}
        {...(isPrevious ? PREVIOUS_STROKE : CURRENT_STROKE)}
      />
    </Svg>
  );
}
