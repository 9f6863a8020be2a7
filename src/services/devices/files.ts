export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

export interface SharedPdf {
  /** Without the extension. */
  fileName: string;
  html: string;
}

/** Each call opens the share sheet, and resolves also when the user closes it. */
export interface Sharing {
  shareText: (message: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
  /** Renders the HTML on A4 pages. */
  sharePdf: (pdf: SharedPdf) => Promise<void>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  /** What `FormData.append` takes to upload the file. */
  formPart: Blob;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile: (kind: 'image' | 'spreadsheet') => Promise<PickedFile | null>;
}
