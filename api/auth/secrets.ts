import { createHash } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

/** The library's algorithm is Argon2id; the cost is OWASP's. */
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// Keyboards differ in how they compose a letter such as "é".
const composed = (secret: string) => secret.normalize('NFKC');

/** For what can be guessed: passwords and one-time codes. */
export const slowHash = (secret: string): Promise<string> => hash(composed(secret), COST);

/** Takes as long when there is no hash, so that the time does not tell which addresses are known. */
export async function matchesHash(stored: string | null | undefined, secret: string): Promise<boolean> {
  if (stored) return verify(stored, composed(secret));
  await slowHash(secret);
  return false;
}

/** For what has to be looked up by its hash. */
export const fastHash = (text: string): string => createHash('sha256').update(text).digest('base64url');
