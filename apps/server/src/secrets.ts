import { createHmac, hash, randomBytes, randomInt } from 'node:crypto';

// No 0, 1, I or O, since a code may be read aloud or typed.
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

/** The secret part of a pickup, table or queue code. */
export function newCode(): string {
  return Array.from({ length: 12 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

export type TokenKind = 'account' | 'customer' | 'display';

/** The prefix tells a socket which kind of caller to look for. */
export function newToken(kind: TokenKind): { token: string; tokenHash: string } {
  const token = `${kind}_${randomBytes(32).toString('base64url')}`;
  return { token, tokenHash: digest(token) };
}

/** The same for the same holder and record, so that a retry can be answered without storing it. */
export function derivedToken(
  kind: TokenKind,
  holderToken: string,
  recordId: string,
): { token: string; tokenHash: string } {
  const token = `${kind}_${createHmac('sha256', holderToken).update(recordId).digest('base64url')}`;
  return { token, tokenHash: digest(token) };
}

export function isTokenOf(kind: TokenKind, token: string): boolean {
  return token.startsWith(`${kind}_`);
}

export function digest(content: string | Buffer): string {
  return hash('sha256', content, 'base64url');
}
