import { hash as digest, randomBytes } from 'node:crypto';
import { normalized } from '@cms/contract/text';
import { hash, verify } from '@node-rs/argon2';

export const newToken = () => randomBytes(32).toString('base64url');

/** Tokens are long and random, so a fast hash is enough to make a stolen table useless. */
export const hashToken = (token: string) => digest('sha256', token, 'base64url');

// Keyboards differ in how they compose an accented letter.
export const hashPassword = (password: string) => hash(normalized(password));

let decoyHash: Promise<string> | undefined;

/** Takes as long without a stored hash as with one, so that timing does not tell which accounts exist. */
export async function passwordMatches(storedHash: string | null | undefined, password: string): Promise<boolean> {
  decoyHash ??= hashPassword(newToken());
  const decoy = await decoyHash;
  return verify(storedHash ?? decoy, normalized(password));
}
