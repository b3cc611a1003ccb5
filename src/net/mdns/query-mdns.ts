import type {
  Cancellable,
  Datagram,
  ProbePrimitives,
  ReceivedDatagram,
  UdpRequest,
} from '../../ports/probe-primitives';
import { sleep } from '../abort';
import { splitIntoChunks } from '../chunks';
import { encodeQuery, type QueryQuestion } from '../dns/query';
import { runTaskGroup } from '../task-group';
import { parseMdnsResponse, ResponderRecords } from './responder-records';

export const MDNS_GROUP_IP = '224.0.0.251';
export const MDNS_PORT = 5353;
/** What `queryMdns` has open at most: one socket for the queries and one for follow-ups. */
export const MDNS_SOCKET_COUNT = 2;

/** A query repeats once, since Wi-Fi does not retransmit multicast frames. */
const RETRY_DELAY_MS = 350;
/** Avahi's reply to an ephemeral port repeats the questions and holds only 512 bytes in all. */
const MAX_QUESTIONS_PER_DATAGRAM = 4;
/** Responders may delay an answer by 120 ms (RFC 6762, section 6). */
const FOLLOW_UP_INTERVAL_MS = 250;
/** Enough for type, instance and address follow-ups after an answer that arrives last. */
const MAX_EXTRA_ROUND_COUNT = 3;
const MAX_ATTEMPTS_PER_QUESTION = 2;
/** Caps the traffic that responders can provoke at 512 datagrams a second. */
const MAX_FOLLOW_UPS_PER_ROUND = 128;
const MAX_RESPONDER_COUNT = 1024;
/** Bounds the parsing that a flood can cause. Further datagrams are ignored. */
const MAX_RESPONSES_PER_RESPONDER = 200;
/** RFC 6762, section 17. */
const MAX_RESPONSE_BYTES = 9000;

export interface MdnsQuery {
  /** `MDNS_GROUP_IP`, or one host. */
  ip: string;
  questions: QueryQuestion[];
}

export interface MdnsRequest extends Cancellable {
  queries: MdnsQuery[];
  durationMs: number;
  interfaceName?: string;
  /** Called after each batch of responses that added to a responder's records. */
  onRecords?: (responder: ResponderRecords) => void;
}

export function createMdnsDatagrams({ ip, questions }: MdnsQuery): Datagram[] {
  return splitIntoChunks(questions, MAX_QUESTIONS_PER_DATAGRAM).map((chunk) => ({
    ip,
    port: MDNS_PORT,
    bytes: encodeQuery(chunk),
  }));
}

/**
 * Sends one-shot queries from an ephemeral port, which responders answer by unicast (RFC 6762,
 * section 6.7), and asks each responder for the records that its answers leave out.
 */
export async function queryMdns(
  primitives: Pick<ProbePrimitives, 'exchangeDatagrams'>,
  { queries, durationMs, interfaceName, onRecords, signal: parentSignal }: MdnsRequest,
): Promise<ResponderRecords[]> {
  const queriedIps = new Set(queries.map(({ ip }) => ip));
  const isMulticast = queriedIps.has(MDNS_GROUP_IP);
  const responders = new Map<string, ResponderRecords>();
  const responseCounts = new Map<string, number>();
  const attemptCounts = new Map<string, number>();

  function acceptDatagram({ ip, port, bytes }: ReceivedDatagram): ResponderRecords | null {
    const responseCount = responseCounts.get(ip) ?? 0;
    const isExpected = port === MDNS_PORT && (isMulticast || queriedIps.has(ip));
    const isWithinLimits =
      bytes.length <= MAX_RESPONSE_BYTES &&
      responseCount < MAX_RESPONSES_PER_RESPONDER &&
      (responseCount > 0 || responseCounts.size < MAX_RESPONDER_COUNT);
    if (!isExpected || !isWithinLimits) return null;
    responseCounts.set(ip, responseCount + 1);

    const records = parseMdnsResponse(bytes);
    if (records.length === 0) return null;
    const responder = responders.get(ip) ?? new ResponderRecords(ip);
    responders.set(ip, responder);
    responder.addRecords(records);
    return responder;
  }

  function exchangeDatagrams(request: UdpRequest): Promise<void> {
    return primitives.exchangeDatagrams({ ...request, interfaceName }, (received) => {
      for (const responder of new Set(received.map(acceptDatagram))) {
        if (responder) onRecords?.(responder);
      }
    });
  }

  function createFollowUps(): Datagram[] {
    const datagrams: Datagram[] = [];
    for (const responder of responders.values()) {
      for (const question of responder.listMissingQuestions()) {
        if (datagrams.length >= MAX_FOLLOW_UPS_PER_ROUND) return datagrams;
        const key = `${responder.ip} ${question.typeCode} ${question.name}`;
        const attemptCount = attemptCounts.get(key) ?? 0;
        if (attemptCount >= MAX_ATTEMPTS_PER_QUESTION) continue;
        attemptCounts.set(key, attemptCount + 1);
        // Some responders ignore unicast queries, so the second attempt goes to the group.
        const ip = isMulticast && attemptCount > 0 ? MDNS_GROUP_IP : responder.ip;
        datagrams.push(...createMdnsDatagrams({ ip, questions: [question] }));
      }
    }
    return datagrams;
  }

  let isListening = true;

  async function sendQueries(signal: AbortSignal): Promise<void> {
    const datagrams = [0, RETRY_DELAY_MS].flatMap((startMs) =>
      queries
        .flatMap(createMdnsDatagrams)
        .map((datagram, index) => ({ ...datagram, delayMs: startMs + index })),
    );
    const listenMs = Math.max(durationMs - RETRY_DELAY_MS, FOLLOW_UP_INTERVAL_MS);
    await exchangeDatagrams({ datagrams, listenMs, signal });
    isListening = false;
  }

  async function sendFollowUps(signal: AbortSignal): Promise<void> {
    let extraRoundCount = 0;
    while (extraRoundCount < MAX_EXTRA_ROUND_COUNT) {
      if (!isListening) extraRoundCount += 1;
      const datagrams = createFollowUps();
      if (datagrams.length > 0) {
        await exchangeDatagrams({ datagrams, listenMs: FOLLOW_UP_INTERVAL_MS, signal });
      } else if (isListening) {
        await sleep(FOLLOW_UP_INTERVAL_MS / 2, signal);
      }
    }
  }

  await runTaskGroup(parentSignal, [sendQueries, sendFollowUps]);
  return [...responders.values()];
}
