import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { findTool } from '../../src/tools/registry';
import { expectReadableEntry } from './expectations';
import { createCorruption } from './peer-faults';
import { createSimulatedPhone } from './simulated-phone';
import { TOOL_CASES } from './tool-cases';

/** The tools whose whole result comes from parsing replies. */
const TOOL_IDS = ['dns', 'rdns', 'whois', 'publicip', 'tls', 'http', 'health'];

/** An edit applies to every message whose index is congruent to its own. */
const MESSAGE_CYCLE_LENGTH = 4;

const editArbitrary = fc.record({
  messageIndex: fc.nat(MESSAGE_CYCLE_LENGTH - 1),
  position: fc.noBias(fc.nat(1000)),
  byte: fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('09-":\\\n\0'))),
});

vi.useFakeTimers();

test('a run whose replies have a few wrong bytes is saved, and reads as plain text', async () => {
  const edits = fc.array(editArbitrary, { minLength: 1, maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...TOOL_IDS), edits, async (toolId, byteEdits) => {
      const tool = findTool(toolId)!;
      const phone = await createSimulatedPhone();
      let messageCount = 0;
      phone.setPeerFault(
        createCorruption((message) => {
          const bytes = Uint8Array.from(message);
          for (const { messageIndex, position, byte } of byteEdits) {
            if (messageIndex === messageCount % MESSAGE_CYCLE_LENGTH)
              bytes[position % bytes.length] = byte;
          }
          messageCount += 1;
          return bytes;
        }),
      );

      const { entry, saveError } = await phone.runTool(tool, TOOL_CASES[toolId]!.values);

      expect(saveError).toBeNull();
      expectReadableEntry(tool, entry);
    }),
  );
});
