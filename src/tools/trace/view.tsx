import type { ReactElement } from 'react';
import type { ResultViewProps } from '../../runs/tool-ui';
import { RowCard } from '../../ui/card';
import { Disclosure } from '../../ui/disclosure';
import { ResultPage } from '../../ui/result-parts';
import { Text } from '../../ui/text';
import { ValueRow } from '../../ui/values';
import { AnsweredHopItem, SilentHopsItem } from './hop-items';
import type { TraceResult } from './result';
import { listHopRows } from './rows';

export function TraceView({ result, status }: ResultViewProps<TraceResult>): ReactElement {
  return (
    <ResultPage>
      <RowCard>
        {listHopRows(result.hops).map((row) =>
          row.kind === 'answered' ? (
            <AnsweredHopItem key={row.hop.ttl} hop={row.hop} hasStatistics={result.keepRunning} />
          ) : (
            <SilentHopsItem key={row.firstTtl} row={row} isRunning={status === 'running'} />
          ),
        )}
      </RowCard>
      <RowCard>
        <ValueRow label="Destination" value={result.ip} kind="host" />
        <Disclosure title="How to read this">
          <Text variant="caption" color="muted">
            Some routers pass traffic on perfectly well but answer a trace slowly, or not at all.
            Delay or loss matters only when it starts at one hop and carries on to the last.
          </Text>
        </Disclosure>
      </RowCard>
    </ResultPage>
  );
}
