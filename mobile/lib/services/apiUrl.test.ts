import { parseApiUrl } from './apiUrl';

test('accepts an https address and removes its trailing slash', () => {
  expect(parseApiUrl('https://example.com/api/')).toBe('https://example.com/api');
});

test.each([
  'http://example.com',
  'http://127.0.0.1:8080',
  'https://',
  'example.com',
  '',
  undefined,
])('refuses %p', (value) => {
  expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
});
