import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addDays } from 'date-fns/addDays';
import forge from 'node-forge';

const IP_ADDRESS_NAME_TYPE = 7;

function createSelfSignedCertificate() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const subject = [{ name: 'commonName', value: 'Rigwalk test' }];
  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.publicKeyFromPem(publicKey);
  certificate.validity.notAfter = addDays(Date.now(), 1);
  certificate.setSubject(subject);
  certificate.setIssuer(subject);
  certificate.setExtensions([
    { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] },
  ]);
  certificate.sign(forge.pki.privateKeyFromPem(privateKey), forge.md.sha256.create());
  return { certificatePem: forge.pki.certificateToPem(certificate), keyPem: privateKey };
}

/**
 * Writes a self-signed certificate for 127.0.0.1 for the tests of one file.
 * The returned object has certificatePem, certificatePath and keyPath once the tests start.
 */
export function setUpTestCertificate() {
  const tlsFiles = {};
  let directory;

  beforeAll(() => {
    const { certificatePem, keyPem } = createSelfSignedCertificate();
    directory = mkdtempSync(path.join(tmpdir(), 'rigwalk-tls-'));
    tlsFiles.certificatePem = certificatePem;
    tlsFiles.certificatePath = path.join(directory, 'certificate.pem');
    tlsFiles.keyPath = path.join(directory, 'key.pem');
    writeFileSync(tlsFiles.certificatePath, certificatePem);
    writeFileSync(tlsFiles.keyPath, keyPem);
  });
  afterAll(() => rmSync(directory, { recursive: true }));

  return tlsFiles;
}
