import { useCallback, useMemo, useState, type ReactElement } from 'react';
import type { ResultViewProps } from '../../../runs/tool-ui';
import { formatInteger } from '../../../text/numbers';
import { Banner } from '../../../ui/banner';
import { RowCard } from '../../../ui/card';
import { Disclosure } from '../../../ui/disclosure';
import { ResultList } from '../../../ui/result-parts';
import { SearchField } from '../../../ui/search-field';
import { Footnote } from '../../../ui/text';
import { describeProxy, MISSING_MAC_EXPLANATION } from '../labels';
import type { LanDevice, LanResult } from '../result';
import { searchDevices } from '../search';
import { ChangesSection } from './changes-section';
import { DeviceDetail } from './device-detail';
import { AbsentDeviceRow, DeviceRow } from './device-row';
import { useDeviceNames } from './use-device-names';

/** A shorter list is quicker to read than to search. */
const MIN_SEARCHABLE_DEVICES = 10;

const COMPARISON_NOTES = {
  'first-scan': 'This is the first scan of this network. The next will show what is new or gone.',
  uncertain:
    'Nothing is marked new or gone: too few devices identify themselves to be sure which network this is.',
  compared: null,
};

function getDeviceKey({ ip }: LanDevice): string {
  return ip;
}

function NothingFoundBanner({ isRouted }: { isRouted: boolean }): ReactElement {
  const message = isRouted
    ? 'Check the range, and that your router or VPN lets you reach it.'
    : 'Guest and public Wi-Fi often keep devices apart, and a VPN can block the local network. If you expected more, check both and scan again.';
  return <Banner tone="neutral" title="No other devices answered" message={message} />;
}

function ListFooter({ result, nowMs }: { result: LanResult; nowMs: number }): ReactElement {
  const earlierDevices = result.absentDevices.filter(({ isNewlyGone }) => !isNewlyGone);
  const notes = [
    result.comparison && COMPARISON_NOTES[result.comparison.state],
    result.canFindSilentDevices ? null : 'This scan cannot find a device that answers nothing.',
    MISSING_MAC_EXPLANATION,
  ].filter((note) => note !== null);
  return (
    <>
      {earlierDevices.length > 0 && (
        <RowCard>
          <Disclosure title={`Seen in earlier scans (${formatInteger(earlierDevices.length)})`}>
            {earlierDevices.map((device, index) => (
              <AbsentDeviceRow key={index} device={device} nowMs={nowMs} />
            ))}
          </Disclosure>
        </RowCard>
      )}
      {notes.map((note) => (
        <Footnote key={note}>{note}</Footnote>
      ))}
    </>
  );
}

export function LanView({ result, status, services }: ResultViewProps<LanResult>): ReactElement {
  const { namedResult, renameDevice } = useDeviceNames(result, services.database);
  const [selectedIp, setSelectedIp] = useState<string | null>(null);
  const [query, setQuery] = useState('');
  const [nameDrafts] = useState(() => new Map<string, string>());
  const { devices } = namedResult;
  const matchingDevices = useMemo(() => searchDevices(devices, query), [devices, query]);
  const renderDevice = useCallback(
    (device: LanDevice) => (
      <DeviceRow device={device} isSelected={device.ip === selectedIp} onSelect={setSelectedIp} />
    ),
    [selectedIp],
  );

  const selectedDevice = devices.find(({ ip }) => ip === selectedIp);
  const proxyWarning = describeProxy(result);
  const hasFoundNothing =
    status === 'success' && proxyWarning === null && devices.every(({ role }) => role !== null);
  const header = (
    <>
      {proxyWarning !== null && (
        <Banner tone="warning" title="Something answers for every address" message={proxyWarning} />
      )}
      {hasFoundNothing && <NothingFoundBanner isRouted={result.linkSubnet === null} />}
      <ChangesSection result={namedResult} nowMs={services.nowMs} onSelect={setSelectedIp} />
      {(devices.length >= MIN_SEARCHABLE_DEVICES || query !== '') && (
        <SearchField label="Find a device" value={query} onChange={setQuery} />
      )}
      {matchingDevices.length === 0 && query !== '' && (
        <Footnote>No device matches. Try a name, an address or a service.</Footnote>
      )}
    </>
  );

  return (
    <>
      <ResultList
        header={header}
        items={matchingDevices}
        getKey={getDeviceKey}
        renderItem={renderDevice}
        footer={status !== 'running' && <ListFooter result={namedResult} nowMs={services.nowMs} />}
      />
      {selectedDevice && (
        <DeviceDetail
          key={selectedDevice.ip}
          device={selectedDevice}
          result={namedResult}
          drafts={nameDrafts}
          openTool={services.openTool}
          onRename={renameDevice}
          onClose={() => setSelectedIp(null)}
        />
      )}
    </>
  );
}
