import pLimit from 'p-limit';
import { findGateway, findLanLink, findLocalIp } from '../net/links';
import type { NetworkState } from '../ports/network';
import type { Widget, WidgetSnapshot } from '../ports/widget';

/** Keeps the widget's shared store current. It sends nothing: latency comes from the user's runs. */
export class WidgetSync {
  private readonly runExclusively = pLimit(1);

  constructor(private readonly widget: Widget) {}

  /** Without a new `latency`, the stored one is kept for as long as the addresses stay the same. */
  async publish(network: NetworkState, latency?: WidgetSnapshot['latency']): Promise<void> {
    const link = findLanLink(network);
    const localIp = findLocalIp(link);
    const gateway = findGateway(link);
    await this.runExclusively(async () => {
      const stored = await this.widget.readSnapshot();
      const isSameNetwork = stored?.localIp === localIp && stored.gateway === gateway;
      if (latency || !isSameNetwork) {
        await this.widget.writeSnapshot({ localIp, gateway, latency: latency ?? null });
      }
    });
  }

  async clear(): Promise<void> {
    await this.runExclusively(() => this.widget.writeSnapshot(null));
  }
}
