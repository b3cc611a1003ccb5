import { reaction } from 'mobx';
import { clearAllData } from '../db/clear-all-data';
import { createDatabase, type Database } from '../db/database';
import { settleRunningRows } from '../db/history';
import { migrateDatabase, type MigrationBundle } from '../db/migrate';
import { findGateway, findLanLink } from '../net/links';
import type { Ports } from '../ports/ports';
import type { HistoryEntry } from '../runs/history-entry';
import { INTERRUPTIONS } from '../runs/interruption';
import type { RunEnvironment } from '../runs/run-environment';
import type { AnyTool } from '../runs/tool';
import { TOOLS } from '../tools/registry';
import { ClockStore } from './clock-store';
import { FavouritesStore } from './favourites-store';
import { HistoryStore } from './history-store';
import { NetworkStore } from './network-store';
import { PremiumStore } from './premium-store';
import { ProfileStore } from './profile-store';
import { ToolSession } from './tool-session';
import { WidgetSync } from './widget-sync';

/** Builds the stores from the ports and connects them. */
export class AppStore {
  readonly database: Database;
  readonly clock: ClockStore;
  readonly favourites: FavouritesStore;
  readonly history: HistoryStore;
  readonly network: NetworkStore;
  readonly premium: PremiumStore;
  readonly profile: ProfileStore;
  readonly runEnvironment: RunEnvironment;
  private readonly sessions: ToolSession[];
  private readonly widgetSync: WidgetSync;
  private launching: Promise<void> | null = null;

  constructor(
    readonly ports: Ports,
    private readonly migrations: MigrationBundle,
  ) {
    this.database = createDatabase(ports.database);
    this.clock = new ClockStore(ports.clock);
    this.favourites = new FavouritesStore(this.database, ports.clock);
    this.history = new HistoryStore(this.database);
    this.network = new NetworkStore(ports);
    this.premium = new PremiumStore(this.database, ports.billing, this.clock);
    this.profile = new ProfileStore(this.database, ports.clock);
    this.widgetSync = new WidgetSync(ports.widget);
    this.runEnvironment = {
      probes: ports.probes,
      apiUrl: ports.apiUrl,
      database: this.database,
      now: () => ports.clock.now(),
      isPremium: () => this.premium.isPremium,
      getFormEnvironment: () => ({
        network: this.network.state,
        pingIntervalMs: this.profile.pingIntervalMs,
      }),
      requestLocalNetwork: () => this.network.requestLocalNetwork(),
      subscribeToNetwork: (listener) => reaction(() => this.network.state, listener),
      subscribeToForeground: (listener) => ports.device.subscribeToForeground(listener),
    };
    this.sessions = TOOLS.map(
      (tool) =>
        new ToolSession(tool, this.runEnvironment, (entry) => this.handleRecordedRun(tool, entry)),
    );
  }

  getSession(tool: AnyTool): ToolSession {
    const session = this.sessions.find((candidate) => candidate.tool === tool);
    if (!session) throw new Error(`Tool "${tool.id}" is not in the registry`);
    return session;
  }

  /**
   * Prepares all that the first screen needs, without waiting for the store or the backend. It
   * runs once, even when Android recreates the activity, but can be retried after a failure.
   */
  launch(): Promise<void> {
    this.launching ??= this.initialize().catch((error: unknown) => {
      this.launching = null;
      throw error;
    });
    return this.launching;
  }

  async clearAllData(): Promise<void> {
    await Promise.all(this.sessions.map((session) => session.prefill({})));
    await clearAllData(this.database);
    await Promise.all([this.widgetSync.clear(), this.loadTables()]);
  }

  private async initialize(): Promise<void> {
    await migrateDatabase(this.ports.database, this.migrations);
    await settleRunningRows(this.database, INTERRUPTIONS.killed);
    await Promise.all([this.loadTables(), this.network.load()]);

    this.premium.connectBilling();
    void this.premium.checkEntitlementIfDue();
    this.ports.device.subscribeToForeground((isForeground) => {
      if (isForeground) this.handleForeground();
    });
    reaction(
      () => this.sessions.some((session) => session.isRunning),
      (isRunning) => this.ports.device.setKeepAwake(isRunning),
    );
    reaction(
      () => this.network.state,
      () => this.sessions.forEach((session) => session.discardOutdatedResult()),
    );
    reaction(
      () => (this.profile.profile ? this.network.state : null),
      (network) => {
        if (network) void this.widgetSync.publish(network);
      },
      { fireImmediately: true },
    );
  }

  private async loadTables(): Promise<void> {
    await Promise.all([
      this.profile.load(),
      this.premium.load(),
      this.history.load(),
      this.favourites.load(),
    ]);
  }

  private handleForeground(): void {
    this.clock.refresh();
    void this.network.load();
    void this.premium.checkEntitlementIfDue();
  }

  private handleRecordedRun(tool: AnyTool, entry: HistoryEntry): void {
    this.clock.refresh();
    void this.history.load();
    void this.premium.loadUsage();
    if (entry.status === 'success' || entry.status === 'failed') {
      this.ports.device.playHaptic(entry.status === 'success' ? 'success' : 'error');
    }

    // A partial run may have measured the gateway of another network.
    const gateway =
      entry.status === 'partial' ? null : findGateway(findLanLink(this.network.state));
    const rttMs =
      gateway !== null && entry.result ? tool.findGatewayRtt?.(entry.result, gateway) : null;
    if (typeof rttMs === 'number') {
      void this.widgetSync.publish(this.network.state, { rttMs, measuredAt: this.clock.nowMs });
    }
  }
}
