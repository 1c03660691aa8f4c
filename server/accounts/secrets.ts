import {createHash, randomBytes} from 'node:crypto';

export const randomSecret = (bytes: number = 32): string =>
  randomBytes(bytes).toString('base64url');

/** What is stored in place of a secret. It is also PKCE's S256 challenge of a verifier. */
export const digestOf = (secret: string): string =>
  createHash('sha256').update(secret).digest('base64url');
