import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeGreeting } from './greeting';

const partArbitrary = fc.oneof(
  fc.uint8Array(),
  fc
    .oneof(
      fc.constantFrom('SSH-2.0-OpenSSH_9.2', '220 mail.example.com ESMTP', '\r\n', '\u001b[2J'),
      fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
    )
    .map((text) => new TextEncoder().encode(text)),
);

test('any greeting decodes to null or to one short, printable line', async () => {
  await fc.assert(
    fc.property(fc.array(partArbitrary), (parts) => {
      const greeting = decodeGreeting(Buffer.concat(parts));
      expect(greeting ?? 'none').toMatch(/^[^\p{Cc}\p{Cs}]{1,160}$/u);
    }),
  );
});
