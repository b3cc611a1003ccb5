import { makeObservable, observable, observableStruct, runInAction } from 'mobx';
import { findLanLink } from '../net/links';
import type { NetworkState } from '../ports/network';
import type { LocalNetworkPermission, LocationPermission } from '../ports/permissions';
import type { Ports } from '../ports/ports';

const UNKNOWN_SSID_LABELS: Record<LocationPermission, string> = {
  undetermined: 'Unknown (location off)',
  denied: 'Unknown (location off)',
  approximate: 'Unknown (precise location needed)',
  granted: 'Unknown',
};

/** The links, the permissions and the SSID, which exists nowhere but in this object. */
export class NetworkStore {
  state: NetworkState = { links: [] };
  localNetworkPermission: LocalNetworkPermission = 'undetermined';
  locationPermission: LocationPermission = 'undetermined';
  ssid: string | null = null;

  constructor(private readonly ports: Pick<Ports, 'network' | 'permissions' | 'device'>) {
    makeObservable(this, {
      state: observableStruct,
      localNetworkPermission: observable,
      locationPermission: observable,
      ssid: observable,
    });
    ports.network.subscribe((state) => {
      this.setState(state);
      void this.refreshSsid();
    });
  }

  /** The SSID or why it is unknown. Null when not on Wi-Fi. */
  get wifiLabel(): string | null {
    if (findLanLink(this.state)?.transport !== 'wifi') return null;
    return this.ssid ?? UNKNOWN_SSID_LABELS[this.locationPermission];
  }

  async load(): Promise<void> {
    this.setState(await this.ports.network.getState());
    // Not awaited: iOS can take a second to reveal this permission, and must not delay the launch.
    void this.ports.permissions
      .getLocalNetwork()
      .then((permission) => this.setLocalNetworkPermission(permission));
    await this.refreshSsid();
  }

  async requestLocalNetwork(): Promise<LocalNetworkPermission> {
    if (this.localNetworkPermission !== 'granted') {
      this.setLocalNetworkPermission(await this.ports.permissions.requestLocalNetwork());
    }
    return this.localNetworkPermission;
  }

  async requestLocation(): Promise<void> {
    await this.ports.permissions.requestLocation();
    await this.refreshSsid();
  }

  private async refreshSsid(): Promise<void> {
    const permission = await this.ports.permissions.getLocation();
    const ssid = permission === 'granted' ? await this.ports.device.readSsid() : null;
    runInAction(() => {
      this.locationPermission = permission;
      this.ssid = ssid;
    });
  }

  private setState(state: NetworkState): void {
    runInAction(() => {
      this.state = state;
    });
  }

  private setLocalNetworkPermission(permission: LocalNetworkPermission): void {
    runInAction(() => {
      this.localNetworkPermission = permission;
    });
  }
}
