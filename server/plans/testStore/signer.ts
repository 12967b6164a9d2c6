import { webcrypto } from 'node:crypto';
import { CompactSign, exportPKCS8, importPKCS8 } from 'jose';
import { RECEIPT_AUTHORITY_OID, RECEIPT_SIGNER_OID } from '../appStore/signedData';

export interface Signer {
  /** Base64 certificates: the signer's, its authority's and the root. */
  chain: [string, string, string];
  privateKey: string;
}

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);

/** A certificate chain shaped like the App Store's, under a new root. The options make faulty ones for tests. */
export async function createSigner({
  signerOid = RECEIPT_SIGNER_OID,
  authorityOid = RECEIPT_AUTHORITY_OID,
  authorityMaySign = true,
  notAfter = new Date('2200-01-01'),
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
    const keys = (await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify'])) as CryptoKeyPair;
    const marks = oid ? [new x509.Extension(oid, false, ASN1_NULL)] : [];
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
