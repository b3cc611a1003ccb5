import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Tv from 'lucide-react-native/icons/tv';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { TRANSPORT_LABELS } from '../../net/links';
import type { ResultViewProps } from '../../runs/tool-ui';
import { formatBytes, formatMs } from '../../text/numbers';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { RowCard, Section } from '../../ui/card';
import type { IconSource } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { ResultPage } from '../../ui/result-parts';
import { LatencyRow, ValueRow } from '../../ui/values';
import { GaugeCard } from './gauge-card';
import { findBufferbloatMs, rateActivities, type ActivityId } from './ratings';
import type { SpeedResult } from './result';
import { TrendSection } from './trend-section';

const ACTIVITY_ICONS: Record<ActivityId, IconSource> = {
  calls: Video,
  streaming: Tv,
  gaming: Gamepad2,
};

export function SpeedView({
  result,
  status,
  loadPastRuns,
}: ResultViewProps<SpeedResult>): ReactElement {
  const isRunning = status === 'running';
  const ratings = rateActivities(result);
  const bufferbloatMs = findBufferbloatMs(result);
  return (
    <ResultPage>
      <GaugeCard result={result} isRunning={isRunning} />
      {bufferbloatMs !== null && (
        <Banner
          tone="warning"
          title={`Latency rises by ${formatMs(bufferbloatMs)} when busy`}
          message="Calls and games will lag during big downloads or backups. If your router has a setting called SQM, Smart Queue or QoS, turn it on."
        />
      )}
      {ratings.length > 0 && (
        <Section title="What it is good for">
          <RowCard>
            {ratings.map(({ id, title, reason, tone, label }) => (
              <ListRow
                key={id}
                icon={ACTIVITY_ICONS[id]}
                iconTone={tone}
                title={title}
                subtitle={reason}
                trailing={<Badge tone={tone} label={label} />}
              />
            ))}
          </RowCard>
        </Section>
      )}
      <Section title="Latency">
        <RowCard>
          <ValueRow
            label="Jitter"
            value={result.jitterMs === null ? null : formatMs(result.jitterMs)}
          />
          <LatencyRow label="While downloading" latencyMs={result.downloadLatencyMs} />
          <LatencyRow label="While uploading" latencyMs={result.uploadLatencyMs} />
        </RowCard>
      </Section>
      {!isRunning && <TrendSection loadPastRuns={loadPastRuns} transport={result.transport} />}
      <Section title="This test">
        <RowCard>
          <ValueRow label="Data used" value={formatBytes(result.dataUsedBytes)} />
          <ValueRow
            label="Connection"
            value={result.transport && TRANSPORT_LABELS[result.transport]}
          />
          <ValueRow label="Test server" value={result.serverIp} kind="host" />
        </RowCard>
      </Section>
    </ResultPage>
  );
}
