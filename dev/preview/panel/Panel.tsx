import { type ReactNode, type SubmitEvent, useRef } from 'react';

import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import accounts from '../../accounts.json';
import type { PreviewPhone } from '../PreviewPhone';
import { OutputList } from './OutputList';

interface PanelProps {
  phone: PreviewPhone;
  onTypingChange: (isTyping: boolean) => void;
}

export function Panel({ phone, onTypingChange }: PanelProps): ReactNode {
  const { camera, printerTransport } = phone.devices;
  const codeRef = useRef<HTMLInputElement>(null);
  const command = useAsyncAction((runCommand: () => Promise<void>) => runCommand());
  const scanCode = (code: string): void => command.run(() => phone.scanCode(code));
  const faults: Record<string, (isActive: boolean) => void> = {
    Offline: isActive => phone.network.setOnline(!isActive),
    'Printer off': isActive => (printerTransport.isSwitchedOn = !isActive),
    'Camera denied': isActive => (camera.isPermitted = !isActive),
  };

  function submitCode(event: SubmitEvent): void {
    event.preventDefault();
    codeRef.current?.blur();
    scanCode(codeRef.current?.value ?? '');
  }

  return (
    <>
      <h1>Thaan preview</h1>
      <p>The real app and server, with a stand-in camera, printer and share sheet.</p>
      <h2>Sign in as</h2>
      <div className="controls">
        {accounts.map(account => (
          <button key={account.email} onClick={() => command.run(() => phone.signIn(account))}>
            {account.role} <small>{account.displayName}</small>
          </button>
        ))}
      </div>
      <h2>Scan a code</h2>
      <form className="controls" onSubmit={submitCode}>
        <input
          ref={codeRef}
          required
          type="text"
          aria-label="Code"
          placeholder="A barcode or roll number, such as R-0002"
          onFocus={() => onTypingChange(true)}
          onBlur={() => onTypingChange(false)}
        />
        <button>Scan</button>
      </form>
      {command.error !== null && <p role="alert">{(command.error as Error).message}</p>}
      <h2>Faults</h2>
      <div className="controls">
        {Object.entries(faults).map(([label, setFault]) => (
          <label key={label}>
            <input type="checkbox" onChange={event => setFault(event.target.checked)} /> {label}
          </label>
        ))}
      </div>
      <h2>Printed, shared and notified</h2>
      <OutputList devices={phone.devices} onScan={scanCode} />
    </>
  );
}
