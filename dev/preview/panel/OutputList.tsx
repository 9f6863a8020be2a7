import { type ReactNode, useEffect, useState } from 'react';

import type { LocalNotification } from '../../../src/services/devices/notifications';
import { decodeEscPos, type PrintedPage } from '../../fakes/escPosDecoder';
import type { FakeDevices } from '../../fakes/FakeDevices';
import type { SharedItem } from '../../fakes/FakeFiles';
import { Printout } from './Printout';
import { SharedItemCard } from './SharedItemCard';

type Output =
  | { kind: 'printout'; page: PrintedPage }
  | { kind: 'notification'; notification: LocalNotification }
  | SharedItem;

const MAX_OUTPUT_COUNT = 60;

interface OutputListProps {
  devices: FakeDevices;
  onScan: (code: string) => void;
}

/** What has left the app, newest first. */
export function OutputList({ devices, onScan }: OutputListProps): ReactNode {
  const [outputs, setOutputs] = useState<{ id: number; output: Output }[]>([]);

  useEffect(() => {
    const addOutput = (output: Output): void =>
      setOutputs(current =>
        [{ id: (current[0]?.id ?? 0) + 1, output }, ...current].slice(0, MAX_OUTPUT_COUNT),
      );
    const subscriptions = [
      devices.sharing.shareEvents.subscribe(addOutput),
      devices.notifier.displayEvents.subscribe(notification =>
        addOutput({ kind: 'notification', notification }),
      ),
      devices.printerTransport.jobEvents.subscribe(bytes =>
        decodeEscPos(bytes).forEach(page => addOutput({ kind: 'printout', page })),
      ),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [devices]);

  function renderOutput(output: Output): ReactNode {
    if (output.kind === 'printout') return <Printout page={output.page} onScan={onScan} />;
    if (output.kind !== 'notification') return <SharedItemCard item={output} />;
    const { title, body, data } = output.notification;
    return (
      <button className="notification" onClick={() => devices.notifier.taps.emit(data)}>
        {title} <small>{body}</small>
      </button>
    );
  }

  if (outputs.length === 0) return <p>Nothing yet.</p>;
  return (
    <ul>
      {outputs.map(({ id, output }) => (
        <li key={id}>{renderOutput(output)}</li>
      ))}
    </ul>
  );
}
