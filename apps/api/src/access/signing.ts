import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';
import type { Context } from '../context';

/** A link stays the same within a window, so that caches work, and lasts one window more. */
const LINK_WINDOW_SECONDS = 30 * 60;

export interface LinkProof {
  expires?: string | undefined;
  signature?: string | undefined;
}

/** A hash that cannot be made, or guessed from, without the server's secret. */
export function keyedHash({ secret }: Pick<Context, 'secret'>, ...parts: string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}

export function isSameHash(a: string, b: string): boolean {
  const [left, right] = [Buffer.from(a), Buffer.from(b)];
  return left.length === right.length && timingSafeEqual(left, right);
}

const SEAL = { cipher: 'aes-256-gcm', nonceBytes: 12, tagBytes: 16 } as const;

const sealKey = (context: Pick<Context, 'secret'>): Buffer =>
  Buffer.from(keyedHash(context, 'seal'), 'base64url');

/** Text that a client can hand back, but neither read nor change. */
export function seal(context: Pick<Context, 'secret'>, text: string): string {
  const nonce = randomBytes(SEAL.nonceBytes);
  const cipher = createCipheriv(SEAL.cipher, sealKey(context), nonce);
  const parts = [nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()];
  return Buffer.concat(parts).toString('base64url');
}

/** Throws unless `seal` made it. */
export function unseal(context: Pick<Context, 'secret'>, sealed: string): string {
  const { cipher, nonceBytes, tagBytes: authTagLength } = SEAL;
  const bytes = Buffer.from(sealed, 'base64url');
  const nonce = bytes.subarray(0, nonceBytes);
  const decipher = createDecipheriv(cipher, sealKey(context), nonce, { authTagLength });
  decipher.setAuthTag(bytes.subarray(-authTagLength));
  const body = bytes.subarray(nonceBytes, -authTagLength);
  return Buffer.concat([decipher.update(body), decipher.final()]).toString();
}

/** The query string that opens `subject`, such as `photo:<id>`, for 30 to 60 minutes. */
export function signLink(context: Context, subject: string): string {
  const window = Math.floor(context.clock.now().getTime() / 1000 / LINK_WINDOW_SECONDS);
  const expires = String((window + 2) * LINK_WINDOW_SECONDS);
  return `expires=${expires}&signature=${keyedHash(context, 'link', subject, expires)}`;
}

export function isLinkValid(context: Context, subject: string, proof: LinkProof): boolean {
  const { expires = '', signature = '' } = proof;
  return (
    Number(expires) * 1000 > context.clock.now().getTime() &&
    isSameHash(signature, keyedHash(context, 'link', subject, expires))
  );
}
