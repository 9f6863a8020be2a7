import type {
  FilePicker,
  PickedFile,
  SharedFile,
  SharedPdf,
  Sharing,
} from '../../src/services/devices/files';
import { Emitter } from './Emitter';

export type SharedItem =
  | { kind: 'text'; message: string }
  | ({ kind: 'file' } & SharedFile)
  | ({ kind: 'pdf' } & SharedPdf);

export class FakeSharing implements Sharing {
  readonly items: SharedItem[] = [];
  readonly shareEvents = new Emitter<SharedItem>();

  readonly shareText = (message: string): Promise<void> =>
    this.recordItem({ kind: 'text', message });
  readonly shareFile = (file: SharedFile): Promise<void> =>
    this.recordItem({ kind: 'file', ...file });
  readonly sharePdf = (pdf: SharedPdf): Promise<void> => this.recordItem({ kind: 'pdf', ...pdf });

  private recordItem(item: SharedItem): Promise<void> {
    this.items.push(item);
    this.shareEvents.emit(item);
    return Promise.resolve();
  }
}

export class FakeFilePicker implements FilePicker {
  /** What the user picks next. Null cancels. */
  nextFile: PickedFile | null = null;

  readonly pickFile = (): Promise<PickedFile | null> => Promise.resolve(this.nextFile);
}
