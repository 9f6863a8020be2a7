import { type ReactNode, useEffect, useRef, useState } from 'react';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

import type { PrintedImage, PrintedLine, PrintedPage } from '../../fakes/escPosDecoder';

// Without `locateFile`, zxing-wasm downloads its module from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

type ScanHandler = (code: string) => void;

/** One piece of receipt paper, drawn from the printer's bytes at one pixel to a dot. */
export function Printout({ page, onScan }: { page: PrintedPage; onScan: ScanHandler }): ReactNode {
  return (
    <div className="printout">
      {page.map((item, index) =>
        item.kind === 'line' ? (
          <TextLine key={index} {...item} />
        ) : (
          <RasterImage key={index} image={item} onScan={onScan} />
        ),
      )}
    </div>
  );
}

function TextLine({ spans }: PrintedLine): ReactNode {
  return (
    <pre>
      {spans.map(({ text, isBold, isInverted, scale }, index) => (
        <span
          key={index}
          className={isInverted ? 'inverted' : undefined}
          style={{ fontSize: `${scale}em`, fontWeight: isBold ? 'bold' : undefined }}
        >
          {text}
        </span>
      ))}
    </pre>
  );
}

/** A picture that holds a barcode is a button that scans it. */
function RasterImage({ image, onScan }: { image: PrintedImage; onScan: ScanHandler }): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [code, setCode] = useState<string>();

  useEffect(() => {
    const imageData = new ImageData(image.data, image.width);
    canvasRef.current?.getContext('2d')?.putImageData(imageData, 0, 0);
    void readBarcodes(imageData).then(([barcode]) => setCode(barcode?.text));
  }, [image]);

  const buttonProps = code && {
    role: 'button',
    title: `Scan ${code}`,
    onClick: () => onScan(code),
  };
  return <canvas ref={canvasRef} width={image.width} height={image.height} {...buttonProps} />;
}
