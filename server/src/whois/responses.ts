import {
  MAX_FIELD_LENGTH,
  MAX_REPLY_TEXT_LENGTH,
  type WhoisFailure,
  type WhoisRecord,
  type WhoisReply,
  type WhoisResponse,
} from '../../../src/wire/whois';
import { removeUnsafeCharacters } from './values';

const TRUNCATION_MARK = '\n…';

export function createFailure(
  outcome: WhoisFailure['outcome'],
  retryAfterSeconds: number | null = null,
): WhoisFailure {
  return { outcome, retryAfterSeconds };
}

export function createReply(
  protocol: WhoisReply['protocol'],
  server: string,
  text: string,
): WhoisReply {
  const boundedText =
    text.length > MAX_REPLY_TEXT_LENGTH
      ? text.slice(0, MAX_REPLY_TEXT_LENGTH - TRUNCATION_MARK.length) + TRUNCATION_MARK
      : text;
  return {
    protocol,
    server: server.slice(0, MAX_FIELD_LENGTH),
    text: removeUnsafeCharacters(boundedText).trimEnd(),
  };
}

/**
 * A domain's registry is authoritative, and its registrar only fills the gaps. For a network, the
 * referred registry holds the more specific record.
 */
function mergeRecords(first: WhoisRecord, referred: WhoisRecord): WhoisRecord {
  if (first.kind === 'network' || referred.kind === 'network') return referred;
  const owner = first.owner ?? referred.owner;
  return {
    ...first,
    owner,
    isOwnerRedacted: owner === null && (first.isOwnerRedacted || referred.isOwnerRedacted),
    registrar: first.registrar ?? referred.registrar,
    createdOn: first.createdOn ?? referred.createdOn,
    updatedOn: first.updatedOn ?? referred.updatedOn,
    expiresOn: first.expiresOn ?? referred.expiresOn,
    nameServers: first.nameServers.length > 0 ? first.nameServers : referred.nameServers,
    statuses: first.statuses.length > 0 ? first.statuses : referred.statuses,
    isDnssecSigned: first.isDnssecSigned ?? referred.isDnssecSigned,
    abuseEmail: first.abuseEmail ?? referred.abuseEmail,
  };
}

/**
 * Combines `first` with the response of the server that it referred to. When the referral fails, a
 * domain's record still stands, but a network's describes only the other registry's whole block.
 */
export function mergeReferral(first: WhoisResponse, referred: WhoisResponse): WhoisResponse {
  if (first.outcome !== 'registered') return referred;
  if (referred.outcome !== 'registered') return first.record.kind === 'domain' ? first : referred;
  return {
    ...first,
    record: mergeRecords(first.record, referred.record),
    replies: [...first.replies, ...referred.replies],
  };
}
