import { generateKeyPairSync, randomBytes } from 'node:crypto';
import forge from 'node-forge';
import { DAY } from '../src/infra/clock.ts';

const { pki, md } = forge;
const AUTHORITY = [{ name: 'commonName', value: 'Test authority' }];
const IP_ADDRESS = 7;

const newKeys = () =>
  generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });

/** A certificate authority that lives as long as the test. */
export function newAuthority() {
  const [own, servers] = [newKeys(), newKeys()];

  function sign(publicKey: string, subject: object[], extension: object, endsInMs: number): string {
    const certificate = pki.createCertificate();
    certificate.publicKey = pki.publicKeyFromPem(publicKey);
    certificate.serialNumber = `01${randomBytes(8).toString('hex')}`;
    certificate.validity.notBefore = new Date(Date.now() - 2 * DAY);
    certificate.validity.notAfter = new Date(Date.now() + endsInMs);
    certificate.setSubject(subject);
    certificate.setIssuer(AUTHORITY);
    certificate.setExtensions([extension]);
    certificate.sign(pki.privateKeyFromPem(own.privateKey), md.sha256.create());
    return pki.certificateToPem(certificate);
  }

  return {
    ca: sign(own.publicKey, AUTHORITY, { name: 'basicConstraints', cA: true }, DAY),
    issue: ({ ip = '127.0.0.1', endsInMs = DAY } = {}) => ({
      key: servers.privateKey,
      cert: sign(
        servers.publicKey,
        [{ name: 'commonName', value: 'Mock' }],
        { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS, ip }] },
        endsInMs,
      ),
    }),
  };
}
