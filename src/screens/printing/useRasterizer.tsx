import { type ReactNode, useCallback, useRef, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { PAPER_COLOR, ReceiptBlocks } from '../../components/ReceiptBlocks';
import { useDependencies } from '../../context/DependenciesContext';
import type { Receipt } from '../../domain/receipt';
import type { RasterizeReceipt } from '../../services/printing/escPos';

/** Makes 13-point text about as tall as the printer's own 24-dot font. */
const DOTS_PER_POINT = 1.75;

interface RasterRequest {
  id: number;
  receipt: Receipt;
  dotCount: number;
  resolve: (base64Png: Promise<string>) => void;
}

/** Draws receipts off screen and captures them. The caller keeps `offscreenViews` mounted. */
export function useRasterizer(): { rasterizeReceipt: RasterizeReceipt; offscreenViews: ReactNode } {
  const [requests, setRequests] = useState<RasterRequest[]>([]);
  const nextId = useRef(0);

  const rasterizeReceipt = useCallback<RasterizeReceipt>((receipt, dotCount) => {
    const id = nextId.current++;
    return new Promise<string>(resolve =>
      setRequests(current => [...current, { id, receipt, dotCount, resolve }]),
    ).finally(() => setRequests(current => current.filter(request => request.id !== id)));
  }, []);

  const offscreenViews = requests.map(request => (
    <OffscreenReceipt key={request.id} {...request} />
  ));
  return { rasterizeReceipt, offscreenViews };
}

function OffscreenReceipt({ receipt, dotCount, resolve }: RasterRequest): ReactNode {
  const { captureView } = useDependencies();
  const viewRef = useRef<View>(null);

  function captureLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const size = { width: dotCount, height: Math.round(layout.height * DOTS_PER_POINT) };
    if (viewRef.current) resolve(captureView(viewRef.current, size));
  }

  return (
    <View aria-hidden style={styles.offscreen}>
      <View
        ref={viewRef}
        collapsable={false}
        onLayout={captureLayout}
        style={{ width: Math.round(dotCount / DOTS_PER_POINT), backgroundColor: PAPER_COLOR }}
      >
        <ReceiptBlocks receipt={receipt} allowFontScaling={false} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offscreen: { position: 'absolute', bottom: '100%', pointerEvents: 'none' },
});
