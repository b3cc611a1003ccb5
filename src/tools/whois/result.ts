import * as v from 'valibot';
import { whoisAnswerSchema, type WhoisRecord } from '../../wire/whois';

export const whoisResultSchema = v.object({
  answer: v.nullable(whoisAnswerSchema),
  /** Calendar days from the run to the domain's expiry: negative after it, null if unpublished. */
  daysLeft: v.nullable(v.number()),
});

export type WhoisResult = v.InferOutput<typeof whoisResultSchema>;

export function getRecord({ answer }: WhoisResult): WhoisRecord | null {
  return answer?.outcome === 'registered' ? answer.record : null;
}
