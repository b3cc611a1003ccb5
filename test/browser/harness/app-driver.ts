import { fileURLToPath } from 'node:url';
import { expect, type Page } from '@playwright/test';
import { build } from 'esbuild';
import { DEV_SERVICES_PATH, type DevState } from '../../../dev/dev-protocol';
import { readMigrationBundle } from '../../../dev/node-sqlite';
import type { SqlValue } from '../../../src/ports/database';
import type { NetworkState } from '../../../src/ports/network';
import type { CannedNetwork } from '../../canned/network';
import { createLink, WIFI_NETWORK } from '../../support/network';
import { startAppServer, startEmptyResolver, type AppServerOptions } from './app-server';
import type { PageOptions } from './page-setup';
import { reviewScreen } from './review-screen';

/** Reported with real sockets, so that no tool's default target lies outside this machine. */
export const LOOPBACK_NETWORK: NetworkState = {
  links: [
    createLink({
      interfaceName: process.platform === 'darwin' ? 'lo0' : 'lo',
      addresses: [{ ip: '127.0.0.1', prefixLength: 32, family: 4 }],
      gateways: [],
      dnsServers: ['127.0.0.1'],
    }),
  ],
};

const SLOW_PRESS_MS = 350;
const SEED_PROFILE = `INSERT INTO profiles VALUES ('profile', '[]', 0, 0, 'system', 1000)`;
const SEED_PREMIUM = `INSERT INTO entitlements VALUES (1, 1, 'lifetime', NULL, 0, 0, NULL)`;
const LIFETIME_PURCHASE = {
  plan: 'lifetime',
  purchasedAtMs: 0,
  hasTrial: false,
  isPending: false,
} as const;

export interface LaunchOptions extends Partial<AppServerOptions> {
  /** Such as "/tool/ping?target=192.0.2.1". */
  path?: string;
  /** Defaults to true, with both permissions granted. */
  isOnboarded?: boolean;
  isPremium?: boolean;
  /** Replaces real sockets. A URL names a module whose default export may hold handlers too. */
  canned?: CannedNetwork | URL;
  /** `actual` also uses the system's resolver, and is for the lab only. */
  network?: PageOptions['network'];
  seedStatements?: string[];
}

async function bundlePageSetup(pageOptions: PageOptions, canned: LaunchOptions['canned']) {
  const cannedDeclaration =
    canned instanceof URL
      ? `import canned from ${JSON.stringify(fileURLToPath(canned))};`
      : `const canned = ${JSON.stringify(canned ?? null)};`;
  const { outputFiles } = await build({
    stdin: {
      contents: `import { setUpPage } from './page-setup'; ${cannedDeclaration} setUpPage(${JSON.stringify(pageOptions)}, canned);`,
      resolveDir: import.meta.dirname,
    },
    bundle: true,
    write: false,
  });
  return outputFiles[0]!.text;
}

/** Drives the exported app in one page. */
export class AppDriver {
  /** Set by `launch`, or by a caller that drives a server of its own. */
  url = '';
  private readonly cleanups: (() => unknown)[] = [];

  constructor(readonly page: Page) {}

  /** The sentence that the visible result opens with. */
  get summary() {
    return this.page.getByTestId('summary').filter({ visible: true });
  }

  async launch({
    path = '/',
    isOnboarded = true,
    isPremium,
    canned,
    network,
    seedStatements = [],
    ...serverOptions
  }: LaunchOptions = {}) {
    const resolver = await startEmptyResolver();
    const isolation = { resolvers: [resolver.address], capabilities: { canMulticast: false } };
    const server = await startAppServer({
      ...(network !== 'actual' && isolation),
      ...serverOptions,
      devState: {
        ...(isOnboarded && { localNetworkPermission: 'granted', locationPermission: 'granted' }),
        ...(isPremium && { purchase: LIFETIME_PURCHASE }),
        ...serverOptions.devState,
      },
    });
    this.cleanups.push(resolver.close, server.close);
    this.url = server.url;

    const pageOptions = {
      network: network ?? (canned ? WIFI_NETWORK : LOOPBACK_NETWORK),
      migrations: readMigrationBundle(),
      seedStatements: [
        ...(isOnboarded ? [SEED_PROFILE] : []),
        ...(isPremium ? [SEED_PREMIUM] : []),
        ...seedStatements,
      ],
    };
    await this.page.addInitScript(await bundlePageSetup(pageOptions, canned));
    await this.relaunch(path);
  }

