import { webcrypto } from 'node:crypto';
import { CompactSign, exportPKCS8, importPKCS8 } from 'jose';

export interface Signer {
  /** Base64 certificates: the signer's, its authority's and the root. */
  chain: [string, string, string];
  privateKey: string;
}

/** Apple's root signs many kinds of certificate. These extensions mark the ones that sign receipts. */
const RECEIPT_SIGNER_OID = '1.2.840.113635.100.6.11.1';
const RECEIPT_AUTHORITY_OID = '1.2.840.113635.100.6.2.1';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);

export const newKeyPair = async (): Promise<CryptoKeyPair> =>
  (await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify'])) as CryptoKeyPair;

/** A certificate chain shaped like the App Store's, under a new root. The options are for tests. */
export async function createSigner({
  signerOid = RECEIPT_SIGNER_OID,
  authorityOid = RECEIPT_AUTHORITY_OID,
  authorityMaySign = true,
  notAfter = new Date('2200-01-01'),
  keyPair = newKeyPair,
  /** Where to ask whether a certificate is revoked. */
  ocspUrl = '',
} = {}): Promise<Signer> {
  const x509 = await import('@peculiar/x509');
  const links = [
    { name: 'CN=Test store root', maySign: true },
    { name: 'CN=Test store authority', maySign: authorityMaySign, oid: authorityOid },
    { name: 'CN=Test store receipts', maySign: false, oid: signerOid },
  ];
  const chain: string[] = [];
  let issuer: { name: string; key: CryptoKey } | undefined;
  for (const { name, maySign, oid } of links) {
    const keys = await keyPair();
    const marks = oid ? [new x509.Extension(oid, false, ASN1_NULL)] : [];
    if (ocspUrl) marks.push(new x509.AuthorityInfoAccessExtension({ ocsp: [`${ocspUrl}/${chain.length}`] }));
    const certificate = await x509.X509CertificateGenerator.create({
      serialNumber: `0${chain.length + 1}`,
      subject: name,
      issuer: issuer?.name ?? name,
      notBefore: new Date('2000-01-01'),
      notAfter,
      publicKey: keys.publicKey,
      signingKey: issuer?.key ?? keys.privateKey,
      signingAlgorithm: ALGORITHM,
      extensions: [new x509.BasicConstraintsExtension(maySign, undefined, true), ...marks],
    });
    chain.unshift(certificate.toString('base64'));
    issuer = { name, key: keys.privateKey };
  }
  return { chain: chain as Signer['chain'], privateKey: await exportPKCS8(issuer!.key) };
}

export async function sign({ chain, privateKey }: Signer, payload: object): Promise<string> {
  return new CompactSign(Buffer.from(JSON.stringify(payload)))
    .setProtectedHeader({ alg: 'ES256', x5c: chain })
    .sign(await importPKCS8(privateKey, 'ES256'));
}
