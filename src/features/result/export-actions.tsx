import { useState, type ReactElement } from 'react';
import type { Device } from '../../ports/device';
import { createCsvFile, createJsonFile, formatEntryText } from '../../runs/export';
import type { HistoryEntry } from '../../runs/history-entry';
import type { AnyTool } from '../../runs/tool';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { MenuSheet, type MenuItem } from '../../ui/menu-sheet';
import { showErrorToast } from '../../ui/toast';
import { useValueActions } from '../../ui/value-actions';
import { useApp } from '../use-app';

function createShareItem(
  label: string,
  icon: MenuItem['icon'],
  share: () => Promise<void>,
): MenuItem {
  const onPress = (): void =>
    void share().catch(() => showErrorToast('Could not share the result. Try again.'));
  return { label, icon, onPress };
}

function listShareItems(device: Device, tool: AnyTool, entry: HistoryEntry): MenuItem[] {
  const items = [
    createShareItem('Share as text', 'file-text', async () =>
      device.shareText(formatEntryText(tool, entry)),
    ),
  ];
  const table = entry.result && tool.toTable?.(entry.result);
  if (table) {
    items.push(
      createShareItem('Export as CSV', 'table', async () =>
        device.shareFile(await createCsvFile(entry, table)),
      ),
    );
  }
  items.push(
    createShareItem('Export as JSON', 'file-braces', async () =>
      device.shareFile(createJsonFile(tool, entry)),
    ),
  );
  const file = entry.result && tool.toFile?.(entry.result);
  if (file) items.push(createShareItem(file.label, 'download', () => device.shareFile(file)));
  return items;
}

export function ExportActions({
  tool,
  entry,
}: {
  tool: AnyTool;
  entry: HistoryEntry;
}): ReactElement {
  const { database, ports } = useApp();
  const { copyText } = useValueActions();
  const [menu, setMenu] = useState<{ items: MenuItem[]; isOpen: boolean } | null>(null);

  async function refreshEntry(): Promise<HistoryEntry> {
    if (!entry.result || !tool.refreshResult) return entry;
    return {
      ...entry,
      result: await tool.refreshResult(entry.result, database).catch(() => entry.result),
    };
  }

  async function copyResult(): Promise<void> {
    copyText(formatEntryText(tool, await refreshEntry()));
  }

  async function openShareMenu(): Promise<void> {
    setMenu({ items: listShareItems(ports.device, tool, await refreshEntry()), isOpen: true });
  }

  return (
    <Row gap="none">
      <IconButton label="Copy result" icon="copy" onPress={() => void copyResult()} />
      <IconButton label="Share result" icon="share" onPress={() => void openShareMenu()} />
      {menu && (
        <MenuSheet title="Share" {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />
      )}
    </Row>
  );
}
