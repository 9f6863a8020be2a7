import { pick } from '@react-native-documents/picker';

import { formDataBodySerializer } from '../services/generated/client';
import { filePicker } from './filePicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  types: {},
}));

// Node's FormData does not know React Native's file parts.
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

test('the generated client uploads a picked file from its URI', async () => {
  pick.mockResolvedValue([{ uri: 'content://logo', name: 'logo.png', type: 'image/png', size: 9 }]);

  const file = await filePicker.pickFile('image');

  const [part] = formDataBodySerializer.bodySerializer({ file: file.formPart }).getParts();
  expect(part.uri).toBe('content://logo');
  expect(part.headers).toEqual({
    'content-disposition': 'form-data; name="file"; filename="logo.png"',
    'content-type': 'image/png',
  });
});

test('cancelling resolves to null', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  await expect(filePicker.pickFile('image')).resolves.toBeNull();
});

test('any other failure is rethrown', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(filePicker.pickFile('image')).rejects.toEqual({ code: 'NULL_PRESENTER' });
});
