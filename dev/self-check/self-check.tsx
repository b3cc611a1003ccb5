import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { parseHttpUrl } from '../../src/net/http/url';
import { parsePort } from '../../src/net/parsed';
import type { Ports } from '../../src/ports/ports';
import { Badge } from '../../src/ui/badge';
import { Banner } from '../../src/ui/banner';
import { Button } from '../../src/ui/button';
import { Card, RowCard, Section } from '../../src/ui/card';
import { ListRow } from '../../src/ui/list-row';
import { SwitchField } from '../../src/ui/switch-field';
import { TextField } from '../../src/ui/text-field';
import { runContractChecks, type CheckOutcome } from '../../test/contract/suite';
import { describeFixtures, formatReport, summarizeOutcomes } from './report';

/** Unassigned in IANA's registry. */
const DEFAULT_CLOSED_PORT = 4;

function OutcomeList({ outcomes }: { outcomes: CheckOutcome[] }): ReactElement {
  return (
    <RowCard>
      {outcomes.map(({ name, failure }) => (
        <ListRow
          key={name}
          title={name}
          subtitle={failure ?? undefined}
          trailing={
            failure === null ? (
              <Badge label="Passed" tone="good" />
            ) : (
              <Badge label="Failed" tone="bad" />
            )
          }
        />
      ))}
    </RowCard>
  );
}

/** Runs the native contract on this device. Needs a scrolling parent. */
export function SelfCheck({ ports }: { ports: Ports }): ReactElement {
  const [serverText, setServerText] = useState(ports.apiUrl ?? '');
  const [portText, setPortText] = useState(String(DEFAULT_CLOSED_PORT));
  const [includesIcmp, setIncludesIcmp] = useState(true);
  const [outcomes, setOutcomes] = useState<CheckOutcome[]>([]);
  const [isRunning, setIsRunning] = useState(false);

  const server = serverText.trim() === '' ? null : parseHttpUrl(serverText);
  const serverError = server?.ok === false ? server.message : undefined;
  const closedPort = parsePort(portText);

  async function runSelfCheck(): Promise<void> {
    if (!closedPort.ok) return;
    setOutcomes([]);
    setIsRunning(true);
    const fixtures = describeFixtures({
      closedPort: closedPort.value,
      includesIcmp,
      server: server?.ok ? server.value : null,
    });
    await runContractChecks(ports.probes, fixtures, (outcome) =>
      setOutcomes((previous) => [...previous, outcome]),
    );
    setIsRunning(false);
  }

  function shareReport(): void {
    void ports.device.shareText(formatReport(`${Platform.OS} ${Platform.Version}`, outcomes));
  }

  return (
    <Section title="Self-check">
      <Card>
        <TextField
          kind="address"
          label="Web server"
          placeholder="https://example.com"
          note="Optional. An http address checks streams, an https one TLS, and a name DNS."
          value={serverText}
          error={serverError}
          isDisabled={isRunning}
          onChange={setServerText}
        />
        <TextField
          kind="integer"
          label="Unused port on this device"
          value={portText}
          error={closedPort.ok ? undefined : closedPort.message}
          isDisabled={isRunning}
          onChange={setPortText}
        />
        <SwitchField
          label="Include ping"
          value={String(includesIcmp)}
          isDisabled={isRunning}
          onChange={(value) => setIncludesIcmp(value === 'true')}
        />
        <Button
          label={isRunning ? 'Checking…' : 'Run the self-check'}
          isDisabled={isRunning || !closedPort.ok || serverError !== undefined}
          onPress={() => void runSelfCheck()}
        />
      </Card>
      {!isRunning && outcomes.length > 0 && (
        <Banner
          tone={outcomes.every(({ failure }) => failure === null) ? 'good' : 'bad'}
          title={summarizeOutcomes(outcomes)}
          action={{ label: 'Share the report', onPress: shareReport }}
        />
      )}
      {outcomes.length > 0 && <OutcomeList outcomes={outcomes} />}
    </Section>
  );
}
