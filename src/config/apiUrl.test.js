import { parseApiUrl } from './apiUrl';

const RELEASE_BUILD = { isDevelopmentBuild: false };
const DEVELOPMENT_BUILD = { isDevelopmentBuild: true };

test.each([
  ['https://api.example.com', 'https://api.example.com'],
  ['https://api.example.com/', 'https://api.example.com'],
  ['https://example.com:8443/rigwalk/', 'https://example.com:8443/rigwalk'],
  [' HTTPS://api.example.com ', 'https://api.example.com'],
])('normalizes %j to %j', (value, expectedUrl) => {
  expect(parseApiUrl(value, RELEASE_BUILD)).toBe(expectedUrl);
});

test('accepts http in a development build', () => {
  expect(parseApiUrl('http://192.168.1.20:4000', DEVELOPMENT_BUILD)).toBe(
    'http://192.168.1.20:4000',
  );
});

test('rejects http in a release build', () => {
  expect(() => parseApiUrl('http://api.example.com', RELEASE_BUILD)).toThrow(
    /EXPO_PUBLIC_API_URL must be an https URL .* received "http:\/\/api.example.com"/,
  );
});

test.each([
  undefined,
  '',
  'api.example.com',
  'https://',
  'wss://api.example.com',
  'https://user:password@api.example.com',
  'https://api.example.com?key=1',
])('rejects %j', (value) => {
  expect(() => parseApiUrl(value, DEVELOPMENT_BUILD)).toThrow('EXPO_PUBLIC_API_URL must be');
});
