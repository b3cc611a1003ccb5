import { isIp } from '../../src/net/address';
import type { HttpUrl } from '../../src/net/http/url';
import { LOOPBACK_IP, type ContractFixtures } from '../../test/contract/contract';
import { CONTRACT_CHECKS, type CheckOutcome } from '../../test/contract/suite';

export interface SelfCheckSettings {
  closedPort: number;
  server: HttpUrl | null;
  includesIcmp: boolean;
}

/** A phone cannot listen, so the only peers are its own kernel and the optional web server. */
export function describeFixtures({
  closedPort,
  server,
  includesIcmp,
}: SelfCheckSettings): Partial<ContractFixtures> {
  const hasDnsName = server !== null && server.host.includes('.') && !isIp(server.host);
  return {
    closedPort,
    echoIps: includesIcmp ? [LOOPBACK_IP, '::1'] : undefined,
    httpServer: server?.scheme === 'http' ? server : undefined,
    httpsServer: server?.scheme === 'https' ? server : undefined,
    dnsName: hasDnsName ? server.host : undefined,
  };
}

export function summarizeOutcomes(outcomes: CheckOutcome[]): string {
  const failedCount = outcomes.filter(({ failure }) => failure !== null).length;
  const omittedCount = CONTRACT_CHECKS.length - outcomes.length;
  return `${outcomes.length - failedCount} passed, ${failedCount} failed, ${omittedCount} not run`;
}

export function formatReport(platformName: string, outcomes: CheckOutcome[]): string {
  const lines = CONTRACT_CHECKS.map(({ name }) => {
    const outcome = outcomes.find((candidate) => candidate.name === name);
    if (!outcome) return `NOT RUN ${name}`;
    return outcome.failure === null ? `PASS ${name}` : `FAIL ${name}: ${outcome.failure}`;
  });
  return [`Self-check on ${platformName}: ${summarizeOutcomes(outcomes)}`, '', ...lines].join('\n');
}
