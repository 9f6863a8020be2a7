import type { PickedFile } from './devices/files';

const UPLOAD_TIMEOUT_MS = 120_000;

interface UploadOptions {
  body: { file: Blob };
  headers: Record<string, string>;
  timeout: number;
}

/** Returns the options with which a generated call sends a picked file as the form field "file". */
export function buildUploadOptions({ formPart }: PickedFile): UploadOptions {
  return {
    body: { file: formPart },
    // Android refuses form data under axios's default content type.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
  };
}
