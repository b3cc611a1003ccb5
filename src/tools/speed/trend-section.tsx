import { memo, useEffect, useState, type ReactElement } from 'react';
import { TRANSPORT_LABELS } from '../../net/links';
import type { Transport } from '../../ports/network';
import type { ResultViewProps } from '../../runs/tool-ui';
import { formatDateTime } from '../../text/time';
import { Badge } from '../../ui/badge';
import { Card, RowCard, Section } from '../../ui/card';
import { Disclosure } from '../../ui/disclosure';
import { Text } from '../../ui/text';
import { ValueRow } from '../../ui/values';
import { formatMbps } from './report';
import type { SpeedResult } from './result';
import { listTrendPoints, type TrendPoint } from './trend';
import { TrendChart } from './trend-chart';

/** Several times the chart's points, since runs over other transports are filtered out. */
const PAST_RUN_LIMIT = 100;

interface TrendSectionProps extends Pick<ResultViewProps<SpeedResult>, 'loadPastRuns'> {
  transport: Transport | null;
}

export const TrendSection = memo(function TrendSection({
  loadPastRuns,
  transport,
}: TrendSectionProps): ReactElement | null {
  const [points, setPoints] = useState<TrendPoint[] | 'loading' | 'failed'>('loading');
  useEffect(() => {
    let isCurrent = true;
    loadPastRuns(PAST_RUN_LIMIT).then(
      (runs) => isCurrent && setPoints(listTrendPoints(runs, transport)),
      () => isCurrent && setPoints('failed'),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadPastRuns, transport]);

  if (points === 'loading') return null;
  if (points === 'failed' || points.length < 2) {
    return (
      <Section title="Speed over time">
        <Card>
          <Text color="muted">
            {points === 'failed'
              ? 'Your earlier tests could not be read. Open this screen again to retry.'
              : 'Run the test again later to see how this connection changes.'}
          </Text>
        </Card>
      </Section>
    );
  }
  return (
    <Section
      title="Speed over time"
      accessory={transport && <Badge label={TRANSPORT_LABELS[transport]} />}
    >
      <Card>
        <TrendChart points={points} />
      </Card>
      <RowCard>
        <Disclosure title="Tests in this chart">
          {[...points].reverse().map(({ startedAt, downloadMbps, uploadMbps }, index) => (
            <ValueRow
              key={index}
              label={formatDateTime(startedAt)}
              value={`${formatMbps(downloadMbps)} down, ${formatMbps(uploadMbps)} up`}
            />
          ))}
        </Disclosure>
      </RowCard>
    </Section>
  );
});
