import type { PickedFile } from './devices/files';

const UPLOAD_TIMEOUT_MS = 120_000;

interface UploadOptions {
  body: { file: Blob };
  bodySerializer: () => FormData;
  headers: Record<string, string>;
  timeout: number;
}

/**
 * Returns the options with which a generated call sends `file` as the form field "file". The
 * generated serializer would turn a phone's file reference, which is no real Blob, into JSON.
 */
export function buildUploadOptions({ formPart }: PickedFile): UploadOptions {
  const formData = new FormData();
  formData.append('file', formPart);
  return {
    body: { file: formPart },
    bodySerializer: () => formData,
    // Android refuses form data under axios's default content type.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
  };
}
