import { resolveApiUrl } from './apiUrl';

afterEach(() => jest.restoreAllMocks());

test('a debug build without API_URL uses the development server', () => {
  expect(resolveApiUrl(undefined)).toBe('http://127.0.0.1:8000');
});

test.each([undefined, 'http://thaan.invalid'])('a release build refuses API_URL=%s', apiUrl => {
  jest.replaceProperty(globalThis, '__DEV__', false);

  expect(() => resolveApiUrl(apiUrl)).toThrow('needs an https API_URL');
});

test('a trailing slash is removed', () => {
  expect(resolveApiUrl('https://thaan.invalid/api/')).toBe('https://thaan.invalid/api');
});
