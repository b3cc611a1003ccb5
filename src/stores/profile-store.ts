import { makeObservable, observableRef, runInAction } from 'mobx';
import type { Database } from '../db/database';
import { findProfile, insertProfile, updateProfile } from '../db/profile';
import type { Goal, Profile } from '../db/schema/profile';
import type { Clock } from '../ports/clock';
import { DEFAULT_PING_INTERVAL_MS } from '../runs/tool';

export class ProfileStore {
  /** Null until onboarding is complete. */
  profile: Profile | null = null;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {
    makeObservable(this, { profile: observableRef });
  }

  get goals(): Goal[] {
    return this.profile?.goals ?? [];
  }

  get theme(): Profile['theme'] {
    return this.profile?.theme ?? 'system';
  }

  get pingIntervalMs(): number {
    return this.profile?.pingIntervalMs ?? DEFAULT_PING_INTERVAL_MS;
  }

  async load(): Promise<void> {
    const profile = await findProfile(this.database);
    runInAction(() => {
      this.profile = profile;
    });
  }

  async completeOnboarding(goals: Goal[], noticeAcceptedAt: Date): Promise<void> {
    const { theme, pingIntervalMs } = this;
    await insertProfile(this.database, {
      goals,
      noticeAcceptedAt,
      onboardedAt: new Date(this.clock.now()),
      theme,
      pingIntervalMs,
    });
    await this.load();
  }

  async update(
    changes: Partial<Pick<Profile, 'goals' | 'theme' | 'pingIntervalMs'>>,
  ): Promise<void> {
    await updateProfile(this.database, changes);
    await this.load();
  }
}
