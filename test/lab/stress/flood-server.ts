// Runs on a lab device. Answers each connection, and each DNS, mDNS and SSDP query, without end.
import { createSocket, type RemoteInfo } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { pipeline, Readable } from 'node:stream';
import { createMdnsRecords, encodeMdnsResponse, encodeSsdpResponse } from '../../support/discovery';

const ownIp = process.argv[2] ?? '';
const DATAGRAMS_PER_BURST = 20;
const BURST_INTERVAL_MS = 1;
const CHUNK = Buffer.alloc(64 * 1024, 'flood ');

function* generateEndlessStream(head: string) {
  yield head;
  for (;;) yield CHUNK;
}

async function floodStreams(port: number, head: string): Promise<void> {
  const server = createServer((socket) =>
    pipeline(Readable.from(generateEndlessStream(head)), socket, () => socket.destroy()),
  );
  await once(server.listen(port), 'listening');
}

/** Sends distinct datagrams, in turn, to every socket that has ever sent a query. */
async function floodDatagrams(
  port: number,
  encodeDatagram: (index: number) => Uint8Array,
  groupIp?: string,
): Promise<void> {
  const peersByPort = new Map<number, RemoteInfo>();
  const socket = createSocket('udp4', (_query, peer) => peersByPort.set(peer.port, peer));
  await once(socket.bind(port), 'listening');
  if (groupIp) socket.addMembership(groupIp, ownIp);

  let sentCount = 0;
  setInterval(() => {
    const peers = [...peersByPort.values()];
    for (let index = 0; peers.length > 0 && index < DATAGRAMS_PER_BURST; index++) {
      const peer = peers[sentCount % peers.length]!;
      socket.send(encodeDatagram(sentCount++), peer.port, peer.address);
    }
  }, BURST_INTERVAL_MS);
}

function encodeService(index: number): Uint8Array {
  const services = [{ name: `Service ${index}`, type: '_http._tcp' }];
  return encodeMdnsResponse(createMdnsRecords(ownIp, 'flood.local', services));
}

function encodeRootDevice(index: number): Uint8Array {
  return encodeSsdpResponse([`LOCATION: http://${ownIp}/${index}.xml`, `USN: uuid:flood-${index}`]);
}

await Promise.all([
  floodStreams(80, 'HTTP/1.1 200 OK\r\n\r\n'),
  floodStreams(443, 'No TLS here '),
  floodDatagrams(53, encodeService),
  floodDatagrams(5353, encodeService, '224.0.0.251'),
  floodDatagrams(1900, encodeRootDevice, '239.255.255.250'),
]);
console.log('listening');
