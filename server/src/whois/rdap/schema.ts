import * as v from 'valibot';

// Servers depart from RFC 9083 in small ways, so a malformed member is dropped and the rest is kept.
const lenientString = v.fallback(v.nullable(v.string()), null);

function createLenientArray<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Item[]> {
  return v.fallback(
    v.pipe(
      v.array(v.fallback(v.nullable(itemSchema), null)),
      v.transform((items) => items.filter((item): item is Item => item !== null)),
    ),
    [],
  );
}

/** A jCard (RFC 7095) is ["vcard", [[name, parameters, type, value], ...]]. */
const jCardSchema = v.pipe(
  v.tuple([
    v.string(),
    createLenientArray(
      v.tuple([v.string(), v.unknown(), v.unknown(), v.union([v.string(), v.array(v.string())])]),
    ),
  ]),
  v.transform(([, properties]) =>
    properties.map(([name, , , value]) => ({ name, value: [value].flat().join(' ') })),
  ),
);

const remarksSchema = createLenientArray(
  v.object({
    title: lenientString,
    type: lenientString,
    description: createLenientArray(v.string()),
  }),
);

const entitySchema = v.object({
  handle: lenientString,
  roles: createLenientArray(v.string()),
  vcardArray: v.fallback(jCardSchema, []),
  remarks: remarksSchema,
});

/** The members of domain, IP network and error responses that the lookup reads. */
export const rdapDocumentSchema = v.object({
  errorCode: v.fallback(v.nullable(v.number()), null),
  status: createLenientArray(v.string()),
  events: createLenientArray(v.object({ eventAction: v.string(), eventDate: v.string() })),
  links: createLenientArray(v.object({ rel: v.string(), href: v.string(), type: lenientString })),
  // Two levels are enough: the abuse contact is nested in the registrar or the owner.
  entities: createLenientArray(
    v.object({ ...entitySchema.entries, entities: createLenientArray(entitySchema) }),
  ),
  remarks: remarksSchema,
  // RFC 9537.
  redacted: createLenientArray(
    v.object({ name: v.object({ type: lenientString, description: lenientString }) }),
  ),

  ldhName: lenientString,
  unicodeName: lenientString,
  nameservers: createLenientArray(v.object({ ldhName: v.string() })),
  secureDNS: v.fallback(v.nullable(v.object({ delegationSigned: v.boolean() })), null),

  name: lenientString,
  startAddress: lenientString,
  endAddress: lenientString,
  country: lenientString,
  type: lenientString,
});

export type RdapDocument = v.InferOutput<typeof rdapDocumentSchema>;
export type RdapEntity = v.InferOutput<typeof entitySchema>;
