import * as v from 'valibot';
import { certificateSchema } from '../../net/x509/certificate';
import { chainFaultSchema } from '../../net/x509/chain-faults';
import { verdictsSchema } from '../../net/x509/verdicts';

const connectionSchema = v.object({
  ip: v.string(),
  connectMs: v.number(),
  handshakeMs: v.number(),
  /** These three can be null after a rejected handshake. */
  tlsVersion: v.nullable(v.string()),
  cipher: v.nullable(v.string()),
  alpn: v.nullable(v.string()),
});

const inspectionSchema = v.object({
  /** The time that the dates were judged against, in milliseconds since the Unix epoch. */
  checkedAtMs: v.number(),
  verdicts: verdictsSchema,
  faults: v.array(chainFaultSchema),
  connection: connectionSchema,
  /** In the order that the server sent them. */
  chain: v.array(certificateSchema),
  /** Exceeds the length of `chain` when the server sent more than the limit. */
  sentCertificateCount: v.number(),
});

export const tlsResultSchema = v.object({
  host: v.string(),
  port: v.number(),
  /** Null until a certificate has arrived. */
  inspection: v.nullable(inspectionSchema),
});

export type TlsConnection = v.InferOutput<typeof connectionSchema>;
export type TlsInspection = v.InferOutput<typeof inspectionSchema>;
export type TlsResult = v.InferOutput<typeof tlsResultSchema>;
