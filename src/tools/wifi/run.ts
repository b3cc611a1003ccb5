import { sleep } from '../../net/abort';
import { getIpFamily, getIpRange, isIp, stripZone } from '../../net/address';
import { BackendError } from '../../net/backend/backend-error';
import type { HttpUrl } from '../../net/http/url';
import { findGateway, findLanLink, findVpnLink, isUsingCellular } from '../../net/links';
import { TaskGroup } from '../../net/task-group';
import type { Direction } from '../../net/throughput/transfers';
import type { NetworkState } from '../../ports/network';
import { RunFailure } from '../../runs/run-failure';
import type { RunContext } from '../../runs/tool';
import { findRemoteBackendUrl, locateBackend, recheckBackend } from './measure/backend';
import { measureDns } from './measure/dns';
import { applyLoad } from './measure/load';
import { tracePath, type Path } from './measure/path';
import { PathMonitor } from './measure/path-monitor';
import {
  createWifiResult,
  hasAnswers,
  isBackendMeasured,
  reduceWifiEvent,
  type WifiEvent,
  type WifiResult,
} from './result';
import { decideVerdict } from './verdict/decide-verdict';
import { canMoreSamplesLocateLoss, countPathLoss, listLossSpans } from './verdict/loss';

/** Long enough for a series' first probes to be answered or to time out. */
const PING_REVIEW_DELAY_MS = 2200;
const HANDSHAKE_REVIEW_DELAY_MS = 1200;
/** 200 pings to each point. */
const IDLE_DURATION_MS = 5000;
/** This many lost probes call for more samples. */
const SUSPICIOUS_LOST_COUNT = 2;
/** The latest start of the load that still ends the check within 20 s. */
const LOAD_DEADLINE_MS = 11_500;
/** When sampling ends if the time for the load is spent on locating loss instead. */
const SAMPLING_DEADLINE_MS = 17_500;
/** Lets reordered replies arrive after the idle phase. */
const SETTLE_DELAY_MS = 300;
const REFRESH_INTERVAL_MS = 250;
/** The discard port, which routers keep closed, so that a handshake costs them only a reset. */
const ROUTER_HANDSHAKE_PORT = 9;

function requireRouterIp(network: NetworkState): string {
  const link = findLanLink(network);
  const gatewayIp = findGateway(link);
  if (link === undefined || link.transport === 'hotspot' || gatewayIp === null) {
    throw new RunFailure(
      'This network has no router to check',
      'Join the Wi-Fi that you want to check, then try again.',
    );
  }
  if (isUsingCellular(network)) {
    throw new RunFailure(
      'Your phone is using mobile data instead of this Wi-Fi',
      'It does that when Wi-Fi has no internet or needs a sign-in. Turn mobile data off, then check again.',
    );
  }
  const needsZone = getIpFamily(gatewayIp) === 6 && getIpRange(gatewayIp) === 'linkLocal';
  return needsZone ? `${stripZone(gatewayIp)}%${link.interfaceName}` : gatewayIp;
}

/** One run: finds the path, samples it idle and under load, and decides. */
class WifiCheck {
  private readonly context: RunContext<WifiEvent>;
  private readonly routerIp: string;
  private readonly backendUrl: HttpUrl | null;
  private readonly tasks: TaskGroup;
  private readonly monitor: PathMonitor;
  private readonly startedAtMs = performance.now();
  private result: WifiResult = createWifiResult();

  constructor(context: RunContext<WifiEvent>) {
    this.routerIp = requireRouterIp(context.network);
    this.backendUrl = findRemoteBackendUrl(context);
    this.tasks = new TaskGroup(context.signal);
    this.context = { ...context, signal: this.tasks.signal };
    this.monitor = new PathMonitor(this.context, this.tasks);
  }

  async execute(): Promise<void> {
    const refreshTimer = setInterval(() => this.updateResult(), REFRESH_INTERVAL_MS);
    void this.tasks.startTask(() => this.runPhases());
    await this.tasks.waitForAll().finally(() => clearInterval(refreshTimer));
    const verdict = decideVerdict(this.updateResult());
    this.updateResult({ phase: 'done', progress: 1, verdict });
  }

  /** Emits `changes` with the latest samples, and returns the result so far. */
  private updateResult(changes: WifiEvent = {}): WifiResult {
    const progress = Math.min(1, this.getElapsedMs() / SAMPLING_DEADLINE_MS);
    const event = { progress, ...this.monitor.summarizeSeries(), ...changes };
    this.result = reduceWifiEvent(this.result, event);
    this.context.emit(event);
    return this.result;
  }

  private getElapsedMs(): number {
    return performance.now() - this.startedAtMs;
  }

  private sleepUntil(elapsedMs: number): Promise<void> {
    return sleep(Math.max(0, elapsedMs - this.getElapsedMs()), this.context.signal);
  }

