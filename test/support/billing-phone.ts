import { vi } from 'vitest';
import type { StoreApi } from '../../src/adapters/billing/store-api';
import { StoreBilling } from '../../src/adapters/billing/store-billing';
import type { Billing, Entitlement, PaidPlan, PurchaseOutcome } from '../../src/ports/billing';
import type { StoreName } from '../../src/wire/billing';
import { FakePhoneStore } from './fake-phone-store';

/** A call from billing to the store, the backend or the database. */
export type StepName = keyof StoreApi | 'verifyReceipt' | 'saveEntitlement';

/** Runs the real `StoreBilling` over a fake store, backend and cache. Use it with fake timers. */
export class BillingPhone {
  readonly store: FakePhoneStore;
  readonly failingSteps = new Set<StepName>();
  /** The steps that the current process has started. */
  steps: StepName[] = [];
  /** Outlives the process, as the database does. */
  savedEntitlement: Entitlement | null = null;
  billing!: Billing;
  private resumeListener = (): void => undefined;

  constructor(storeName: StoreName) {
    this.store = new FakePhoneStore(storeName);
  }

  /** Kills the current process and starts another, which is killed after `maxStepCount` steps. */
  async launchApp(maxStepCount = Infinity): Promise<void> {
    const steps: StepName[] = (this.steps = []);
    const runStep = async <Value>(name: StepName, action: () => Value): Promise<Value> => {
      const isKilled = steps !== this.steps || steps.length >= maxStepCount;
      if (isKilled) return new Promise(() => undefined);
      steps.push(name);
      if (this.failingSteps.has(name)) throw new Error(`${name} failed`);
      return action();
    };

    this.billing = new StoreBilling({
      api: this.store.createApi(runStep),
      store: this.store.name,
      verifyReceipt: (receipt) =>
        runStep('verifyReceipt', () => this.store.getBackendAnswer(receipt)),
      subscribeToResume: (listener) => {
        this.resumeListener = listener;
        return () => undefined;
      },
    });
    this.billing.connect({
      read: () => this.savedEntitlement,
      save: (entitlement) =>
        runStep('saveEntitlement', () => void (this.savedEntitlement = entitlement)),
    });
    await vi.advanceTimersByTimeAsync(0);
  }

  async resumeApp(): Promise<void> {
    this.resumeListener();
    await vi.advanceTimersByTimeAsync(0);
  }

  /** Resolves with null when `purchase` has not settled within `timeoutMs`. */
  async buyPlan(plan: PaidPlan, timeoutMs = 1): Promise<PurchaseOutcome | null> {
    let outcome: PurchaseOutcome | null = null;
    void this.billing.purchase(plan).then((result) => (outcome = result));
    await vi.advanceTimersByTimeAsync(timeoutMs);
    return outcome;
  }
}
