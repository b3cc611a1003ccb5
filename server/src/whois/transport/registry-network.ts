import { lookup } from 'node:dns/promises';
import { createConnection, isIP, type Socket } from 'node:net';

/** How the backend reaches registries. */
export interface RegistryNetwork {
  resolveHost(host: string): Promise<string[]>;
  /** Starts connecting to one of `addresses`, with no further name resolution. */
  dial(addresses: string[], port: number): Socket;
}

export const systemNetwork: RegistryNetwork = {
  async resolveHost(host) {
    const results = await lookup(host, { all: true });
    return results.map(({ address }) => address);
  },

  dial(addresses, port) {
    // Node races addresses (RFC 8305) only when they come from `lookup`, which needs a name.
    return createConnection({
      host: 'registry.invalid',
      port,
      autoSelectFamily: true,
      lookup(_host, _options, callback) {
        const results = addresses.map((address) => ({ address, family: isIP(address) }));
        setImmediate(() => callback(null, results));
      },
    });
  },
};
