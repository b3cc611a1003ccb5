import type { Ports } from '../../src/ports/ports';
import type { ProbePrimitives } from '../../src/ports/probe-primitives';
import type { DevStore } from './dev-store';

/** The ports that differ between a browser and a phone's development build. */
export interface DevPlatform extends Pick<
  Ports,
  'database' | 'device' | 'network' | 'permissions' | 'widget'
> {
  primitives: ProbePrimitives;
}

declare global {
  /** Set by a script that runs before the dev entry, to hand in further stand-ins. */
  var adaptDevPlatform:
    ((platform: DevPlatform, dev: DevStore) => Promise<DevPlatform>) | undefined;
}
