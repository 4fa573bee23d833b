import { setUpTestCertificate } from '../test/support/testCertificate.js';
import { readConfig } from './config.js';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://rigwalk@127.0.0.1/rigwalk',
  JWT_SECRET: 'x'.repeat(32),
  TRUST_PROXY: 'loopback',
};

const tlsFiles = setUpTestCertificate();

function readConfigWith(variables) {
  return readConfig({ ...VALID_ENVIRONMENT, ...variables });
}

test('defaults to port 3000 on all interfaces', () => {
  expect(readConfigWith({ HOST: '', PORT: '' })).toMatchObject({ host: undefined, port: 3000 });
});

test.each([
  ['loopback, 10.0.0.0/8', 'loopback, 10.0.0.0/8'],
  ['2', 2],
  ['true', true],
])('parses TRUST_PROXY=%s as %j', (text, expectedValue) => {
  expect(readConfigWith({ TRUST_PROXY: text }).trustProxy).toBe(expectedValue);
});

test.each([
  [{ DATABASE_URL: undefined }, /^DATABASE_URL .* received no value$/],
  [{ DATABASE_URL: 'mysql://user:secret@host/db' }, /received a value with another scheme$/],
  [{ JWT_SECRET: undefined }, /^JWT_SECRET .* received 0$/],
  [{ JWT_SECRET: 'x'.repeat(31) }, /^JWT_SECRET must have at least 32 characters, received 31$/],
  [{ PORT: 'abc' }, /^PORT .* received "abc"$/],
  [{ PORT: '65536' }, /^PORT .* received "65536"$/],
  [{ TRUST_PROXY: 'yes' }, /^TRUST_PROXY .* received "yes"$/],
  [{ TLS_KEY_FILE: 'key.pem' }, /received no TLS_CERT_FILE$/],
  [{ TLS_CERT_FILE: 'missing.pem', TLS_KEY_FILE: 'key.pem' }, /^TLS_CERT_FILE .*missing\.pem/],
])('rejects %p', (variables, expectedMessage) => {
  expect(() => readConfigWith(variables)).toThrow(expectedMessage);
});

test.each([undefined, '', 'false', '0'])('requires TLS files when TRUST_PROXY is %p', (text) => {
  expect(() => readConfigWith({ TRUST_PROXY: text })).toThrow(/^TLS is required/);
});

test('rejects a certificate and key that are swapped', () => {
  const variables = { TLS_CERT_FILE: tlsFiles.keyPath, TLS_KEY_FILE: tlsFiles.certificatePath };

  expect(() => readConfigWith(variables)).toThrow('must be a PEM certificate and its private key');
});
