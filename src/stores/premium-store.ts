import {
  computed,
  makeObservable,
  observableRef,
  observableStruct,
  reaction,
  runInAction,
} from 'mobx';
import { listUsedUpTools } from '../db/daily-usage';
import type { Database } from '../db/database';
import { findEntitlement, saveEntitlement } from '../db/entitlement';
import type { Billing, Entitlement } from '../ports/billing';
import type { ClockStore } from './clock-store';
import { grantsPremium, isCheckDue } from './entitlement-rules';

/** The cached entitlement, and today's free runs. */
export class PremiumStore {
  entitlement: Entitlement | null = null;
  usedUpToolIds: string[] = [];

  constructor(
    private readonly database: Database,
    private readonly billing: Billing,
    private readonly clock: ClockStore,
  ) {
    makeObservable(this, {
      entitlement: observableRef,
      usedUpToolIds: observableStruct,
      isPremium: computed,
    });
    reaction(
      () => clock.today,
      () => void this.loadUsage(),
    );
  }

  get isPremium(): boolean {
    return grantsPremium(this.entitlement, this.clock.nowMs);
  }

  isUsedUp(toolId: string): boolean {
    return !this.isPremium && this.usedUpToolIds.includes(toolId);
  }

  async load(): Promise<void> {
    this.setEntitlement(await findEntitlement(this.database));
    await this.loadUsage();
  }

  async loadUsage(): Promise<void> {
    const toolIds = await listUsedUpTools(this.database, this.clock.today);
    runInAction(() => {
      this.usedUpToolIds = toolIds;
    });
  }

  connectBilling(): void {
    this.billing.connect({
      read: () => this.entitlement,
      save: (entitlement) => this.save(entitlement),
    });
  }

  async checkEntitlementIfDue(): Promise<void> {
    if (!isCheckDue(this.entitlement, this.clock.nowMs)) return;
    try {
      await this.save(await this.billing.getEntitlement());
    } catch {
      // Without a definite answer, the cached entitlement stands until the next check.
    }
  }

  async restore(): Promise<void> {
    await this.save(await this.billing.restore());
  }

  private async save(entitlement: Entitlement): Promise<void> {
    await saveEntitlement(this.database, entitlement);
    this.setEntitlement(entitlement);
  }

  private setEntitlement(entitlement: Entitlement | null): void {
    runInAction(() => {
      this.entitlement = entitlement;
    });
  }
}