  private async runPhases(): Promise<void> {
    const { context, backendUrl, tasks } = this;
    this.updateResult({ isWired: findLanLink(context.network)?.transport === 'ethernet' });
    this.updateResult(
      backendUrl ? await locateBackend(backendUrl, context) : { backend: 'not-configured' },
    );
    const recheckTask = tasks.startTask(() => this.recheckUnreachableBackend());
    const path = await this.findPath();

    // Timed only now, because the first packets also wait for the radio to wake and for ARP.
    const backendName = backendUrl && !isIp(backendUrl.host) ? backendUrl.host : null;
    const dnsTask = tasks.startTask(async () =>
      this.updateResult({ dns: await measureDns(backendName, context) }),
    );
    await this.sampleIdlePath(path);
    // The load would slow down whatever is still being timed.
    await Promise.all([dnsTask, recheckTask]);
    const hasTimeForLoad = await this.sampleSuspectedLoss();
    this.monitor.listSeries().forEach((series) => series.endIdlePhase());

    const loadSkipReason = hasTimeForLoad ? await this.sampleLoadedPath() : 'loss';
    if (loadSkipReason !== null) await sleep(SETTLE_DELAY_MS, context.signal);
    this.updateResult({ loadSkipReason });
    this.monitor.stopSampling();
  }

  private async recheckUnreachableBackend(): Promise<void> {
    if (this.backendUrl === null || this.result.backend !== 'unreachable') return;
    this.updateResult({ backend: await recheckBackend(this.backendUrl, this.context) });
  }

  private async findPath(): Promise<Path | null> {
    // The hops inside a tunnel are the VPN's, not the provider's.
    if (findVpnLink(this.context.network)?.isDefault) {
      this.updateResult({ traceSkipReason: 'vpn' });
      return null;
    }
    if (!(await this.context.claimPremiumStep('trace'))) {
      this.updateResult({ traceSkipReason: 'used-up' });
      return null;
    }
    const path = await tracePath(this.result.backendIp, this.context);
    this.updateResult({ outsideHopCount: path.outsideHops.length });
    return path;
  }

  private async sampleIdlePath(path: Path | null): Promise<void> {
    const { monitor, context } = this;
    const idleEndMs = this.getElapsedMs() + IDLE_DURATION_MS;
    const { backendIp } = this.updateResult({ phase: 'idle' });
    const providerHop = path?.providerHop;
    monitor.startPings('router', this.routerIp, path?.routerRttMs);
    if (providerHop) monitor.startPings('provider', providerHop.ip, providerHop.rttMs);
    if (backendIp === null) this.pingFurthestHop(path);
    else monitor.startPings('internet', backendIp);

    await sleep(PING_REVIEW_DELAY_MS, context.signal);
    this.confirmRouterLoss();
    await this.replaceUnansweredBackendPings(path);
    await this.sleepUntil(idleEndMs);
  }

  private pingFurthestHop(path: Path | null): void {
    const hop = path?.outsideHops.slice(1).at(-1);
    if (hop) this.monitor.startPings('internet', hop.ip, hop.rttMs);
  }

  /** Tries TCP on a backend that ignores ping, and then settles for the router nearest to it. */
  private async replaceUnansweredBackendPings(path: Path | null): Promise<void> {
    const { internet, backendIp } = this.updateResult();
    if (this.backendUrl === null || backendIp === null || hasAnswers(internet)) return;
    this.monitor.startHandshakes('internet', backendIp, this.backendUrl.port);
    await sleep(HANDSHAKE_REVIEW_DELAY_MS, this.context.signal);
    if (!hasAnswers(this.updateResult().internet)) this.pingFurthestHop(path);
  }

  /** Adds TCP handshakes if the router's unanswered pings may be its own doing. */
  private confirmRouterLoss(): void {
    const result = this.updateResult();
    if (result.router?.lostCount === 0) return;
    const isRouterLossCounted = listLossSpans(result)[0]?.pointName === 'router';
    if (isRouterLossCounted && isBackendMeasured(result)) return;
    this.monitor.startHandshakes('routerHandshakes', this.routerIp, ROUTER_HANDSHAKE_PORT);
  }

  /** Extends the idle phase while loss needs more samples. False if that leaves no time. */
  private async sampleSuspectedLoss(): Promise<boolean> {
    if (countPathLoss(this.updateResult()).lostCount < SUSPICIOUS_LOST_COUNT) return true;
    await this.sleepUntil(LOAD_DEADLINE_MS);
    if (!canMoreSamplesLocateLoss(this.updateResult())) return true;
    await this.sleepUntil(SAMPLING_DEADLINE_MS);
    return false;
  }

  /** Returns why the load was left out or cut short, or null if it ran. */
  private async sampleLoadedPath(): Promise<WifiResult['loadSkipReason']> {
    const { backend, backendIp } = this.result;
    if (backend !== 'reachable' || backendIp === null) return 'no-backend';
    if (!(await this.context.claimPremiumStep('speed'))) return 'used-up';
    try {
      await this.sampleDirection(backendIp, 'download');
      await this.sampleDirection(backendIp, 'upload');
      return null;
    } catch (error) {
      if (error instanceof BackendError) return 'failed';
      throw error;
    }
  }

  private async sampleDirection(ip: string, direction: Direction): Promise<void> {
    this.updateResult({ phase: direction });
    this.monitor.listSeries().forEach((series) => series.startLoadPhase());
    const mbps = await applyLoad(ip, direction, this.context);
    this.monitor.listSeries().forEach((series) => series.endLoadPhase(direction));
    this.updateResult(direction === 'download' ? { downloadMbps: mbps } : { uploadMbps: mbps });
  }
}

export async function runWifiCheck(_params: null, context: RunContext<WifiEvent>): Promise<void> {
  await new WifiCheck(context).execute();
}
