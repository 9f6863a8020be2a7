import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';

import type { FilePicker, PickedFile } from '../services/devices/files';

const FILE_TYPES = {
  image: [types.images],
  // Some Android apps save a CSV file as plain text.
  spreadsheet: [types.csv, types.xlsx, types.plainText].flat(),
};

function buildPickedFile({ uri, name, type, size }: DocumentPickerResponse): PickedFile {
  const fileName = name ?? 'upload';
  // The generated client appends only a Blob as a file; React Native uploads a part from its `uri`.
  const blob = new Blob([], { type: type ?? 'application/octet-stream', lastModified: 0 });
  const formPart = Object.assign(blob, { uri, name: fileName });
  return { name: fileName, byteCount: size ?? 0, formPart };
}

export const filePicker: FilePicker = {
  async pickFile(kind) {
    try {
      const [document] = await pick({ type: FILE_TYPES[kind] });
      return buildPickedFile(document);
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
