import { plainText } from './text';

const PREFIXES = { order: 'o', queue: 'q', table: 't' } as const;
export type CodeKind = keyof typeof PREFIXES;

/** `id` is the order's for a pickup code, and the store's for the other two. */
export interface ScannedCode {
  kind: CodeKind;
  id: string;
  secret: string;
}

export function formatCode({ kind, id, secret }: ScannedCode): string {
  return `${PREFIXES[kind]}:${id}:${secret}`;
}

/** Secrets are upper case, so that a scanner or keyboard that changes case does no harm. */
export function normalizeSecret(secret: string): string {
  return plainText(secret).replace(/\s/g, '').toUpperCase();
}

export function parseCode(scanned: string): ScannedCode | null {
  const [, prefix, id, secret] =
    /^([A-Z]):([0-9A-F]{8}(?:-[0-9A-F]{4}){3}-[0-9A-F]{12}):([0-9A-Z]{1,64})$/.exec(
      normalizeSecret(scanned),
    ) ?? [];
  const kind = (Object.keys(PREFIXES) as CodeKind[]).find(
    (each) => PREFIXES[each] === prefix?.toLowerCase(),
  );
  return kind && id && secret ? { kind, id: id.toLowerCase(), secret } : null;
}

/** What to say of a scanned text that is another kind of code, or none. */
export function notAPickupCode(code: ScannedCode | null): string {
  return code ? `That is a ${code.kind} code, not a pickup code.` : 'That is not a pickup code.';
}
