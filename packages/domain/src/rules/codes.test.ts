import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatCode, parseCode } from './codes';

const seeded = { seed: 20270106, numRuns: 2_000 };
const id = '0194f3a2-7c1e-7d55-9a0b-3f6e1c2d4b5a';
const codes = fc.record({
  kind: fc.constantFrom('order', 'queue', 'table'),
  id: fc.uuid(),
  secret: fc.stringMatching(/^[0-9A-Z]{1,64}$/),
});

test('codes have the formats that the customer client relies on', () => {
  expect(
    (['queue', 'order', 'table'] as const).map((kind) => formatCode({ kind, id, secret: 'K7' })),
  ).toEqual([`q:${id}:K7`, `o:${id}:K7`, `t:${id}:K7`]);
});

test('a code is read back, also in another case or with spaces around it', () => {
  fc.assert(
    fc.property(codes, (code) => {
      const text = formatCode(code);
      for (const scanned of [text, text.toLowerCase(), ` ${text.toUpperCase()}\r\n`])
        expect(parseCode(scanned)).toEqual(code);
    }),
    seeded,
  );
});

test('a damaged code is either refused or read as what it now says', () => {
  fc.assert(
    fc.property(
      codes,
      fc.nat(60),
      fc.nat(3),
      fc.string({ unit: 'binary-ascii', maxLength: 3 }),
      (code, at, cut, noise) => {
        const text = formatCode(code);
        const damaged = text.slice(0, at) + noise + text.slice(at + cut);
        const parsed = parseCode(damaged);
        if (parsed)
          expect(formatCode(parsed).toLowerCase()).toBe(damaged.replace(/\s/g, '').toLowerCase());
      },
    ),
    seeded,
  );
});

test.each(['', 'https://example.com', `x:${id}:K7`, `q:${id}:`, 'q:1:K7', `q:${id}:K7:more`])(
  '%j is not a code',
  (scanned) => {
    expect(parseCode(scanned)).toBeNull();
  },
);
