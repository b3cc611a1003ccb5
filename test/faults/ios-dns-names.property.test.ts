import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import type { RawNetProbeModule } from '../../modules/net-probe/src/raw-module';
import { querySystemDns } from '../../modules/net-probe/src/system-dns';
import { decodeMessage } from '../../src/net/dns/message';
import { encodeName } from '../../src/net/dns/name';

const QUESTION = { name: 'example.com', recordType: 1, timeoutMs: 1000 };

const labelArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...'a-046.\\ \n'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  ),
  minLength: 1,
  maxLength: 15,
});

/** The presentation format in which the iOS resolver reports a record's name. */
function escapeLabel(label: string): string {
  return label
    .replace(/[.\\]/g, '\\$&')
    .replace(/[\0- ]/g, (character) => `\\${String(character.charCodeAt(0)).padStart(3, '0')}`);
}

test('any name that iOS reports reaches the decoder with the same labels', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(labelArbitrary, { minLength: 1, maxLength: 4 }), async (labels) => {
      const name = `${labels.map(escapeLabel).join('.')}.`;
      const records = [{ name, recordType: 1, ttl: 60, data: Uint8Array.of(192, 0, 2, 1) }];
      const shell: Partial<RawNetProbeModule> = {
        querySystemDns: async () => ({ records, responseCode: 0, elapsedMs: 1 }),
        cancelCall: async () => undefined,
      };

      const { message } = await querySystemDns(shell as RawNetProbeModule, QUESTION);

      const labelBytes = labels.flatMap((label) => [
        Buffer.byteLength(label),
        ...Buffer.from(label),
      ]);
      expect(encodeName(decodeMessage(message)!.answers[0]!.name)).toEqual([...labelBytes, 0]);
    }),
  );
});