  /** Kills the app and starts it again. Its database stays. */
  async relaunch(path = '/') {
    await this.page.goto(this.url + path);
    await this.page.addStyleTag({
      content: '[data-testid="dev-panel-handle"] { display: none !important }',
    });
    await this.page.getByRole('heading').first().waitFor({ timeout: 30_000 });
  }

  /** Deletes the app's data and starts it again. The sandbox store's purchases stay. */
  async reinstall() {
    await this.page.goto(this.url + DEV_SERVICES_PATH);
    // The files stay locked until the SQLite worker of the previous page has ended.
    await expect(() =>
      this.page.evaluate(async () => {
        const root = await navigator.storage.getDirectory();
        for await (const name of root.keys()) await root.removeEntry(name, { recursive: true });
      }),
    ).toPass({ timeout: 15_000 });
    await this.relaunch();
  }

  async close() {
    for (const cleanUp of this.cleanups) await cleanUp();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label: string | RegExp) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** Ignores the screens under the current one, which stay in the document. */
  getText(text: string | RegExp) {
    return this.page
      .getByRole('main')
      .or(this.page.getByRole('dialog'))
      .or(this.page.getByRole('status'))
      .getByText(text)
      .filter({ visible: true });
  }

  async press(name: string | RegExp) {
    await this.getButton(name).click();
  }

  /** Presses Run slowly enough that it never counts as the second half of a double tap. */
  async pressRun() {
    await this.getButton('Run').click({ delay: SLOW_PRESS_MS });
  }

  async openTab(name: 'Home' | 'History' | 'Favourites' | 'Settings') {
    await this.page.getByRole('tab', { name }).click();
    await this.page.getByRole('tab', { name, selected: true }).waitFor();
  }

  /** Taps a tile on Home. */
  async openTool(title: string) {
    await this.page.getByRole('button', { name: `${title}, ` }).click();
  }

  async completeOnboarding(goals: string[] = []) {
    for (const goal of goals) await this.page.getByRole('checkbox', { name: goal }).click();
    await this.press('Continue');
    await this.press('I understand');
    await this.press('Continue');
    await this.getText('Show your Wi-Fi’s name').waitFor();
    await this.press('Continue');
    await this.page.getByRole('heading', { name: 'Your network', exact: true }).waitFor();
  }

  async waitForStatus(
    label: 'Running' | 'Finished' | 'Stopped' | 'Incomplete' | 'Failed',
    timeout = 30_000,
  ) {
    await expect(this.page.getByRole('main').getByTestId('run-status')).toContainText(label, {
      timeout,
    });
  }

  /** Checks the current screen's accessibility, and photographs it if SCREENSHOT_DIRECTORY is set. */
  reviewScreen(name: string) {
    return reviewScreen(this.page, name);
  }

  async updateDevState(changes: Partial<DevState>) {
    await this.page.evaluate((stateChanges) => controls.updateDevState(stateChanges), changes);
  }

  async setNetwork(network: NetworkState) {
    await this.page.evaluate((state) => controls.setNetwork(state), network);
  }

  executeSql(sql: string, params: SqlValue[] = []) {
    return this.page.evaluate((query) => controls.executeSql(query.sql, query.params), {
      sql,
      params,
    });
  }

  /** Everything copied or shared since the last launch. */
  readOutputs() {
    return this.page.evaluate(() => controls.outputs);
  }
}
