import { generateKeyPairSync, sign } from 'node:crypto';

import { KJUR } from 'jsrsasign';

/** Apple's library requires these marker extensions. */
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = '0500';

type Identity = ReturnType<typeof createIdentity>;

function createIdentity(commonName: string) {
  const keyPair = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  return { name: { str: `/CN=${commonName}` }, ...keyPair };
}

function issueCertificate(
  subject: Identity,
  issuer: Identity,
  extensions: { extname: string; cA?: boolean; extn?: string }[],
): Buffer {
  const certificate = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    subject: subject.name,
    issuer: issuer.name,
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: subject.publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer.privateKey,
  });
  return Buffer.from(certificate.getEncodedHex(), 'hex');
}

export function encodeJwsSegment(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Generates a certificate chain shaped like the App Store's, and signs payloads with its leaf. */
export function createAppleSigner() {
  const root = createIdentity('Test Root');
  const intermediate = createIdentity('Test Intermediate');
  const leaf = createIdentity('Test Leaf');
  const authorityExtension = { extname: 'basicConstraints', cA: true };
  const rootCertificate = issueCertificate(root, root, [authorityExtension]);
  const x5c = [
    issueCertificate(leaf, intermediate, [{ extname: LEAF_OID, extn: ASN1_NULL }]),
    issueCertificate(intermediate, root, [
      authorityExtension,
      { extname: INTERMEDIATE_OID, extn: ASN1_NULL },
    ]),
    rootCertificate,
  ].map((certificate) => certificate.toString('base64'));

  function signPayload(payload: object): string {
    const content = `${encodeJwsSegment({ alg: 'ES256', x5c })}.${encodeJwsSegment(payload)}`;
    const signature = sign('sha256', Buffer.from(content), {
      key: leaf.privateKey,
      dsaEncoding: 'ieee-p1363',
    });
    return `${content}.${signature.toString('base64url')}`;
  }

  return { rootCertificate, x5c, signPayload };
}
