import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getSwatchColor, type SwatchSource } from '../domain/swatches';

const THREAD_SPACING = 6;

interface SwatchProps {
  item: SwatchSource;
  size?: number;
}

function buildTwillPath(size: number, offset: number): string {
  const threadCount = Math.ceil((2 * size) / THREAD_SPACING);
  return Array.from(
    { length: threadCount },
    (_, index) => `M${index * THREAD_SPACING - size + offset} 0l${size} ${size}`,
  ).join('');
}

/** A woven square in a variant's colour. */
export function Swatch({ item, size = 44 }: SwatchProps): ReactNode {
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View aria-hidden style={[styles.swatch, shape, { backgroundColor: getSwatchColor(item) }]}>
      <Svg width={size} height={size}>
        <Path d={buildTwillPath(size, 0)} stroke="#FFF" strokeOpacity={0.16} strokeWidth={1.5} />
        <Path d={buildTwillPath(size, THREAD_SPACING / 2)} stroke="#000" strokeOpacity={0.07} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.edge, shape]} />
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { overflow: 'hidden' },
  edge: { borderWidth: 1, borderColor: 'rgba(128, 128, 128, 0.25)' },
});
