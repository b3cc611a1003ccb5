import Constants from 'expo-constants';
import { makeObservable, observableRef, runInAction } from 'mobx';
import { Platform } from 'react-native';
import * as v from 'valibot';
import type { WidgetSnapshot } from '../../src/ports/widget';
import {
  DEV_SERVICES_PATH,
  DEV_STATE_PATH,
  devStateSchema,
  type DevServices,
  type DevState,
} from '../dev-protocol';

const DEV_SERVER_URL = Platform.OS === 'web' ? '' : `http://${Constants.expoConfig?.hostUri}`;

async function fetchJson(path: string): Promise<unknown> {
  return (await fetch(DEV_SERVER_URL + path)).json();
}

/** What the dev panel sets and the stand-ins read. */
export class DevStore {
  isPanelOpen = false;
  widgetSnapshot: WidgetSnapshot | null = null;

  private constructor(
    readonly services: DevServices,
    public state: DevState,
  ) {
    makeObservable(this, {
      state: observableRef,
      isPanelOpen: observableRef,
      widgetSnapshot: observableRef,
    });
  }

  static async load(): Promise<DevStore> {
    const [services, state] = await Promise.all([
      fetchJson(DEV_SERVICES_PATH),
      fetchJson(DEV_STATE_PATH),
    ]);
    return new DevStore(services as DevServices, v.parse(devStateSchema, state));
  }

  async update(changes: Partial<DevState>): Promise<void> {
    runInAction(() => {
      this.state = { ...this.state, ...changes };
    });
    await fetch(DEV_SERVER_URL + DEV_STATE_PATH, {
      method: 'PUT',
      body: JSON.stringify(this.state),
    });
  }

  setPanelOpen(isOpen: boolean): void {
    runInAction(() => {
      this.isPanelOpen = isOpen;
    });
  }

  setWidgetSnapshot(snapshot: WidgetSnapshot | null): void {
    runInAction(() => {
      this.widgetSnapshot = snapshot;
    });
  }
}
