import { X509Certificate } from 'node:crypto';
import { compactVerify, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import { HttpError } from '../../http/errors';

/** Apple's root signs many kinds of certificate. These extensions mark the ones that sign receipts. */
export const RECEIPT_SIGNER_OID = '1.2.840.113635.100.6.11.1';
export const RECEIPT_AUTHORITY_OID = '1.2.840.113635.100.6.2.1';

export const milliseconds = z.number().min(0).max(Date.UTC(9000, 0));

const chainSchema = z.tuple([z.string(), z.string(), z.string()]);
/** A signed download names its moment of signing differently. */
const signedAtSchema = z.union([
  z.object({ signedDate: milliseconds }).transform(({ signedDate }) => signedDate),
  z.object({ receiptCreationDate: milliseconds }).transform(({ receiptCreationDate }) => receiptCreationDate),
]);

export const notGenuine = (): HttpError =>
  new HttpError(400, 'The store couldn’t confirm that purchase. Your plan hasn’t changed.');

const isSignedBy = (certificate: X509Certificate, issuer: X509Certificate): boolean =>
  issuer.ca && certificate.issuer === issuer.subject && certificate.verify(issuer.publicKey);

const isValidAt = (certificate: X509Certificate, time: number): boolean =>
  Date.parse(certificate.validFrom) <= time && time <= Date.parse(certificate.validTo);

async function hasExtension(certificate: X509Certificate, oid: string): Promise<boolean> {
  // Loaded late, as it would add to every start of the server.
  const x509 = await import('@peculiar/x509');
  return new x509.X509Certificate(certificate.toString()).getExtension(oid) !== null;
}

async function verify<Issuer extends { root: X509Certificate }>(jws: string, issuers: Issuer[]) {
  const [leafText, authorityText] = chainSchema.parse(decodeProtectedHeader(jws).x5c);
  const leaf = new X509Certificate(Buffer.from(leafText, 'base64'));
  const authority = new X509Certificate(Buffer.from(authorityText, 'base64'));
  // The root that comes in the header is the sender's claim, so only our own copy is used.
  const issuer = issuers.find(({ root }) => isSignedBy(authority, root));
  if (!issuer || !isSignedBy(leaf, authority)) throw notGenuine();

  const { payload: bytes } = await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  const payload: unknown = JSON.parse(Buffer.from(bytes).toString());
  const signedAt = signedAtSchema.parse(payload);
  const isFit =
    [leaf, authority, issuer.root].every((certificate) => isValidAt(certificate, signedAt)) &&
    (await hasExtension(leaf, RECEIPT_SIGNER_OID)) &&
    (await hasExtension(authority, RECEIPT_AUTHORITY_OID));
  if (!isFit) throw notGenuine();
  return { issuer, payload };
}

/** The payload of an App Store JWS, and which of `issuers` its certificates lead to. */
export async function openSigned<Issuer extends { root: X509Certificate }, Schema extends z.ZodType>(
  jws: string,
  issuers: Issuer[],
  schema: Schema,
): Promise<{ issuer: Issuer; payload: z.output<Schema> }> {
  try {
    const { issuer, payload } = await verify(jws, issuers);
    return { issuer, payload: schema.parse(payload) };
  } catch {
    throw notGenuine();
  }
}
