import type { ReactElement } from 'react';
import { formatHostPort } from '../../net/host';
import type { ResultViewProps } from '../../runs/tool-ui';
import { Banner } from '../../ui/banner';
import { RowCard } from '../../ui/card';
import { ResultPage } from '../../ui/result-parts';
import { Footnote } from '../../ui/text';
import { ValueRow } from '../../ui/values';
import type { WolResult } from './result';

export function WolView({ result }: ResultViewProps<WolResult>): ReactElement {
  const { mac, broadcastIp, port, deviceIp, watch } = result;
  return (
    <ResultPage>
      {watch?.state === 'no-answer' && (
        <Banner
          tone="neutral"
          title="If it stayed off"
          message="Turn on Wake-on-LAN in its BIOS and network settings, connect it by cable, and check the MAC address. If it is on, its address may have changed."
        />
      )}
      <RowCard>
        <ValueRow label="Device" kind="mono" value={mac} />
        <ValueRow label="Sent to" kind="mono" value={formatHostPort(broadcastIp, port)} />
        {deviceIp !== null && <ValueRow label="Watched at" kind="host" value={deviceIp} />}
      </RowCard>
      {deviceIp === null && (
        <Footnote>
          Devices do not reply to this packet. Add the device’s IP address to see when it wakes.
        </Footnote>
      )}
    </ResultPage>
  );
}
