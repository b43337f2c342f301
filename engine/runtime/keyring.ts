import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { and, eq, inArray } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { Database } from '../../db/client';
import { credentials } from '../../db/schema/accounts';
import type { EngineSettings } from '../settings';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export interface SealedCredential {
  keyId: string;
  sealedPassword: string;
}

/** Seals broker passwords with the first key and opens them with any. A copy opens under no other account. */
export class Keyring {
  constructor(private readonly keys: EngineSettings['credentialKeys']) {}

  get keyIds(): string[] {
    return this.keys.map(({ id }) => id);
  }

  seal(accountId: string, password: string): SealedCredential {
    const [{ id, key }] = this.keys;
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, key, nonce).setAAD(Buffer.from(accountId));
    const sealed = Buffer.concat([nonce, cipher.update(password), cipher.final(), cipher.getAuthTag()]);
    return { keyId: id, sealedPassword: sealed.toString('base64') };
  }

  open(accountId: string, { keyId, sealedPassword }: SealedCredential): string {
    const key = this.keys.find(({ id }) => id === keyId)?.key;
    if (!key) throw new Error(`CREDENTIAL_KEYS has no key "${keyId}"`);
    const sealed = Buffer.from(sealedPassword, 'base64');
    const decipher = createDecipheriv(CIPHER, key, sealed.subarray(0, NONCE_BYTES), {
      authTagLength: TAG_BYTES,
    })
      .setAAD(Buffer.from(accountId))
      .setAuthTag(sealed.subarray(-TAG_BYTES));
    return Buffer.concat([
      decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]).toString();
  }
}

/** Moves every password that an older key sealed to the current one, whichever engine runs its account. */
export async function resealCredentials(db: Database, keyring: Keyring, log: Logger): Promise<void> {
  const outdated = await db
    .select()
    .from(credentials)
    .where(inArray(credentials.keyId, keyring.keyIds.slice(1)));
  for (const { accountId, ...credential } of outdated) {
    try {
      await db
        .update(credentials)
        .set(keyring.seal(accountId, keyring.open(accountId, credential)))
        .where(
          and(
            eq(credentials.accountId, accountId),
            eq(credentials.sealedPassword, credential.sealedPassword),
          ),
        );
    } catch (error) {
      log.error({ err: error, accountId }, 'Could not move a password to the current key');
    }
  }
}
