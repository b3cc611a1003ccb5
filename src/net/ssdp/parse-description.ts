import { XMLParser } from 'fast-xml-parser';
import * as v from 'valibot';
import { parseUniqueName } from './message';

/** A gateway's description, the deepest real kind, nests nine elements. */
const MAX_ELEMENT_DEPTH = 20;

/** The root device of a UPnP description. The text is as sent, and not yet safe to display. */
export interface UpnpDescription {
  deviceType: string | null;
  friendlyName: string | null;
  manufacturer: string | null;
  modelName: string | null;
  uuid: string | null;
  mac: string | null;
}

const textSchema = v.fallback(v.nullable(v.pipe(v.string(), v.nonEmpty())), null);

const documentSchema = v.object({
  root: v.object({
    device: v.object({
      deviceType: textSchema,
      friendlyName: textSchema,
      manufacturer: textSchema,
      modelName: textSchema,
      UDN: textSchema,
      // Vendor extensions: Belkin's spelling, then Sonos's.
      macAddress: textSchema,
      MACAddress: textSchema,
    }),
  }),
});

function parseXml(xml: string): unknown {
  const parser = new XMLParser({
    removeNSPrefix: true,
    parseTagValue: false,
    maxNestedTags: MAX_ELEMENT_DEPTH,
    // Enables numeric character references, such as "&#39;" in a friendly name.
    htmlEntities: true,
  });
  try {
    return parser.parse(xml);
  } catch {
    return null;
  }
}

/** Returns null for a malformed document, and for one with a DTD, which could define entities. */
export function parseDescription(xml: string): UpnpDescription | null {
  if (/<!DOCTYPE/i.test(xml)) return null;
  const document = v.safeParse(documentSchema, parseXml(xml));
  if (!document.success) return null;
  const { UDN, macAddress, MACAddress, ...fields } = document.output.root.device;
  return { ...fields, uuid: parseUniqueName(UDN ?? undefined), mac: macAddress ?? MACAddress };
}
