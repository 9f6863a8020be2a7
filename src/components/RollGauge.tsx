import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import { useAppTheme } from '../context/AppThemeContext';
import { CHART_FONT, radius } from '../theme';

const TAPE_HEIGHT = 30;
const LABEL_WIDTH = 56;
const LABEL_HEIGHT = 20;
const LABEL_BASELINE = 17;
const MAX_LABEL_COUNT = 6;
const TICKS_PER_LABEL = 10;

interface RollGaugeProps {
  initialMeters: number;
  remainingMeters: number;
  /** The cut being entered, drawn in gold at the end of what remains. */
  cutMeters?: number;
}

/** Returns 1, 2 or 5 times a power of ten. */
function computeLabelStep(length: number): number {
  const minimumStep = length / MAX_LABEL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  return magnitude * ([1, 2, 5].find(factor => magnitude * factor >= minimumStep) ?? 10);
}

function getTickHeight(index: number): number {
  if (index % TICKS_PER_LABEL === 0) return 14;
  return index % (TICKS_PER_LABEL / 2) === 0 ? 9 : 5;
}

/** A measuring tape that shows what is left of a roll. Like a real one, it runs left to right. */
export function RollGauge({
  initialMeters,
  remainingMeters,
  cutMeters = 0,
}: RollGaugeProps): ReactNode {
  const { colors, language } = useAppTheme();
  const [width, setWidth] = useState(0);

  const length = Math.max(initialMeters, remainingMeters, 1);
  // CHART_FONT has no Urdu or Hindi letters, so those tapes show digits alone.
  const lengthLabel = language === 'en' ? `${length} m` : length;
  const scale = width / length;
  const remainingX = remainingMeters * scale;
  const cutX = Math.max(remainingMeters - cutMeters, 0) * scale;
  const tickStep = computeLabelStep(length) / TICKS_PER_LABEL;
  const ticks = Array.from({ length: Math.ceil(length / tickStep) }, (_, index) => ({
    index,
    x: index * tickStep * scale,
  }));
  const labelledTicks = ticks.filter(
    ({ index, x }) => index > 0 && index % TICKS_PER_LABEL === 0 && x < width - LABEL_WIDTH - 8,
  );
  const buildTickPath = (startX: number, endX: number): string =>
    ticks
      .filter(({ x }) => x > startX && x <= endX)
      .map(({ index, x }) => `M${x} ${TAPE_HEIGHT}v-${getTickHeight(index)}`)
      .join('');

  return (
    <View aria-hidden onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <View style={[styles.tape, { backgroundColor: colors.surfaceRaised }]}>
        <Svg width={width} height={TAPE_HEIGHT}>
          <Rect width={cutX} height={TAPE_HEIGHT} fill={colors.brand} />
          <Rect
            x={cutX}
            width={remainingX - cutX}
            height={TAPE_HEIGHT}
            fill={cutMeters > remainingMeters ? colors.danger : colors.cutHighlight}
          />
          {cutMeters > 0 && (
            <Rect x={cutX - 2} width={2} height={TAPE_HEIGHT} fill={colors.surface} />
          )}
          <Path d={buildTickPath(0, remainingX)} stroke={colors.onBrand} strokeOpacity={0.75} />
          <Path d={buildTickPath(remainingX, width)} stroke={colors.fieldBorder} />
        </Svg>
      </View>
      <Svg width={width} height={LABEL_HEIGHT}>
        <G fill={colors.textSecondary} {...CHART_FONT}>
          <Text y={LABEL_BASELINE}>0</Text>
          {labelledTicks.map(({ index, x }) => (
            <Text key={index} x={x} y={LABEL_BASELINE} textAnchor="middle">
              {Number((index * tickStep).toFixed(1))}
            </Text>
          ))}
          <Text x={width} y={LABEL_BASELINE} textAnchor="end">
            {lengthLabel}
          </Text>
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tape: { height: TAPE_HEIGHT, borderRadius: radius.badge, overflow: 'hidden' },
});
