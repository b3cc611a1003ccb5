import { useState, type ReactElement } from 'react';
import type { ToolServices } from '../../../runs/tool-ui';
import { sanitizeLine } from '../../../text/strings';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/layout';
import { DetailPane } from '../../../ui/result-parts';
import { TextField } from '../../../ui/text-field';
import { saveOrShowError } from '../../../ui/toast';
import { MAX_DEVICE_NAME_LENGTH } from '../known/device-names';
import { getDeviceTitle, NOT_ANSWERING_LABEL } from '../labels';
import type { LanDevice, LanResult } from '../result';
import { DeviceFacts } from './device-facts';

interface NameEditorProps {
  device: LanDevice;
  /** Unsaved names by address. They outlive the pane, so that closing it loses no typing. */
  drafts: Map<string, string>;
  onRename: (device: LanDevice, name: string) => Promise<void>;
  onDone: () => void;
}

function NameEditor({ device, drafts, onRename, onDone }: NameEditorProps): ReactElement {
  const [name, setName] = useState(drafts.get(device.ip) ?? device.customName ?? '');

  function changeName(text: string): void {
    drafts.set(device.ip, text);
    setName(text);
  }

  function closeEditor(): void {
    drafts.delete(device.ip);
    onDone();
  }

  async function saveName(): Promise<void> {
    if (await saveOrShowError(onRename(device, sanitizeLine(name)))) closeEditor();
  }

  const note =
    device.identities.length > 0
      ? 'The name follows this device, even to a new address. Leave it empty to remove it.'
      : 'This device announces nothing to recognise it by, so the name stays in this scan only.';
  return (
    <Card>
      <TextField
        autoFocus
        kind="text"
        label="Device name"
        placeholder={device.name ?? undefined}
        maxLength={MAX_DEVICE_NAME_LENGTH}
        note={note}
        value={name}
        onChange={changeName}
        onSubmit={() => void saveName()}
      />
      <Row isWrapping justify="flex-end">
        <Button label="Cancel" variant="plain" onPress={closeEditor} />
        <Button label="Save" onPress={() => void saveName()} />
      </Row>
    </Card>
  );
}

interface DeviceDetailProps extends Omit<NameEditorProps, 'onDone'> {
  result: LanResult;
  openTool: ToolServices['openTool'];
  onClose: () => void;
}

export function DeviceDetail({
  result,
  openTool,
  onClose,
  ...editorProps
}: DeviceDetailProps): ReactElement {
  const { device, drafts } = editorProps;
  const { ip, role } = device;
  const [isRenaming, setIsRenaming] = useState(drafts.has(ip));

  function addWakeTarget(): void {
    const name = device.customName ?? device.name ?? ip;
    openTool('wol', {
      target: device.mac ?? '',
      name,
      deviceIp: ip,
      broadcastIp: result.broadcastIp ?? '',
    });
  }

  return (
    <DetailPane title={getDeviceTitle(device)} onClose={onClose}>
      {isRenaming ? (
        <NameEditor key={ip} {...editorProps} onDone={() => setIsRenaming(false)} />
      ) : (
        <Row isWrapping>
          <Button
            label="Ping"
            icon="activity"
            variant="secondary"
            onPress={() => openTool('ping', { target: ip })}
          />
          <Button
            label="Port scan"
            icon="door-open"
            variant="secondary"
            onPress={() => openTool('port', { target: ip })}
          />
          {role !== 'self' && (
            <Button
              label="Add as WoL target"
              icon="power"
              variant="secondary"
              onPress={addWakeTarget}
            />
          )}
          {/* Until the scan has ended, the identities that a name is tied to may still arrive. */}
          {role !== 'self' && result.scannedAt !== null && (
            <Button
              label="Rename"
              icon="pencil"
              variant="secondary"
              onPress={() => setIsRenaming(true)}
            />
          )}
        </Row>
      )}
      {!device.isAnswering && (
        <Banner
          tone="neutral"
          title={NOT_ANSWERING_LABEL}
          message="The network knows this address, but the device did not answer. It may have a firewall, be asleep or have just left."
        />
      )}
      <DeviceFacts device={device} scannedAt={result.scannedAt} />
    </DetailPane>
  );
}
