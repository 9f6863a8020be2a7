import { type ReactNode, useRef } from 'react';

import type { SharedFile, SharedPdf } from '../../../src/services/devices/files';
import type { SharedItem } from '../../fakes/FakeFiles';

export function SharedItemCard({ item }: { item: SharedItem }): ReactNode {
  return (
    <div className="card">
      {item.kind === 'text' && item.message}
      {item.kind === 'pdf' && <PdfPreview {...item} />}
      {item.kind === 'file' && (
        <a download={item.fileName} href={buildDataUrl(item)}>
          {item.fileName}
        </a>
      )}
    </div>
  );
}

function PdfPreview({ fileName, html }: SharedPdf): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  return (
    <>
      <iframe
        ref={frameRef}
        className="pdf"
        title={fileName}
        sandbox="allow-same-origin allow-modals"
        srcDoc={html}
      />
      <button onClick={() => frameRef.current?.contentWindow?.print()}>Save {fileName}.pdf</button>
    </>
  );
}

function buildDataUrl({ mimeType, content, encoding }: SharedFile): string {
  return encoding === 'base64'
    ? `data:${mimeType};base64,${content}`
    : `data:${mimeType},${encodeURIComponent(content)}`;
}
