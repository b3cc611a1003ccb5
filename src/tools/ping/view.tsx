import type { ReactElement } from 'react';
import { countSamples, rateLoss } from '../../net/icmp/statistics';
import type { ResultViewProps } from '../../runs/tool-ui';
import { formatInteger, formatMeasurement, formatMs, formatPercent } from '../../text/numbers';
import { rateLatency } from '../../text/tone';
import { LatencyBadge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Card, RowCard } from '../../ui/card';
import { Disclosure } from '../../ui/disclosure';
import { Row } from '../../ui/layout';
import { ResultPage } from '../../ui/result-parts';
import { StatGrid, type Stat } from '../../ui/stat-grid';
import { Text } from '../../ui/text';
import { CodeBlock, ValueRow } from '../../ui/values';
import { PingChart } from './chart';
import type { PingResult, PingSample } from './result';

function createDurationStat(label: string, valueMs: number | null): Stat {
  return { label, value: formatMeasurement(valueMs), unit: valueMs === null ? undefined : 'ms' };
}

function createLatencyStat(label: string, rttMs: number | null): Stat {
  return {
    ...createDurationStat(label, rttMs),
    rating: rttMs === null ? undefined : rateLatency(rttMs),
  };
}

function formatSample({ seq, rttMs }: PingSample): string {
  return `${String(seq).padEnd(7)} ${rttMs === null ? 'lost' : formatMs(rttMs)}`;
}

function NoReplyBanner({ reporterIp }: { reporterIp: string | null }): ReactElement {
  if (reporterIp !== null) {
    return (
      <Banner
        tone="neutral"
        title={`${reporterIp} cannot reach this host`}
        message="Check the address, and that the host is switched on and connected."
      />
    );
  }
  return (
    <Banner
      tone="neutral"
      title="It may be off, or ignoring pings"
      message="Many firewalls drop pings. A port scan can show whether the host is there."
    />
  );
}

export function PingView({ result }: ResultViewProps<PingResult>): ReactElement {
  const { ip, samples, statistics } = result;
  return (
    <ResultPage>
      {statistics.answeredCount === 0 && (
        <NoReplyBanner reporterIp={result.unreachableReporterIp} />
      )}
      <Card>
        <Row justify="space-between" isWrapping>
          <Text variant="strong">Latest</Text>
          <LatencyBadge rttMs={samples.at(-1)?.rttMs ?? null} />
        </Row>
        <PingChart samples={samples} />
      </Card>
      <StatGrid
        stats={[
          createLatencyStat('Minimum', statistics.minMs),
          createLatencyStat('Average', statistics.averageMs),
          createLatencyStat('Maximum', statistics.maxMs),
          createDurationStat('Jitter', statistics.jitterMs),
          {
            label: 'Loss',
            value: formatPercent(statistics.lossPercent),
            rating: rateLoss(statistics.lossPercent),
          },
          { label: 'Sent', value: formatInteger(countSamples(statistics)) },
        ]}
      />
      <RowCard>
        <ValueRow label="Address" value={ip} kind="host" />
        <Disclosure title="Each ping">
          <CodeBlock text={samples.map(formatSample).join('\n')} />
        </Disclosure>
      </RowCard>
    </ResultPage>
  );
}
