import type { ReactElement } from 'react';
import { isIp } from '../../net/address';
import { decodeName } from '../../net/host';
import type { ResultViewProps } from '../../runs/tool-ui';
import { formatInteger } from '../../text/numbers';
import { Card, RowCard, Section } from '../../ui/card';
import { Disclosure } from '../../ui/disclosure';
import { TONE_ICONS } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ResultPage } from '../../ui/result-parts';
import { StatGrid } from '../../ui/stat-grid';
import { Text } from '../../ui/text';
import { CodeBlock, ValueRow } from '../../ui/values';
import type { DomainRecord, WhoisRecord, WhoisReply } from '../../wire/whois';
import { listDetails } from './details';
import { describeReplySource, rateExpiry } from './report';
import { getRecord, type WhoisResult } from './result';
import { explainStatuses } from './statuses';

function MissingRecordNote({ subject }: { subject: string }): ReactElement {
  const explanation = isIp(subject)
    ? 'It has probably not been given to any network yet.'
    : 'It can probably be bought from any registrar, though some names are reserved.';
  return (
    <Card>
      <Text>The registry has no record of it. {explanation}</Text>
    </Card>
  );
}

interface ExpiryFiguresProps {
  daysLeft: number;
  createdOn: string | null;
  isStored: boolean;
}

function ExpiryFigures({ daysLeft, createdOn, isStored }: ExpiryFiguresProps): ReactElement {
  const label = daysLeft < 0 ? 'Days overdue' : 'Days left';
  const expiry = {
    label: isStored ? `${label} when checked` : label,
    value: formatInteger(Math.abs(daysLeft)),
    rating: rateExpiry(daysLeft),
  };
  const firstYear =
    createdOn === null ? [] : [{ label: 'Registered since', value: createdOn.slice(0, 4) }];
  return <StatGrid stats={[expiry, ...firstYear]} />;
}

function RecordDetails({
  subject,
  record,
}: {
  subject: string;
  record: WhoisRecord;
}): ReactElement {
  const unicodeName = decodeName(subject);
  return (
    <RowCard>
      <ValueRow
        label={record.kind === 'domain' ? 'Domain' : 'Address'}
        value={subject}
        kind="host"
      />
      {unicodeName !== subject && <ValueRow label="Written as" value={unicodeName} />}
      {listDetails(record).map(({ label, value, isAddress }) => (
        <ValueRow key={label} label={label} value={value} kind={isAddress ? 'mono' : 'text'} />
      ))}
    </RowCard>
  );
}

function NameServers({ record }: { record: DomainRecord }): ReactElement | null {
  if (record.nameServers.length === 0) return null;
  return (
    <Section title="Name servers">
      <RowCard>
        {record.nameServers.map((host, index) => (
          <ValueRow key={host} label={`Server ${index + 1}`} value={host} kind="host" />
        ))}
      </RowCard>
    </Section>
  );
}

function Statuses({ record }: { record: DomainRecord }): ReactElement | null {
  if (record.statuses.length === 0) return null;
  return (
    <Section title="Status">
      <RowCard>
        {explainStatuses(record.statuses).map(({ title, meaning, tone }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={meaning ?? 'In this registry’s own words.'}
            icon={TONE_ICONS[tone]}
            iconTone={tone}
          />
        ))}
      </RowCard>
    </Section>
  );
}

function RawReplies({ replies }: { replies: WhoisReply[] }): ReactElement | null {
  const repliesWithText = replies.filter((reply) => reply.text !== '');
  if (repliesWithText.length === 0) return null;
  return (
    <RowCard>
      <Disclosure title="Raw text">
        <Column>
          {repliesWithText.map((reply, index) => (
            <Column key={index} gap="sm">
              <Text variant="caption" color="muted">
                {describeReplySource(reply)}
              </Text>
              <CodeBlock text={reply.text} />
            </Column>
          ))}
        </Column>
      </Disclosure>
    </RowCard>
  );
}

export function WhoisView({ result, isStored }: ResultViewProps<WhoisResult>): ReactElement | null {
  const { answer, daysLeft } = result;
  if (answer === null) return null;
  const record = getRecord(result);
  return (
    <ResultPage>
      {record === null && <MissingRecordNote subject={answer.subject} />}
      {record && daysLeft !== null && (
        <ExpiryFigures daysLeft={daysLeft} createdOn={record.createdOn} isStored={isStored} />
      )}
      {record && <RecordDetails subject={answer.subject} record={record} />}
      {record?.kind === 'domain' && <NameServers record={record} />}
      {record?.kind === 'domain' && <Statuses record={record} />}
      <RawReplies replies={answer.replies} />
    </ResultPage>
  );
}
