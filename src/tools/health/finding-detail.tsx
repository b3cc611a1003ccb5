import type { ReactElement } from 'react';
import type { ResultViewProps } from '../../runs/tool-ui';
import { formatMs } from '../../text/numbers';
import { Banner } from '../../ui/banner';
import { RowCard } from '../../ui/card';
import { Column } from '../../ui/layout';
import { ValueRow } from '../../ui/values';
import { dnsTool } from '../dns/tool';
import { ResultView as DnsView } from '../dns/ui';
import { httpTool } from '../http/tool';
import { ResultView as HttpView } from '../http/ui';
import { ResultView as TlsView } from '../tls/ui';
import { ResultView as WhoisView } from '../whois/ui';
import type { Evidence, EvidenceOf, Finding } from './result';

const PORT_STATE_LABELS = { open: 'Open', closed: 'Closed', filtered: 'Filtered' };

type SharedViewProps = Pick<ResultViewProps<unknown>, 'isStored' | 'services'>;

/** A step is not a run of its own tool, so it has no past runs to compare with. */
async function loadNoPastRuns(): Promise<never[]> {
  return [];
}

function ConnectionView({ result }: Pick<EvidenceOf<'connection'>, 'result'>): ReactElement {
  return (
    <RowCard>
      <ValueRow label="Address" value={result.ip} kind="host" />
      <ValueRow label="Port" value={String(result.port)} />
      <ValueRow label="State" value={PORT_STATE_LABELS[result.state]} />
      <ValueRow
        label="Time to answer"
        value={result.rttMs === null ? null : formatMs(result.rttMs)}
      />
    </RowCard>
  );
}

function EvidenceView({
  evidence,
  ...sharedProps
}: { evidence: Evidence } & SharedViewProps): ReactElement | null {
  const status = evidence.failure ? 'failed' : 'success';
  const viewProps = { ...sharedProps, status, loadPastRuns: loadNoPastRuns } as const;
  switch (evidence.kind) {
    case 'connection':
      return <ConnectionView result={evidence.result} />;
    case 'dns':
      return dnsTool.hasData(evidence.result) ? (
        <DnsView {...viewProps} result={evidence.result} />
      ) : null;
    case 'tls':
      return <TlsView {...viewProps} result={evidence.result} />;
    case 'http':
      return httpTool.hasData(evidence.result) ? (
        <HttpView {...viewProps} result={evidence.result} />
      ) : null;
    case 'whois':
      return <WhoisView {...viewProps} result={evidence.result} />;
  }
}

/** A finding, then the full result that it came from, in that tool's own view. */
export function FindingDetail({
  finding,
  ...sharedProps
}: { finding: Finding } & SharedViewProps): ReactElement {
  const { tone, title, advice, evidence } = finding;
  // A tool's view gives its own reasons, so the advice would only repeat them.
  const needsAdvice = evidence?.kind === 'connection' || Boolean(evidence?.failure);
  return (
    <Column>
      <Banner tone={tone} title={title} message={needsAdvice ? (advice ?? undefined) : undefined} />
      {evidence && <EvidenceView {...sharedProps} evidence={evidence} />}
    </Column>
  );
}
