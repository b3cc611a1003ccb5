// Bundled into a script that runs in the page before the dev entry.
import type { DevState } from '../../../dev/dev-protocol';
import type {} from '../../../dev/entry/platform';
import { migrateDatabase, type MigrationBundle } from '../../../src/db/migrate';
import type { SqlConnection } from '../../../src/ports/database';
import type { SharedFile } from '../../../src/ports/device';
import type { NetworkState } from '../../../src/ports/network';
import { ProbeError } from '../../../src/ports/probe-error';
import type { ProbePrimitives } from '../../../src/ports/probe-primitives';
import type { Widget } from '../../../src/ports/widget';
import {
  createCannedPrimitives,
  type CannedPrimitives,
} from '../../canned/create-canned-primitives';
import type { CannedNetwork } from '../../canned/network';

export interface PageOptions {
  network: NetworkState | 'actual';
  migrations: MigrationBundle;
  /** Run once, in a new database. */
  seedStatements: string[];
}

export interface PageControls {
  /** Everything copied or shared, oldest first. Text is named "clipboard" or "text". */
  outputs: SharedFile[];
  canned: CannedPrimitives | null;
  executeSql: SqlConnection['execute'];
  readWidget: Widget['readSnapshot'];
  updateDevState: (changes: Partial<DevState>) => Promise<void>;
  setNetwork: (network: NetworkState) => void;
  /** Chromium drops a media query's change event if a render reads `matches` just before it. */
  dispatchMediaChanges: () => void;
}

declare global {
  var controls: PageControls;
}

/** This script and the app each bundle their own ProbeError. Makes ours pass the app's `instanceof`. */
async function inheritAppProbeError(primitives: ProbePrimitives) {
  const appError = await primitives
    .browseSystemServices({ types: [], durationMs: 0 }, () => undefined)
    .catch((error) => error);
  Object.setPrototypeOf(ProbeError.prototype, Object.getPrototypeOf(appError));
}

export function setUpPage(options: PageOptions, cannedNetwork: CannedNetwork | null): void {
  const mediaQueries: MediaQueryList[] = [];
  const matchMedia = window.matchMedia.bind(window);
  window.matchMedia = (query) => {
    const mediaQuery = matchMedia(query);
    mediaQueries.push(mediaQuery);
    return mediaQuery;
  };

  globalThis.adaptDevPlatform = async (platform, dev) => {
    await inheritAppProbeError(platform.primitives);
    const { database } = platform;
    const [versionRow] = await database.execute('PRAGMA user_version', []);
    if (versionRow?.[0] === 0 && options.seedStatements.length > 0) {
      await migrateDatabase(database, options.migrations);
      for (const statement of options.seedStatements) await database.execute(statement, []);
    }

    let network = options.network === 'actual' ? { links: [] } : options.network;
    const networkListeners = new Set<(state: NetworkState) => void>();
    const outputs: SharedFile[] = [];
    const recordText = async (name: string, content: string) =>
      void outputs.push({ name, content, mimeType: 'text/plain' });
    const canned = cannedNetwork && createCannedPrimitives(cannedNetwork);

    globalThis.controls = {
      outputs,
      canned,
      executeSql: database.execute,
      readWidget: platform.widget.readSnapshot,
      updateDevState: (changes) => dev.update(changes),
      dispatchMediaChanges() {
        for (const query of [...mediaQueries])
          query.dispatchEvent(new MediaQueryListEvent('change', { matches: query.matches }));
      },
      setNetwork(state) {
        network = state;
        networkListeners.forEach((listener) => listener(state));
      },
    };

    return {
      ...platform,
      primitives: canned ?? platform.primitives,
      network:
        options.network === 'actual'
          ? platform.network
          : {
              getState: async () => network,
              subscribe(listener) {
                networkListeners.add(listener);
                return () => networkListeners.delete(listener);
              },
            },
      device: {
        ...platform.device,
        copyText: (text) => recordText('clipboard', text),
        shareText: (text) => recordText('text', text),
        openUrl: (url) => recordText('url', url),
        shareFile: async (file) => void outputs.push(file),
      },
    };
  };
}
