import { type ReactNode, useRef, useState } from 'react';

import type { PreviewPhone } from '../PreviewPhone';
import { Panel } from './Panel';

/** The app beside the panel. A frame gives the app a phone's window size, and holds its sheets. */
export function Workbench(): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<PreviewPhone>();

  // The app's hidden scanner field would take the focus from the panel's field.
  function setAppInert(isInert: boolean): void {
    frameRef.current?.contentDocument?.body.toggleAttribute('inert', isInert);
  }

  return (
    <main className="workbench">
      <iframe
        ref={frameRef}
        className="phone"
        title="Thaan"
        src={location.pathname}
        onLoad={event => setPhone(event.currentTarget.contentWindow?.phone)}
      />
      <aside>{phone && <Panel phone={phone} onTypingChange={setAppInert} />}</aside>
    </main>
  );
}
